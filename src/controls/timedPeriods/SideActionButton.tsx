import type { ReactElement } from 'react';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';

const SIDE_ACTIONS = {
  foul: { labelKey: 'timedPeriods.control.foul', testIdPrefix: 'foul-button' },
  timeout: { labelKey: 'timedPeriods.control.timeout', testIdPrefix: 'timeout-button' },
  penalty_corner: { labelKey: 'timedPeriods.control.corner', testIdPrefix: 'penalty-corner-button' },
  possession: { labelKey: 'timedPeriods.control.ball', testIdPrefix: 'possession-button' },
} as const;

interface SideActionButtonProps {
  type: keyof typeof SIDE_ACTIONS;
  sideIndex: number;
  sideName: string;
  fontSize?: number;
}

/** A button in a side's column for an event that needs only the side. */
export function SideActionButton({
  type,
  sideIndex,
  sideName,
  fontSize,
}: SideActionButtonProps): ReactElement {
  const { translate } = useTranslator();
  const { labelKey, testIdPrefix } = SIDE_ACTIONS[type];
  return (
    <ActionButton
      label={translate(labelKey)}
      fontSize={fontSize}
      accessibilityLabel={translate('timedPeriods.control.forSide', {
        event: { key: labelKey },
        side: sideName,
      })}
      action={{ type, sideIndex }}
      testID={`${testIdPrefix}-${sideIndex}`}
    />
  );
}
