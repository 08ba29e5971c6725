import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { getSideNames } from '../../domain/match/match';
import type { CreditedPlayer } from '../../domain/match/playerCredit';
import type { MatchSession } from '../../domain/match/session';
import { findPendingCredit, getCreditCandidates } from '../../domain/teams/creditCandidates';
import { PlayerCreditSheet } from '../../modals/PlayerCreditSheet';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

/** Mounted over Control while `session.match.playerCreditOn`. Asks who made the operator's newest event. */
export function PlayerCreditHost({ session }: { session: MatchSession }): ReactElement | null {
  const { translate, translateLabel } = useTranslator();
  const { createId, haptics } = useAdapters();
  const { matches, teams, toast } = useStores();
  const players = useAppStore('teams', (state) => state.players);
  const [skippedSeq, setSkippedSeq] = useState(session.events.length);
  const pending = findPendingCredit(session);
  if (!pending || pending.step.event.seq <= skippedSeq) return null;

  const { step, credit, side } = pending;
  const { seq } = step.event;
  const matchId = session.match.id;
  const roster = side.teamId === undefined ? [] : players.filter(({ teamId }) => teamId === side.teamId);
  const candidates = getCreditCandidates(session, step, credit, roster);

  function creditPlayer({ playerId, playerSnapshot }: CreditedPlayer): void {
    matches.getState().creditPlayer(matchId, seq, { playerId, playerSnapshot });
    const credited = matches.getState().sessions[matchId] ?? session;
    const isOut = getCreditCandidates(credited, step, credit, []).some(
      (candidate) => candidate.playerId === playerId && candidate.isOut,
    );
    haptics.playFeedback(isOut ? 'warning' : 'tap');
    if (isOut)
      toast
        .getState()
        .showToast(translate('teams.credit.playerOut', { player: playerSnapshot.name }), 'danger');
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

  return (
    <PlayerCreditSheet
      key={seq}
      prompt={translateLabel(credit.prompt, getSideNames(session.match))}
      team={side.teamSnapshot}
      candidates={candidates}
      onPickPlayer={creditPlayer}
      onPickNumber={creditNumber}
      onSkip={() => setSkippedSeq(seq)}
    />
  );
}
