import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Dialog } from '../components/Dialog';
import { MenuRow } from '../components/MenuRow';
import { getSideNames, isInProgress } from '../domain/match/match';
import type { MatchSummary } from '../domain/match/summary';
import { getSport } from '../domain/sports/catalog';
import { useTranslator } from '../translations/TranslatorContext';

interface MatchMenuDialogProps {
  summary: MatchSummary;
  onOpenReport: () => void;
  onReopen: () => void;
  onPlayAgain: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** What can be done with a match in History. Closes itself after a choice, and confirms deletion. */
export function MatchMenuDialog({
  summary,
  onOpenReport,
  onReopen,
  onPlayAgain,
  onDelete,
  onClose,
}: MatchMenuDialogProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const title =
    summary.sides.length === 2
      ? getSideNames(summary).join(' – ')
      : translateLabel({ key: getSport(summary.sportId).nameKey });
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  if (isConfirmingDeletion) {
    return (
      <ConfirmDialog
        title={translate('setup.history.deleteTitle')}
        message={translate('setup.history.deleteMessage', { match: title })}
        confirmLabel={translate('common.delete')}
        isDestructive
        onConfirm={closeAndRun(onDelete)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog title={title} onClose={onClose} testID="match-menu-dialog">
      <MenuRow
        icon="file-chart-outline"
        title={translate('setup.history.report')}
        onPress={closeAndRun(onOpenReport)}
        testID="open-report-button"
      />
      {summary.source === 'local' && !isInProgress(summary) && (
        <MenuRow
          icon="play"
          title={translate('setup.history.reopen')}
          caption={translate('setup.history.reopenCaption')}
          onPress={closeAndRun(onReopen)}
          testID="reopen-match-button"
        />
      )}
      <MenuRow
        icon="replay"
        title={translate('setup.history.playAgain')}
        onPress={closeAndRun(onPlayAgain)}
        testID="play-again-button"
      />
      <MenuRow
        icon="trash-can-outline"
        title={translate('setup.history.delete')}
        isDestructive
        onPress={() => setIsConfirmingDeletion(true)}
        testID="delete-match-button"
      />
    </Dialog>
  );
}
