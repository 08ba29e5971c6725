import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { sharedStyles } from '../components/sharedStyles';
import { describeEvent } from '../domain/match/describeEvent';
import { listLogEntries, type MatchLogEntry } from '../domain/match/logEntries';
import { getSideNames } from '../domain/match/match';
import { getMatchOutcome } from '../domain/match/outcome';
import { isRetroactive } from '../domain/match/replay';
import type { MatchSession } from '../domain/match/session';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { LogEntryItem } from './LogEntryItem';

const FILTERS = ['all', 'score', 'foul', 'corrections'] as const;
type LogFilter = (typeof FILTERS)[number];

function matchesFilter(
  session: MatchSession,
  { event, step, reversals }: MatchLogEntry,
  filter: LogFilter,
): boolean {
  if (filter === 'all') return true;
  if (filter === 'corrections')
    return reversals.length > 0 || isRetroactive(event) || step?.rejection !== null;
  return describeEvent(session, event).category === filter;
}

function PeriodHeading({
  session,
  periodIndex,
}: {
  session: MatchSession;
  periodIndex: number;
}): ReactElement {
  const { translateLabel } = useTranslator();
  const { engine } = session.sport;
  const period = getMatchOutcome(session).periods[engine.getResultColumnIndex?.(periodIndex) ?? periodIndex];
  const scoreTexts = period?.scoreTexts ?? period?.scores.map((score) => score ?? '');
  return (
    <View style={[sharedStyles.row, styles.heading]}>
      <AppText role="heading" variant="label" style={sharedStyles.fill}>
        {translateLabel(engine.getPeriodLabel(periodIndex, session.rules), getSideNames(session.match))}
      </AppText>
      {scoreTexts?.length === 2 && !scoreTexts.includes('') && (
        <AppText variant="caption" isLeftToRight>
          {scoreTexts.join('–')}
        </AppText>
      )}
    </View>
  );
}

interface EventLogListProps {
  session: MatchSession;
  onSelectEntry: (entry: MatchLogEntry) => void;
  /** Scrolls with the list, above the filters. */
  header?: ReactNode;
}

/** The log, newest first, under a heading for each period. It scrolls itself and draws only the rows in view. */
export function EventLogList({ session, onSelectEntry, header }: EventLogListProps): ReactElement {
  const { translate } = useTranslator();
  const [filter, setFilter] = useState<LogFilter>('all');
  const entries = useMemo(
    () =>
      listLogEntries(session)
        .filter((entry) => matchesFilter(session, entry, filter))
        .reverse(),
    [session, filter],
  );
  const hasFouls = session.sport.engine
    .getCorrectionChoices(session.rules)
    .some((choice) => choice.category === 'foul');
  const emptyKind = session.events.length === 0 ? 'empty' : 'noMatches';
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => String(entry.event.seq)}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[sharedStyles.content, styles.content]}
      testID="event-log"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={sharedStyles.row}
          >
            {FILTERS.filter((name) => name !== 'foul' || hasFouls).map((name) => (
              <Chip
                key={name}
                label={translate(`log.filter.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
                testID={`log-filter-${name}`}
              />
            ))}
          </ScrollView>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            icon="format-list-bulleted"
            title={translate(`log.${emptyKind}.title`)}
            message={translate(`log.${emptyKind}.message`)}
            testID="log-empty-state"
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <>
          {entries[index - 1]?.event.periodIndex !== item.event.periodIndex && (
            <PeriodHeading session={session} periodIndex={item.event.periodIndex} />
          )}
          <LogEntryItem session={session} entry={item} onPress={onSelectEntry} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md },
  empty: { marginTop: spacing.md },
  heading: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
});
