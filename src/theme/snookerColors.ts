import { getItem } from '../domain/core/arrays';

/** Red, yellow, green, brown, blue, pink and black. */
const BALL_COLORS = ['#DC2626', '#FACC15', '#15803D', '#92400E', '#2563EB', '#F9A8D4', '#09090B'];

/** The colour of the snooker ball that is worth `value`. */
export function getBallColor(value: number): string {
  return getItem(BALL_COLORS, value - 1);
}
