import { Fragment, type ReactElement } from 'react';
import { sumItems } from '../../domain/core/arrays';
import { alignRect, type Rect } from '../parts/rect';

/** The space between counters, as a fraction of their height. */
const GAP_RATIO = 0.25;

export interface Counter {
  key: string;
  /** Its width divided by its height. */
  aspectRatio: number;
  render(rect: Rect): ReactElement;
}

interface CounterRowProps {
  leftCounters: readonly Counter[];
  rightCounters: readonly Counter[];
  rect: Rect;
}

/** Counters against the left and right edges of `rect`, shrunk together when they do not fit. */
export function CounterRow({ leftCounters, rightCounters, rect }: CounterRowProps): ReactElement {
  const counters = [...leftCounters, ...rightCounters];
  const spans = counters.map(({ aspectRatio }) => aspectRatio + GAP_RATIO);
  const rowRatio = sumItems(spans) - GAP_RATIO;
  const height = Math.min(rect.height, rect.width / rowRatio);
  const freeWidth = rect.width - rowRatio * height;
  const { y } = alignRect(rect, rect.width, height);
  return (
    <>
      {counters.map(({ key, aspectRatio, render }, index) => {
        const x =
          rect.x + sumItems(spans.slice(0, index)) * height + (index < leftCounters.length ? 0 : freeWidth);
        return <Fragment key={key}>{render({ x, y, width: aspectRatio * height, height })}</Fragment>;
      })}
    </>
  );
}
