import type { ViewStyle } from 'react-native';
import { sumItems } from '../../domain/core/arrays';

/** A region of a board, in points from the board's top left corner. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One `Rect` for each weight; a tuple of weights gives a tuple of the same length. */
export type RectsFor<Weights extends readonly number[]> = { -readonly [Index in keyof Weights]: Rect };

function splitLength(
  start: number,
  length: number,
  weights: readonly number[],
  gap: number,
): [start: number, length: number][] {
  const unitLength = (length - gap * (weights.length - 1)) / sumItems(weights);
  let nextStart = start;
  return weights.map((weight) => {
    const partStart = nextStart;
    nextStart += weight * unitLength + gap;
    return [partStart, weight * unitLength];
  });
}

/** Divides `rect` from top to bottom in proportion to `weights`, with `gap` points between the rows. */
export function splitRows<const Weights extends readonly number[]>(
  rect: Rect,
  weights: Weights,
  gap = 0,
): RectsFor<Weights> {
  return splitLength(rect.y, rect.height, weights, gap).map(([y, height]) => ({
    ...rect,
    y,
    height,
  })) as RectsFor<Weights>;
}

/** Divides `rect` from left to right in proportion to `weights`, with `gap` points between the columns. */
export function splitColumns<const Weights extends readonly number[]>(
  rect: Rect,
  weights: Weights,
  gap = 0,
): RectsFor<Weights> {
  return splitLength(rect.x, rect.width, weights, gap).map(([x, width]) => ({
    ...rect,
    x,
    width,
  })) as RectsFor<Weights>;
}

export function insetRect(rect: Rect, horizontalInset: number, verticalInset = horizontalInset): Rect {
  return {
    x: rect.x + horizontalInset,
    y: rect.y + verticalInset,
    width: rect.width - 2 * horizontalInset,
    height: rect.height - 2 * verticalInset,
  };
}

export type Alignment = 'left' | 'center' | 'right';

const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

/** A `width` by `height` region of `rect`, centred vertically. */
export function alignRect(rect: Rect, width: number, height: number, alignment: Alignment = 'center'): Rect {
  return {
    x: rect.x + (rect.width - width) * ALIGNMENT_FRACTIONS[alignment],
    y: rect.y + (rect.height - height) / 2,
    width,
    height,
  };
}

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** The part of a board that survives a TV cropping 5% from each edge. */
export function getSafeArea(width: number, height: number): Rect {
  return insetRect({ x: 0, y: 0, width, height }, width * 0.05, height * 0.05);
}
