import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BottomSheet } from './BottomSheet';

function dragSheet(translationY) {
  const handleClose = jest.fn();
  render(
    <GestureHandlerRootView>
      <BottomSheet header={null} onClose={handleClose}>
        {null}
      </BottomSheet>
    </GestureHandlerRootView>,
  );
  fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY }]);
  return handleClose;
}

test('a long drag down closes the sheet', () => {
  expect(dragSheet(80)).toHaveBeenCalledTimes(1);
});

test('a short drag leaves the sheet open', () => {
  expect(dragSheet(20)).not.toHaveBeenCalled();
});
