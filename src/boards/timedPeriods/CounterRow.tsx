import { Fragment, type ReactElement } from 'react';
import { getItem, sumItems } from '../../domain/core/arrays';
import { alignRect, type Rect } from '../parts/rect';

/** The space between counters, as a fraction of their height. */
const GAP_RATIO = 0.25;
/** The aspect ratio of a 16:9 board's row at 8% text. A narrower row shrinks to hold as much. */
const MIN_ROW_ASPECT_RATIO = 7.9;

export interface Counter {
  key: string;
  /** Its width divided by its height. */
  aspectRatio: number;
  render(rect: Rect): ReactElement;
  /** A narrower form, for a crowded row. */
  abbreviate?(): Counter;
  /** True for a counter that is left out of a row that is crowded even when abbreviated. */
  isOptional?: boolean;
}

interface CounterRowProps {
  leftCounters: readonly Counter[];
  rightCounters: readonly Counter[];
  rect: Rect;
}

function getRowAspectRatio(counters: readonly Counter[]): number {
  return sumItems(counters.map(({ aspectRatio }) => aspectRatio + GAP_RATIO)) - GAP_RATIO;
}

/** Abbreviates counters from the last one back, then omits optional ones from the first on, until the row fits. */
function fitCounters(counters: readonly Counter[], maxAspectRatio: number): Counter[] {
  let fitted = [...counters];
  const isCrowded = (): boolean => getRowAspectRatio(fitted) > maxAspectRatio;
  for (let index = counters.length - 1; index >= 0 && isCrowded(); index--) {
    const counter = getItem(counters, index);
    fitted[index] = counter.abbreviate?.() ?? counter;
  }
  for (const { key, isOptional } of counters) {
    if (isOptional && isCrowded()) fitted = fitted.filter((counter) => counter.key !== key);
  }
  return fitted;
}

/** Counters against the left and right edges of `rect`. They shrink only when `fitCounters` cannot make room. */
export function CounterRow({ leftCounters, rightCounters, rect }: CounterRowProps): ReactElement {
  const counters = fitCounters(
    [...leftCounters, ...rightCounters],
    Math.max(MIN_ROW_ASPECT_RATIO, rect.width / rect.height),
  );
  const spans = counters.map(({ aspectRatio }) => aspectRatio + GAP_RATIO);
  const rowRatio = getRowAspectRatio(counters);
  const height = Math.min(rect.height, rect.width / rowRatio);
  const freeWidth = rect.width - rowRatio * height;
  const { y } = alignRect(rect, rect.width, height);
  return (
    <>
      {counters.map(({ key, aspectRatio, render }, index) => {
        const isOnRight = rightCounters.some((counter) => counter.key === key);
        const x = rect.x + sumItems(spans.slice(0, index)) * height + (isOnRight ? freeWidth : 0);
        return <Fragment key={key}>{render({ x, y, width: aspectRatio * height, height })}</Fragment>;
      })}
    </>
  );
}
