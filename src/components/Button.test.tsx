import { render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('a button that is no longer disabled reports disabled as false, which Android needs to enable it', () => {
  render(<Button label="Save" onPress={() => {}} isDisabled />);
  screen.rerender(<Button label="Save" onPress={() => {}} isDisabled={false} />);
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});
