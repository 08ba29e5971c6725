import { useEffect, useReducer } from 'react';
import { getReadingMs, type Timer } from '../domain/core/clock';
import { formatClock, type ClockFormat } from '../translations/formatClock';
import { useAdapters } from './AdaptersContext';
import { useStableCallback } from './useStableCallback';

const REDRAW_INTERVAL_MS = 100;

/** Evaluates `getValue` every 100 ms while `isActive`, and renders the caller only when the value changes. */
export function useTimedValue<Value extends string | number | boolean | null>(
  getValue: (nowMs: number) => Value,
  isActive = true,
): Value {
  const { time } = useAdapters();
  const [, redraw] = useReducer((redrawCount: number) => redrawCount + 1, 0);
  const value = getValue(time.getNowMs());
  const redrawIfChanged = useStableCallback(() => {
    if (getValue(time.getNowMs()) !== value) redraw();
  });
  useEffect(() => {
    if (!isActive) return undefined;
    const intervalId = setInterval(redrawIfChanged, REDRAW_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isActive, redrawIfChanged]);
  return value;
}

/** The current text of `timer`. Call it in the component that draws the digits, so that nothing else redraws. */
export function useClockReading(timer: Timer, format?: ClockFormat): string {
  return useTimedValue(
    (nowMs) => formatClock(getReadingMs(timer, nowMs), timer.direction, format),
    timer.running,
  );
}
