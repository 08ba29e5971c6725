import { memo, type ReactElement, type ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { ButtonRow } from './ButtonRow';
import { ControlButton, type ControlButtonProps } from './ControlButton';

type ToolButtonProps = Omit<ControlButtonProps, 'variant' | 'accessibilityLabel'> & {
  icon: IconName;
  label: string;
};

export function ToolButton(props: ToolButtonProps): ReactElement {
  return <ControlButton variant="tool" accessibilityLabel={props.label} {...props} />;
}

export const AdjustClockTool = memo(function AdjustClockTool(): ReactElement {
  const { translate } = useTranslator();
  const { openClockAdjust } = useControlCommands();
  return (
    <ToolButton
      icon="timer-edit-outline"
      label={translate('control.adjust')}
      onPress={() => openClockAdjust()}
      testID="adjust-clock-button"
    />
  );
});

export const SwapColumnsTool = memo(function SwapColumnsTool(): ReactElement {
  const { translate } = useTranslator();
  const { swapColumns } = useControlCommands();
  return (
    <ToolButton
      icon="swap-horizontal"
      label={translate('control.sides')}
      onPress={swapColumns}
      testID="swap-columns-button"
    />
  );
});

const CommonTools = memo(function CommonTools(): ReactElement {
  const { translate } = useTranslator();
  const { isLocked, playHorn, toggleLock, openMenu } = useControlCommands();
  return (
    <>
      <ToolButton icon="bullhorn" label={translate('control.horn')} onPress={playHorn} testID="horn-button" />
      <ToolButton
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        label={translate(isLocked ? 'control.unlock' : 'control.lock')}
        isSelected={isLocked}
        ignoresLock
        onPress={toggleLock}
        testID="lock-button"
      />
      <ToolButton
        icon="dots-horizontal"
        label={translate('control.more')}
        onPress={openMenu}
        testID="more-button"
      />
    </>
  );
});

/** The panel's first row, 46 points high: up to three tools of its own, then Horn, Lock and More. */
export function ControlToolbar({ children }: { children?: ReactNode }): ReactElement {
  return (
    <ButtonRow isInset minHeight={46}>
      {children}
      <CommonTools />
    </ButtonRow>
  );
}
