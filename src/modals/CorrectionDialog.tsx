import { useState, type ReactElement } from 'react';
import { useAdapters } from '../components/AdaptersContext';
import { ChoiceChips } from '../components/ChoiceChips';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { TextField } from '../components/TextField';
import { useDraft } from '../components/useDraft';
import type { MatchAction, MatchEvent } from '../domain/core/events';
import { findChoiceIndex, listCorrectionChoices } from '../domain/match/correctionChoices';
import { listPeriodAnchors, previewCorrection } from '../domain/match/correctionPreview';
import type { Correction } from '../domain/match/corrections';
import { getSideNames } from '../domain/match/match';
import { getStepCredit } from '../domain/match/playerCredit';
import type { MatchSession } from '../domain/match/session';
import { findStep } from '../domain/match/replay';
import { getCreditCandidates, type CreditCandidate } from '../domain/teams/creditCandidates';
import type { Player } from '../domain/teams/team';
import { formatPlayerName } from '../translations/eventText';
import { parseWholeNumber } from '../translations/parseNumbers';
import { useTranslator } from '../translations/TranslatorContext';
import { CorrectionResult } from './CorrectionResult';

const NO_PLAYER_ID = '';

interface CorrectionDialogProps {
  session: MatchSession;
  kind: 'replace' | 'insertBefore';
  /** The event to replace or to insert before. Without it, the operator picks the period of a missed event. */
  target?: MatchEvent;
  getRoster: (sideIndex: number) => readonly Player[];
  onConfirm: (correction: Correction) => void;
  onClose: () => void;
}

/** The players who can be credited with the last event of `corrected`. */
function listCandidates(
  corrected: MatchSession,
  getRoster: CorrectionDialogProps['getRoster'],
): CreditCandidate[] {
  const step = corrected.match.playerCreditOn ? findStep(corrected, corrected.events.length) : undefined;
  const credit = step && getStepCredit(corrected, step);
  return step && credit ? getCreditCandidates(corrected, step, credit, getRoster(credit.sideIndex)) : [];
}

/** The side whose player is credited with the live event with `seq`. */
function findCreditedSideIndex(session: MatchSession, seq: number): number | undefined {
  const step = findStep(session, seq);
  return step && getStepCredit(session, step)?.sideIndex;
}

/** Corrects the side, value or player of an earlier event, or adds a missed one. */
export function CorrectionDialog({
  session,
  kind,
  target,
  getRoster,
  onConfirm,
  onClose,
}: CorrectionDialogProps): ReactElement {
  const { time } = useAdapters();
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const sideNames = getSideNames(session.match);
  const replaced = kind === 'replace' ? target : undefined;
  const choices = listCorrectionChoices(session, replaced);
  const anchors = listPeriodAnchors(session);

  const [seq, setSeq] = useState(target?.seq ?? anchors.at(-1)?.seq ?? 0);
  const [choiceIndex, setChoiceIndex] = useState(() => (replaced ? findChoiceIndex(choices, replaced) : 0));
  const [sideIndex, setSideIndex] = useState(replaced?.sideIndex ?? 0);
  const {
    draft: valueText,
    setDraft: setValueText,
    hasChanges: hasTypedValue,
  } = useDraft(String(replaced?.value ?? ''));
  const [playerId, setPlayerId] = useState(replaced?.playerId ?? NO_PLAYER_ID);

  const choice = choices[choiceIndex];
  const range = choice?.valueRange;
  const value = range ? parseWholeNumber(valueText, range.min, range.max) : choice?.action.value;
  const action: MatchAction | undefined =
    choice && value !== null
      ? { ...choice.action, value, sideIndex: choice.needsSide ? sideIndex : replaced?.sideIndex }
      : undefined;
  const preview = action && previewCorrection(session, { kind, seq, action }, time.getNowMs());
  const candidates = preview?.rejection === null ? listCandidates(preview.session, getRoster) : [];
  // A wicket or an own goal is credited to the other side, although the event's own side is unchanged.
  const keepsCreditedSide =
    replaced !== undefined &&
    preview !== undefined &&
    findCreditedSideIndex(session, replaced.seq) ===
      findCreditedSideIndex(preview.session, preview.session.events.length);
  const replacedPlayer = keepsCreditedSide && replaced.playerId === playerId ? replaced : undefined;
  const player = candidates.find((candidate) => candidate.playerId === playerId) ?? replacedPlayer;

  function confirmCorrection(): void {
    if (action)
      onConfirm({
        kind,
        seq,
        action: { ...action, playerId: player?.playerId, playerSnapshot: player?.playerSnapshot },
      });
  }

  const actions = (
    <DialogActions
      confirmLabel={translate(`log.correction.confirm.${kind}`)}
      isConfirmDisabled={preview?.rejection !== null}
      onConfirm={confirmCorrection}
      onCancel={onClose}
    />
  );
  return (
    <Dialog
      title={translate(`log.correction.title.${kind}`)}
      onClose={onClose}
      hasChanges={hasTypedValue}
      actions={actions}
      testID="correction-dialog"
    >
      {preview && <CorrectionResult preview={preview} />}
      {!target && (
        <ChoiceChips
          label={translate('log.details.period')}
          options={anchors.map((anchor) => ({
            value: anchor.seq,
            label: translateLabel(
              session.sport.engine.getPeriodLabel(anchor.periodIndex, session.rules),
              sideNames,
            ),
          }))}
          value={seq}
          onChange={setSeq}
          testID="correction-period"
        />
      )}
      {choice?.needsSide && (
        <ChoiceChips
          label={translate('log.details.side')}
          options={sideNames.map((label, index) => ({ label, value: index }))}
          value={sideIndex}
          onChange={setSideIndex}
          testID="correction-side"
        />
      )}
      <ChoiceChips
        label={translate('log.correction.event')}
        options={choices.map(({ label }, index) => ({
          label: translateLabel(label, sideNames),
          value: index,
        }))}
        value={choiceIndex}
        onChange={setChoiceIndex}
        testID="correction-choice"
      />
      {range && (
        <TextField
          label={translate('log.correction.value')}
          value={valueText}
          onChangeText={setValueText}
          inputMode="numeric"
          selectTextOnFocus
          error={value === null && valueText !== '' ? translate('common.outOfRange', range) : null}
          testID="correction-value"
        />
      )}
      {candidates.length > 0 && (
        <ChoiceChips
          label={translate('log.details.player')}
          options={[
            { value: NO_PLAYER_ID, label: translate('log.correction.noPlayer') },
            ...candidates.map((candidate) => ({
              value: candidate.playerId,
              label: formatPlayerName(candidate.playerSnapshot, translator),
            })),
          ]}
          value={player?.playerId ?? NO_PLAYER_ID}
          onChange={setPlayerId}
          testID="correction-player"
        />
      )}
    </Dialog>
  );
}
