import { Platform } from 'react-native';
import { getLineStyle } from './getLineStyle';

test('a tight line is lowered by half of the missing height, on iOS only', () => {
  const { paddingTop = 0 } = getLineStyle(100, 121);
  expect(paddingTop).toBeCloseTo(Platform.OS === 'ios' ? 13 : 0);
});
