import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../components/AdaptersContext';
import { AppText } from '../components/AppText';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { Notice } from '../components/Notice';
import { useDraft } from '../components/useDraft';
import { getItem, replaceItem } from '../domain/core/arrays';
import type { MatchAction } from '../domain/core/events';
import type { ScoreFormRow } from '../domain/engines/engine';
import { getSideNames } from '../domain/match/match';
import { validateAction } from '../domain/match/recordAction';
import type { MatchSession } from '../domain/match/session';
import { ScoreFormHeading, ScoreFormItem } from '../listItems/ScoreFormItem';
import { spacing } from '../theme/tokens';
import { createRowDraft, parseRowDraft } from '../translations/scoreFormDraft';
import { useTranslator } from '../translations/TranslatorContext';

interface SetScoreDialogProps {
  session: MatchSession;
  onAction: (action: MatchAction) => boolean;
  onClose: () => void;
}

function hasSideColumns(row: ScoreFormRow | undefined): boolean {
  return row?.kind === 'perSide' && row.values.length === 2 && row.valueLabels === undefined;
}

/** Sets the whole score as one event, for an operator who arrives late or takes over from paper. */
export function SetScoreDialog({ session, onAction, onClose }: SetScoreDialogProps): ReactElement {
  const { time } = useAdapters();
  const { translate, translateLabel } = useTranslator();
  const sideNames = getSideNames(session.match);
  const [rows] = useState(() => session.sport.engine.getScoreForm?.(session, time.getNowMs()) ?? []);
  const { draft: drafts, setDraft: setDrafts, hasChanges } = useDraft(() => rows.map(createRowDraft));
  const [error, setError] = useState<string | null>(null);
  const parsedRows = rows.map((row, index) => parseRowDraft(row, getItem(drafts, index)));

  function submitForm(): void {
    if (parsedRows.includes(null)) return setError(translate('control.setScore.invalid'));
    const detail = Object.fromEntries(rows.map((row, index) => [row.id, parsedRows[index] ?? []]));
    const action = { type: 'set_score', detail };
    const rejection = validateAction(session, action, time.getNowMs());
    if (rejection) setError(translateLabel(rejection, sideNames));
    else if (onAction(action)) onClose();
  }

  const actions = (
    <View style={styles.footer}>
      {error !== null && <Notice tone="danger" message={error} testID="set-score-error" />}
      <View style={styles.buttons}>
        <DialogActions
          confirmLabel={translate('control.setScore.confirm')}
          onConfirm={submitForm}
          onCancel={onClose}
        />
      </View>
    </View>
  );
  return (
    <Dialog
      title={translate('control.setScore.title')}
      onClose={onClose}
      hasChanges={hasChanges}
      actions={actions}
      testID="set-score-dialog"
    >
      <AppText>{translate('control.setScore.message')}</AppText>
      {rows.map((row, index) => (
        <Fragment key={row.id}>
          {hasSideColumns(row) && !hasSideColumns(rows[index - 1]) && (
            <ScoreFormHeading sideNames={sideNames} />
          )}
          <ScoreFormItem
            row={row}
            sideNames={sideNames}
            texts={getItem(drafts, index)}
            isInvalid={error !== null && parsedRows[index] === null}
            onChange={(texts) => setDrafts(replaceItem(drafts, index, texts))}
          />
        </Fragment>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
