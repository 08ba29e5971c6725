import type { ReactElement } from 'react';
import { memoizeByValue } from '../../components/memoizeByValue';
import { useClockReading } from '../../components/useClockReading';
import type { Timer } from '../../domain/core/clock';
import type { ClockFormat } from '../../translations/formatClock';
import { useBoardAppearance } from './BoardCanvas';
import { BoardText, type BoardTextProps } from './BoardText';
import { Digits, type DigitsProps } from './Digits';

interface TimerProps {
  timer: Timer;
  format?: ClockFormat;
}

/** A running clock, in the theme's accent colour by default. Only this component redraws as time passes. */
export const ClockDigits = memoizeByValue(function ClockDigits({
  timer,
  format,
  color,
  minDigitCount = 4,
  ...digitsProps
}: TimerProps & Omit<DigitsProps, 'text' | 'pulses'>): ReactElement {
  const { theme } = useBoardAppearance();
  const text = useClockReading(timer, format);
  return <Digits {...digitsProps} text={text} color={color ?? theme.accent} minDigitCount={minDigitCount} />;
});

/** A small running clock in the plain face, such as a suspension. */
export const ClockText = memoizeByValue(function ClockText({
  timer,
  format,
  ...textProps
}: TimerProps & Omit<BoardTextProps, 'text'>): ReactElement {
  return <BoardText {...textProps} text={useClockReading(timer, format)} isLeftToRight />;
});
