import type { ReactElement } from 'react';
import type { TranslationKey } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton, type ActionButtonProps } from '../parts/ActionButton';

type LabelledActionButtonProps = Omit<ActionButtonProps, 'label' | 'accessibilityLabel'> & {
  labelKey: TranslationKey;
};

/** An `ActionButton` that belongs to neither side, so that its label is also its accessible name. */
export function LabelledActionButton({ labelKey, ...buttonProps }: LabelledActionButtonProps): ReactElement {
  const label = useTranslator().translate(labelKey);
  return <ActionButton {...buttonProps} label={label} accessibilityLabel={label} />;
}
