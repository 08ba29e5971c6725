import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import type { MatchAction } from '../../domain/core/events';
import { getSideNames } from '../../domain/match/match';
import type { CreditedPlayer } from '../../domain/match/playerCredit';
import type { MatchSession } from '../../domain/match/session';
import {
  findPendingCredit,
  findPlayerRequest,
  getCreditCandidates,
  type PendingCredit,
} from '../../domain/teams/creditCandidates';
import { PlayerCreditSheet } from '../../modals/PlayerCreditSheet';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { colors, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useMatchCommands } from '../useMatchCommands';

interface CreditQuestionProps {
  session: MatchSession;
  pending: PendingCredit;
  onCorrected: (correctionSeq: number) => void;
  onSkip: () => void;
}

function CreditQuestion({ session, pending, onCorrected, onSkip }: CreditQuestionProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { createId, haptics } = useAdapters();
  const { matches, teams, toast } = useStores();
  const matchId = session.match.id;
  const { dispatchAction, dispatchCorrection } = useMatchCommands(matchId);
  const players = useAppStore('teams', (state) => state.players);
  const { step, credit, side } = pending;
  const { alternative } = credit;
  const roster = side.teamId === undefined ? [] : players.filter(({ teamId }) => teamId === side.teamId);
  const candidates = getCreditCandidates(session, step, credit, roster);
  const getLatestSession = (): MatchSession => matches.getState().sessions[matchId] ?? session;

  /** Why the player who was just credited should not go on, or null. */
  function getWarning({ playerId, playerSnapshot: { name } }: CreditedPlayer): string | null {
    const { isOut, quotaUse } =
      getCreditCandidates(getLatestSession(), step, credit, []).find(
        (other) => other.playerId === playerId,
      ) ?? {};
    if (isOut) return translate('teams.credit.playerOut', { player: name });
    const isOverQuota = quotaUse && quotaUse.count > quotaUse.max;
    return isOverQuota ? translate('teams.credit.overQuota', { player: name, max: quotaUse.max }) : null;
  }

  function creditPlayer({ playerId, playerSnapshot }: CreditedPlayer): void {
    const player = { playerId, playerSnapshot };
    if (pending.step) matches.getState().creditPlayer(matchId, pending.step.event.seq, player);
    else dispatchAction({ ...pending.action, ...player });
    const warning = getWarning(player);
    if (warning) toast.getState().showToast(warning, 'danger');
    if (warning || step) haptics.playFeedback(warning ? 'warning' : 'tap');
  }

  /** A number that is not on the roster becomes a player, who joins the side's saved team if it has one. */
  function creditNumber(number: number): void {
    const candidate = candidates.find(({ playerSnapshot }) => playerSnapshot.number === number);
    if (candidate) return creditPlayer(candidate);
    const playerId = createId();
    const playerSnapshot = { name: translate('teams.credit.lateArrivalName', { number }), number };
    const team = teams.getState().teams.find(({ id }) => id === side.teamId);
    if (team) teams.getState().savePlayers([{ ...playerSnapshot, id: playerId, teamId: team.id }]);
    creditPlayer({ playerId, playerSnapshot });
  }

  function correctEvent(seq: number, action: MatchAction): void {
    if (dispatchCorrection({ kind: 'replace', seq, action })) onCorrected(getLatestSession().events.length);
  }

  const alternativeButton = step && alternative && (
    <Pressable
      role="button"
      onPress={() => correctEvent(step.event.seq, alternative.action)}
      style={({ pressed }) => [styles.alternativeButton, pressed && sharedStyles.pressed]}
      testID="credit-alternative-button"
    >
      <AppText variant="label" color={colors.primary} isCentered allowFontScaling={false}>
        {translateLabel(alternative.label)}
      </AppText>
    </Pressable>
  );
  return (
    <PlayerCreditSheet
      prompt={translateLabel(credit.prompt, getSideNames(session.match))}
      team={side.teamSnapshot}
      candidates={candidates}
      headerAction={alternativeButton}
      onPickPlayer={creditPlayer}
      onPickNumber={creditNumber}
      onSkip={onSkip}
    />
  );
}

/**
 * Mounted over Control while `session.match.playerCreditOn`. Asks who made the operator's newest event, and
 * then for any player whom the rules need.
 */
export function PlayerCreditHost({ session }: { session: MatchSession }): ReactElement | null {
  const eventCount = session.events.length;
  const [skippedSeq, setSkippedSeq] = useState(eventCount);
  /** The length of the log when a request was last skipped. */
  const [skippedRequestAt, setSkippedRequestAt] = useState<number>();
  const [correctionSeq, setCorrectionSeq] = useState<number>();
  const credit = findPendingCredit(session, correctionSeq);
  const creditSeq = credit?.step?.event.seq ?? 0;
  const asksCredit = creditSeq > skippedSeq;
  const request = skippedRequestAt === eventCount ? null : findPlayerRequest(session);
  const pending = asksCredit ? credit : request;
  return (
    pending && (
      <CreditQuestion
        key={asksCredit ? creditSeq : 'request'}
        session={session}
        pending={pending}
        onCorrected={setCorrectionSeq}
        onSkip={() => (asksCredit ? setSkippedSeq(creditSeq) : setSkippedRequestAt(eventCount))}
      />
    )
  );
}

// The label wraps, which leaves the prompt two lines on a small phone.
const styles = StyleSheet.create({
  alternativeButton: { width: 48, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
