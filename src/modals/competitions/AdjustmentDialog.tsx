import type { ReactElement } from 'react';
import { MAX_ADJUSTMENT } from '../../domain/competitions/entry';
import { parseWholeNumber } from '../../translations/parseNumbers';
import { useTranslator } from '../../translations/TranslatorContext';
import { SIGNED_NUMBER_KEYBOARD } from './keyboards';
import { SingleFieldDialog } from './SingleFieldDialog';

interface AdjustmentDialogProps {
  name: string;
  points: number;
  onConfirm: (points: number) => void;
  onClose: () => void;
}

/** An empty `text` is no adjustment. */
function parseAdjustment(text: string): number | null {
  return parseWholeNumber(text.trim().replace(/^\+/, '') || '0', -MAX_ADJUSTMENT, MAX_ADJUSTMENT);
}

export function AdjustmentDialog({ name, points, onConfirm, onClose }: AdjustmentDialogProps): ReactElement {
  const { translate } = useTranslator();
  const error = translate('competitions.error.adjustment', { max: MAX_ADJUSTMENT });
  return (
    <SingleFieldDialog
      title={name}
      label={translate('competitions.adjustment.title')}
      hint={translate('competitions.adjustment.hint')}
      initialText={String(points)}
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      maxLength={4}
      getError={(text) => (parseAdjustment(text) === null ? error : null)}
      onConfirm={(text) => onConfirm(parseAdjustment(text) ?? points)}
      onClose={onClose}
      testID="adjustment-input"
    />
  );
}
