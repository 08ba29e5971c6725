import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { isInProgress } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ReportDialog } from './ReportDialogs';

interface ReportActionsProps {
  session: MatchSession;
  onOpenDialog: (dialog: ReportDialog) => void;
}

/** An imported match cannot be reopened. Its video alignment is the reader's own and changes no event. */
export function ReportActions({
  session: { match, events },
  onOpenDialog,
}: ReportActionsProps): ReactElement {
  const { translate } = useTranslator();
  const isAligned = match.videoStartEpochMs !== undefined;
  return (
    <Card style={styles.card}>
      {events.length > 0 && (
        <MenuRow
          icon={isAligned ? 'video-check-outline' : 'video-outline'}
          title={translate(isAligned ? 'report.video.alignedTitle' : 'report.video.title')}
          caption={translate(isAligned ? 'report.video.alignedCaption' : 'report.video.caption')}
          onPress={() => onOpenDialog({ kind: 'video' })}
          testID="video-button"
        />
      )}
      {match.source === 'local' && !isInProgress(match) && (
        <MenuRow
          icon="play"
          title={translate('report.reopen.title')}
          caption={translate('report.reopen.caption')}
          onPress={() => onOpenDialog({ kind: 'reopen' })}
          testID="report-reopen-button"
        />
      )}
      <MenuRow
        icon="trash-can-outline"
        title={translate('report.delete.title')}
        isDestructive
        onPress={() => onOpenDialog({ kind: 'delete' })}
        testID="report-delete-button"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
