import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '../components/fontScale';
import { Icon, type IconName } from '../components/Icon';
import { sharedStyles } from '../components/sharedStyles';
import type { MatchLogEntry } from '../domain/match/logEntries';
import type { MatchSession } from '../domain/match/session';
import { colors, radii, spacing } from '../theme/tokens';
import { formatEventClock, formatLogEntry, formatReversal } from '../translations/eventText';
import { formatTimeOfDay, formatVideoPosition } from '../translations/formatClock';
import { useTranslator } from '../translations/TranslatorContext';

interface LogEntryItemProps {
  session: MatchSession;
  entry: MatchLogEntry;
  onPress: (entry: MatchLogEntry) => void;
}

function Annotation({
  icon,
  text,
  color,
  testID,
}: {
  icon: IconName;
  text: string;
  color: string;
  testID?: string;
}): ReactElement {
  return (
    <View style={styles.annotation}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={sharedStyles.shrink} testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

/** An event with both its times. One that does not count is struck through, above its undo entry. */
export function LogEntryItem({ session, entry, onPress }: LogEntryItemProps): ReactElement {
  const translator = useTranslator();
  const { event, step, reversals } = entry;
  const { sides, videoStartEpochMs } = session.match;
  const { title, caption, score, note } = formatLogEntry(session, entry, translator);
  const isCounted = step?.rejection === null;
  const sideColor =
    event.sideIndex === undefined ? undefined : sides[event.sideIndex]?.teamSnapshot.colorPrimary;
  const happenedAtMs = (step?.event ?? event).wallTime;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(entry)}
      testID={`log-entry-${event.seq}`}
      style={({ pressed }) => [
        styles.row,
        !isCounted && styles.uncountedRow,
        pressed && sharedStyles.pressed,
      ]}
    >
      <View style={styles.times}>
        <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
          <AppText variant="title">{formatEventClock(session, event)}</AppText>
          <AppText variant="caption">{formatTimeOfDay(event.wallTime, true)}</AppText>
        </MaxFontScaleContext>
      </View>
      <View
        style={[
          styles.sideBar,
          { backgroundColor: isCounted ? (sideColor ?? colors.border) : colors.warningBorder },
        ]}
      />
      <View style={sharedStyles.fill}>
        <AppText
          variant="title"
          color={isCounted ? colors.title : colors.body}
          style={!isCounted && styles.struckThrough}
          testID={`log-title-${event.seq}`}
        >
          {title}
        </AppText>
        {caption !== '' && <AppText variant="caption">{caption}</AppText>}
        {note !== null && (
          <Annotation
            icon={isCounted ? 'pencil-outline' : 'alert-outline'}
            text={note}
            color={colors.warning}
          />
        )}
        {reversals.map((reversal) => (
          <Annotation
            key={reversal.seq}
            icon={reversal.type === 'redo' ? 'redo' : 'undo'}
            text={formatReversal(session, reversal, translator)}
            color={colors.warning}
            testID={`log-reversal-${reversal.seq}`}
          />
        ))}
        {videoStartEpochMs !== undefined && (
          <Annotation
            icon="video-outline"
            text={formatVideoPosition(happenedAtMs - videoStartEpochMs)}
            color={colors.primary}
            testID={`log-video-${event.seq}`}
          />
        )}
      </View>
      {score !== null && (
        <AppText variant="title" isLeftToRight maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {score}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  uncountedRow: { backgroundColor: colors.warningFill },
  times: { minWidth: 52 },
  sideBar: { width: 4, height: 36, borderRadius: radii.pill },
  struckThrough: { textDecorationLine: 'line-through' },
  annotation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
