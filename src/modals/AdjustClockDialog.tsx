import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../components/AdaptersContext';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { DurationFields } from '../components/DurationFields';
import { MenuRow } from '../components/MenuRow';
import { SegmentedTabs } from '../components/SegmentedTabs';
import { LEFT_TO_RIGHT, sharedStyles } from '../components/sharedStyles';
import { useClockReading, useTimedValue } from '../components/useClockReading';
import { getReadingMs, type Timer } from '../domain/core/clock';
import { SECOND_MS } from '../domain/core/durations';
import type { MatchAction } from '../domain/core/events';
import { getReadingWithoutStop } from '../domain/match/clockSuggestions';
import { getSideNames } from '../domain/match/match';
import { validateAction } from '../domain/match/recordAction';
import type { MatchSession } from '../domain/match/session';
import { formatClock } from '../translations/formatClock';
import { createDurationDraft, parseDurationDraft, type DurationDraft } from '../translations/parseNumbers';
import { useTranslator } from '../translations/TranslatorContext';

interface AdjustClockDialogProps {
  session: MatchSession;
  /** The side whose timer is selected first, where each side has one. */
  initialSideIndex?: number;
  /** The reading at which the app last went to the background in this period. */
  backgroundReadingMs?: number;
  onAction: (action: MatchAction) => boolean;
  onClose: () => void;
}

function LiveReading({ timer }: { timer: Timer }): ReactElement {
  return (
    <AppText variant="display" isCentered isLeftToRight style={sharedStyles.fill} testID="adjust-reading">
      {useClockReading(timer, { showTenths: true })}
    </AppText>
  );
}

/** Offers the time that has passed since the clock was stopped by mistake. */
function MissedTimeRow({
  session,
  onSelect,
}: {
  session: MatchSession;
  onSelect: (readingMs: number) => void;
}): ReactElement | null {
  const { time } = useAdapters();
  const { translate } = useTranslator();
  const reading = useTimedValue((nowMs) => {
    const readingMs = getReadingWithoutStop(session, nowMs);
    return readingMs === null ? null : formatClock(readingMs, session.clock.direction);
  });
  if (reading === null) return null;
  return (
    <MenuRow
      icon="fast-forward"
      title={translate('control.clock.setTo', { reading })}
      caption={translate('control.clock.sinceStop')}
      onPress={() => onSelect(getReadingWithoutStop(session, time.getNowMs()) ?? 0)}
      testID="apply-missed-time-button"
    />
  );
}

export function AdjustClockDialog({
  session,
  initialSideIndex,
  backgroundReadingMs,
  onAction,
  onClose,
}: AdjustClockDialogProps): ReactElement {
  const { time } = useAdapters();
  const { translate, translateLabel } = useTranslator();
  const { clock } = session;
  const sideNames = getSideNames(session.match);
  const [sideIndex, setSideIndex] = useState(
    clock.perSide && (initialSideIndex ?? clock.activeSideIndex ?? 0),
  );
  const [typedDraft, setTypedDraft] = useState<DurationDraft | null>(null);
  const [error, setError] = useState<string | null>(null);
  const timer = (sideIndex === undefined ? undefined : clock.perSide?.[sideIndex]) ?? clock;
  const draft = typedDraft ?? createDurationDraft(getReadingMs(timer, time.getNowMs()));

  function adjustClock(readingMs: number): boolean {
    const action = { type: 'clock_adjust', sideIndex, value: Math.round(readingMs) };
    const rejection = validateAction(session, action, time.getNowMs());
    setError(rejection && translateLabel(rejection, sideNames));
    if (rejection) return false;
    setTypedDraft(null);
    return onAction(action);
  }

  function stepClock(stepMs: number): void {
    adjustClock(Math.max(0, getReadingMs(timer, time.getNowMs()) + stepMs));
  }

  function applyReading(readingMs: number | null): void {
    if (readingMs === null) setError(translate('common.invalidDuration'));
    else if (adjustClock(readingMs)) onClose();
  }

  const actions = typedDraft ? (
    <DialogActions
      confirmLabel={translate('control.clock.set')}
      onCancel={onClose}
      onConfirm={() => applyReading(parseDurationDraft(typedDraft))}
    />
  ) : (
    <Button
      label={translate('common.done')}
      onPress={onClose}
      style={sharedStyles.fill}
      testID="confirm-button"
    />
  );
  return (
    <Dialog
      title={translate('control.clock.title')}
      onClose={onClose}
      hasChanges={typedDraft !== null}
      actions={actions}
      testID="adjust-clock-dialog"
    >
      {sideIndex !== undefined && (
        <SegmentedTabs
          options={sideNames.map((label, value) => ({ label, value }))}
          value={sideIndex}
          onChange={setSideIndex}
          testID="adjust-side"
        />
      )}
      <View style={[sharedStyles.row, LEFT_TO_RIGHT]}>
        <Button
          variant="secondary"
          label={translate('control.clock.minusSecond')}
          onPress={() => stepClock(-SECOND_MS)}
          style={sharedStyles.fill}
          testID="subtract-second-button"
        />
        <LiveReading timer={timer} />
        <Button
          variant="secondary"
          label={translate('control.clock.plusSecond')}
          onPress={() => stepClock(SECOND_MS)}
          style={sharedStyles.fill}
          testID="add-second-button"
        />
      </View>
      <DurationFields draft={draft} onChange={setTypedDraft} error={error} testID="adjust" />
      <MissedTimeRow session={session} onSelect={applyReading} />
      {backgroundReadingMs !== undefined && sideIndex === undefined && (
        <MenuRow
          icon="history"
          title={translate('control.clock.setTo', {
            reading: formatClock(backgroundReadingMs, clock.direction),
          })}
          caption={translate('control.clock.whenLeft')}
          onPress={() => applyReading(backgroundReadingMs)}
          testID="restore-background-reading-button"
        />
      )}
    </Dialog>
  );
}
