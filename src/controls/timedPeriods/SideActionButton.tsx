import type { ReactElement } from 'react';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';

const SIDE_ACTIONS = {
  foul: { labelKey: 'timedPeriods.control.foul', icon: 'hand-back-right', testIdPrefix: 'foul-button' },
  timeout: {
    labelKey: 'timedPeriods.control.timeout',
    icon: 'timer-outline',
    testIdPrefix: 'timeout-button',
  },
  penalty_corner: {
    labelKey: 'timedPeriods.control.corner',
    icon: 'flag-variant',
    testIdPrefix: 'penalty-corner-button',
  },
  possession: { labelKey: 'timedPeriods.control.ball', icon: 'football', testIdPrefix: 'possession-button' },
} as const;

interface SideActionButtonProps {
  type: keyof typeof SIDE_ACTIONS;
  sideIndex: number;
  sideName: string;
  /** Shows the icon in place of the label, in a full row. */
  isCompact?: boolean;
}

/** A button in a side's column for an event that needs only the side. */
export function SideActionButton({
  type,
  sideIndex,
  sideName,
  isCompact,
}: SideActionButtonProps): ReactElement {
  const { translate } = useTranslator();
  const { labelKey, icon, testIdPrefix } = SIDE_ACTIONS[type];
  return (
    <ActionButton
      label={isCompact ? undefined : translate(labelKey)}
      icon={isCompact ? icon : undefined}
      accessibilityLabel={translate('timedPeriods.control.forSide', {
        event: { key: labelKey },
        side: sideName,
      })}
      action={{ type, sideIndex }}
      testID={`${testIdPrefix}-${sideIndex}`}
    />
  );
}
