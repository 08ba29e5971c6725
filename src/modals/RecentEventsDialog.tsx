import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Dialog } from '../components/Dialog';
import { isCorrectable } from '../domain/match/corrections';
import { listLogEntries, type MatchLogEntry } from '../domain/match/logEntries';
import type { MatchSession } from '../domain/match/session';
import { LogEntryItem } from '../listItems/LogEntryItem';
import { colors } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

const MAX_ENTRY_COUNT = 8;
/** How many of the newest entries are searched for them. */
const SEARCHED_ENTRY_COUNT = 200;

interface RecentEventsDialogProps {
  session: MatchSession;
  onSelectEntry: (entry: MatchLogEntry) => void;
  onClose: () => void;
}

/** The latest scores, fouls and timeouts, which a long press on Undo offers for correction. */
export function RecentEventsDialog({
  session,
  onSelectEntry,
  onClose,
}: RecentEventsDialogProps): ReactElement {
  const { translate } = useTranslator();
  const entries = listLogEntries(session)
    .slice(-SEARCHED_ENTRY_COUNT)
    .filter((entry) => isCorrectable(session, entry.event))
    .slice(-MAX_ENTRY_COUNT)
    .reverse();
  return (
    <Dialog title={translate('log.recent.title')} onClose={onClose} testID="recent-events-dialog">
      {entries.length === 0 ? (
        <AppText>{translate('log.recent.empty')}</AppText>
      ) : (
        <View style={styles.list}>
          {entries.map((entry) => (
            <LogEntryItem key={entry.event.seq} session={session} entry={entry} onPress={onSelectEntry} />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { borderTopWidth: 1, borderColor: colors.border } });
