import type { ReactElement } from 'react';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { ControlButton } from '../parts/ControlButton';

interface FirstServerButtonProps {
  sideIndex: number;
  sideName: string;
  isServing: boolean;
}

/** Records the toss. It stands in each column until the first rally. */
export function FirstServerButton({ sideIndex, sideName, isServing }: FirstServerButtonProps): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();

  function handlePress(): void {
    if (!isServing) dispatchAction({ type: 'serve_change', sideIndex });
  }

  return (
    <ControlButton
      flex={0}
      icon={isServing ? 'radiobox-marked' : 'radiobox-blank'}
      label={translate('rallySets.control.servesFirst')}
      accessibilityLabel={translate('rallySets.control.servesFirstFor', { name: sideName })}
      isSelected={isServing}
      onPress={handlePress}
      testID={`first-server-button-${sideIndex}`}
    />
  );
}
