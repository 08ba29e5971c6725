import type { ReactElement } from 'react';
import { createRange } from '../../domain/core/arrays';
import type { MatchAction } from '../../domain/core/events';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { ControlButton } from './ControlButton';

/** An item logs its `action` and closes the menu, or calls its `onPress`. */
export type PadMenuItem = { label: string; testID: string } & (
  { action: MatchAction } | { onPress: () => void }
);

interface PadMenuProps {
  items: readonly PadMenuItem[];
  columnCount: number;
  onClose: () => void;
}

/** Rarer choices, shown in place of a `TurnPad`'s buttons so that the board stays visible. */
export function PadMenu({ items, columnCount, onClose }: PadMenuProps): ReactElement {
  const cancelLabel = useTranslator().translate('common.cancel');

  function renderItem(item: PadMenuItem): ReactElement {
    const look = { variant: 'scoring', fontSize: fontSizes.label, accessibilityLabel: item.label } as const;
    return 'action' in item ? (
      <ActionButton key={item.testID} {...look} {...item} onLogged={onClose} />
    ) : (
      <ControlButton key={item.testID} {...look} {...item} />
    );
  }

  return (
    <>
      {createRange(Math.ceil(items.length / columnCount)).map((rowIndex) => (
        <ButtonRow key={rowIndex} flex={1} minHeight={sizes.scoringTarget}>
          {items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map(renderItem)}
        </ButtonRow>
      ))}
      <ButtonRow>
        <ControlButton
          label={cancelLabel}
          accessibilityLabel={cancelLabel}
          ignoresLock
          onPress={onClose}
          testID="pad-cancel-button"
        />
      </ButtonRow>
    </>
  );
}
