import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { DurationFields } from '../components/DurationFields';
import { IconButton } from '../components/IconButton';
import { sharedStyles } from '../components/sharedStyles';
import { getItem } from '../domain/core/arrays';
import { SECOND_MS } from '../domain/core/durations';
import { listLogEntries, type MatchLogEntry } from '../domain/match/logEntries';
import type { MatchSession } from '../domain/match/session';
import { colors, radii, spacing } from '../theme/tokens';
import { formatEventClock, formatLogEntry } from '../translations/eventText';
import { formatTimeOfDay } from '../translations/formatClock';
import { createDurationDraft, parseDurationDraft, type DurationDraft } from '../translations/parseNumbers';
import { useTranslator } from '../translations/TranslatorContext';

interface VideoAlignmentDialogProps {
  /** Its log has at least one entry. */
  session: MatchSession;
  /** The entry that is selected at first; the earliest when absent. */
  initialSeq?: number;
  /** Receives the wall time at 0:00 of the recording, or undefined to remove the positions. */
  onSave: (videoStartEpochMs: number | undefined) => void;
  onClose: () => void;
}

/** A correction happened at the time of the event that it replaces. */
export const getEntryEpochMs = ({ event, step }: MatchLogEntry): number => (step?.event ?? event).wallTime;

function createPositionDraft(entry: MatchLogEntry, videoStartEpochMs: number | undefined): DurationDraft {
  const positionMs = videoStartEpochMs === undefined ? -1 : getEntryEpochMs(entry) - videoStartEpochMs;
  return positionMs < 0
    ? { minutes: '', seconds: '' }
    : createDurationDraft(positionMs - (positionMs % SECOND_MS));
}

export function VideoAlignmentDialog({
  session,
  initialSeq,
  onSave,
  onClose,
}: VideoAlignmentDialogProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { videoStartEpochMs } = session.match;
  const entries = useMemo(() => listLogEntries(session), [session]);
  const [entryIndex, setEntryIndex] = useState(() =>
    Math.max(
      0,
      entries.findIndex(({ event }) => event.seq === initialSeq),
    ),
  );
  const entry = getItem(entries, entryIndex);
  const [typedDraft, setTypedDraft] = useState<DurationDraft | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const draft = typedDraft ?? createPositionDraft(entry, videoStartEpochMs);
  const positionMs = parseDurationDraft(draft);

  function submitPosition(): void {
    if (positionMs === null) setHasSubmitted(true);
    else onSave(Math.max(0, getEntryEpochMs(entry) - positionMs));
  }

  return (
    <Dialog
      title={translate('report.video.title')}
      onClose={onClose}
      hasChanges={typedDraft !== null}
      actions={
        <DialogActions
          confirmLabel={translate('report.video.confirm')}
          onConfirm={submitPosition}
          onCancel={onClose}
        />
      }
      testID="video-dialog"
    >
      <AppText>{translate('report.video.instructions')}</AppText>
      <View style={[sharedStyles.row, styles.entry]}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={translate('report.video.earlierEvent')}
          isDisabled={entryIndex === 0}
          onPress={() => setEntryIndex(entryIndex - 1)}
          testID="video-earlier-button"
        />
        <View style={sharedStyles.fill} aria-live="polite">
          <AppText variant="title" isCentered>
            {formatLogEntry(session, entry, translator).title}
          </AppText>
          <AppText variant="caption" isCentered>
            {`${formatEventClock(session, entry.event)} · ${formatTimeOfDay(getEntryEpochMs(entry), true)}`}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={translate('report.video.laterEvent')}
          isDisabled={entryIndex === entries.length - 1}
          onPress={() => setEntryIndex(entryIndex + 1)}
          testID="video-later-button"
        />
      </View>
      <AppText variant="title">{translate('report.video.positionLabel')}</AppText>
      <DurationFields
        draft={draft}
        onChange={setTypedDraft}
        error={hasSubmitted && positionMs === null ? translate('report.video.positionError') : null}
        testID="video-position"
      />
      {videoStartEpochMs !== undefined && (
        <Button
          variant="text"
          label={translate('report.video.remove')}
          onPress={() => onSave(undefined)}
          testID="video-remove-button"
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: spacing.xs, borderRadius: radii.card, backgroundColor: colors.inset },
});
