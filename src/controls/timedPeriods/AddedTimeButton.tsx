import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { fontSizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { ControlButton } from '../parts/ControlButton';
import { NumberGrid } from './NumberGrid';

/** Puts the minutes that the referee announced on the board. */
export function AddedTimeButton({ addedMinutes }: { addedMinutes: number }): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const [isOpen, setIsOpen] = useState(false);

  function announceMinutes(value: number): void {
    dispatchAction({ type: 'added_time', value });
    setIsOpen(false);
  }

  return (
    <>
      <ControlButton
        icon={addedMinutes === 0 ? 'timer-plus-outline' : undefined}
        label={addedMinutes === 0 ? undefined : `+${addedMinutes}`}
        fontSize={fontSizes.heading}
        caption={translate('timedPeriods.control.added')}
        accessibilityLabel={translate('timedPeriods.control.addedTime')}
        onPress={() => setIsOpen(true)}
        testID="added-time-button"
      />
      {isOpen && (
        <Dialog title={translate('timedPeriods.control.addedTime')} onClose={() => setIsOpen(false)}>
          <NumberGrid selectedValue={addedMinutes} onSelect={announceMinutes} testID="added-minutes" />
          {addedMinutes > 0 && (
            <Button
              variant="secondary"
              label={translate('timedPeriods.control.noAddedTime')}
              onPress={() => announceMinutes(0)}
              testID="added-minutes-0"
            />
          )}
        </Dialog>
      )}
    </>
  );
}
