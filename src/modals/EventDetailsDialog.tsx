import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Dialog } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { sharedStyles } from '../components/sharedStyles';
import type { MatchLogEntry } from '../domain/match/logEntries';
import { getSideNames } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { colors, radii, spacing } from '../theme/tokens';
import {
  formatEventClock,
  formatLogEntry,
  formatPlayerName,
  formatReversal,
} from '../translations/eventText';
import { formatTimeOfDay } from '../translations/formatClock';
import { useTranslator } from '../translations/TranslatorContext';

interface EventDetailsDialogProps {
  session: MatchSession;
  entry: MatchLogEntry;
  onClose: () => void;
  /** `MenuRow`s with what can be done to the event. */
  children?: ReactNode;
}

export function EventDetailsDialog({
  session,
  entry,
  onClose,
  children,
}: EventDetailsDialogProps): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel, formatDate, formatScores } = translator;
  const { event, reversals } = entry;
  const sideNames = getSideNames(session.match);
  const { title, caption, score, note } = formatLogEntry(session, entry, translator);
  const facts = [
    [
      'period',
      translateLabel(session.sport.engine.getPeriodLabel(event.periodIndex, session.rules), sideNames),
    ],
    [session.hasGameClock ? 'gameClock' : 'sinceStart', formatEventClock(session, event)],
    ['timeOfDay', `${formatDate(event.wallTime)} · ${formatTimeOfDay(event.wallTime, true)}`],
    ['side', event.sideIndex === undefined ? undefined : sideNames[event.sideIndex]],
    ['player', event.playerSnapshot && formatPlayerName(event.playerSnapshot, translator)],
    ['score', score === null ? undefined : formatScores([score])],
    ['seq', String(event.seq)],
  ] as const;
  return (
    <Dialog title={title} onClose={onClose} testID="event-details-dialog">
      {caption !== '' && <AppText>{caption}</AppText>}
      {note !== null && <Notice tone="warning" message={note} />}
      {reversals.map((reversal) => (
        <Notice key={reversal.seq} tone="warning" message={formatReversal(session, reversal, translator)} />
      ))}
      <View style={styles.facts}>
        {facts.map(
          ([name, value]) =>
            value !== undefined && (
              <View key={name} style={[sharedStyles.row, styles.fact]}>
                <AppText>{translate(`log.details.${name}`)}</AppText>
                <AppText variant="label" style={sharedStyles.shrink}>
                  {value}
                </AppText>
              </View>
            ),
        )}
      </View>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.inset },
  fact: { justifyContent: 'space-between' },
});
