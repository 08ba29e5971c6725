import { useState, type ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { ChoiceChips } from '../components/ChoiceChips';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { ScoreLine } from '../components/ScoreLine';
import { SegmentedTabs } from '../components/SegmentedTabs';
import type { MatchAction } from '../domain/core/events';
import { getSideNames } from '../domain/match/match';
import { createEndAction, END_REASONS, getMatchOutcome, type EndReason } from '../domain/match/outcome';
import type { MatchSession } from '../domain/match/session';
import { useTranslator } from '../translations/TranslatorContext';

interface EndMatchDialogProps {
  session: MatchSession;
  onEndMatch: (endAction: MatchAction) => void;
  onClose: () => void;
}

/** Ends a match as it stands, or, between two sides, by forfeit or retirement. */
export function EndMatchDialog({ session, onEndMatch, onClose }: EndMatchDialogProps): ReactElement {
  const { translate } = useTranslator();
  const [reason, setReason] = useState<EndReason>('completed');
  const [loserSideIndex, setLoserSideIndex] = useState<number>();
  const { sides } = session.match;
  const { scoreTexts, isDecided } = getMatchOutcome(session);
  const needsSide = reason !== 'completed';
  const actions = (
    <DialogActions
      confirmLabel={translate('control.endMatch')}
      isConfirmDisabled={needsSide && loserSideIndex === undefined}
      onConfirm={() => onEndMatch(createEndAction(reason, needsSide ? loserSideIndex : undefined))}
      onCancel={onClose}
    />
  );
  return (
    <Dialog
      title={translate('control.end.title')}
      onClose={onClose}
      actions={actions}
      testID="end-match-dialog"
    >
      <ScoreLine sides={sides} scoreTexts={scoreTexts} />
      <AppText>{translate(isDecided ? 'control.end.decided' : 'control.end.undecided')}</AppText>
      {sides.length === 2 && (
        <SegmentedTabs
          options={END_REASONS.map((value) => ({ value, label: translate(`control.end.reason.${value}`) }))}
          value={reason}
          onChange={setReason}
          testID="end-reason"
        />
      )}
      {needsSide && (
        <ChoiceChips
          label={translate(`control.end.who.${reason}`)}
          options={getSideNames(session.match).map((label, value) => ({ label, value }))}
          value={loserSideIndex}
          onChange={setLoserSideIndex}
          testID="end-side"
        />
      )}
    </Dialog>
  );
}
