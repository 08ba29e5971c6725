import { layOutDigits } from './digitMetrics';

const getUnlitText = (text: string, minDigitCount = 1) =>
  layOutDigits(text, 800, 400, true, minDigitCount).unlitText;

test('unlit digits fill the positions before a short reading', () => {
  expect(getUnlitText('7:42', 4)).toBe('88:88');
});

test.each(['999', '99:59'])('%s uses the seven-segment face', (text) => {
  expect(getUnlitText(text)).not.toBeNull();
});

test.each(['1000', '100:00'])('%s uses the plain face', (text) => {
  expect(getUnlitText(text)).toBeNull();
});

test('three digits shrink to fit the width', () => {
  expect(layOutDigits('888', 700, 400, true, 2).width).toBeCloseTo(700);
});
