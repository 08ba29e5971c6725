import { createRange } from '../../core/arrays';
import type { Label } from '../../core/label';
import type { OutRule } from './dartsRules';

export const RINGS = ['single', 'double', 'treble'] as const;
export type Ring = (typeof RINGS)[number];

/** A miss is a single of 0 points, the outer bull a single of 25, and the bull a double of 50. */
export interface Dart {
  ring: Ring;
  points: number;
}

export const DARTS_PER_VISIT = 3;
export const MAX_DART_POINTS = 60;
export const MAX_VISIT_TOTAL = DARTS_PER_VISIT * MAX_DART_POINTS;
const NUMBERED_SEGMENTS = createRange(20).map((index) => index + 1);
const RING_MULTIPLIERS: Record<Ring, number> = { single: 1, double: 2, treble: 3 };

export const MISS: Dart = { ring: 'single', points: 0 };
export const OUTER_BULL: Dart = { ring: 'single', points: 25 };
export const BULL: Dart = { ring: 'double', points: 50 };

export function createDart(ring: Ring, segment: number): Dart {
  return { ring, points: segment * RING_MULTIPLIERS[ring] };
}

export function getSegment(dart: Dart): number {
  return dart.points / RING_MULTIPLIERS[dart.ring];
}

export const SCORING_DARTS: readonly Dart[] = [
  ...RINGS.flatMap((ring) => NUMBERED_SEGMENTS.map((segment) => createDart(ring, segment))),
  OUTER_BULL,
  BULL,
];

export function isOnDartboard(dart: Dart): boolean {
  const segment = getSegment(dart);
  if (segment === 0) return dart.ring === 'single';
  if (segment === OUTER_BULL.points) return dart.ring !== 'treble';
  return NUMBERED_SEGMENTS.includes(segment);
}

export function isFinishingDart(dart: Dart, outRule: OutRule): boolean {
  if (outRule === 'double') return dart.ring === 'double';
  return outRule === 'straight' || dart.ring !== 'single';
}

const RING_PREFIXES: Record<Ring, string> = { single: '', double: 'D', treble: 'T' };

/** The notation of a darts scoreboard in every language: "T20", "D16", "7", "25", "Bull", or "0" for a miss. */
export function formatDart(dart: Dart): string {
  return dart.points === BULL.points ? 'Bull' : `${RING_PREFIXES[dart.ring]}${getSegment(dart)}`;
}

/** "T20", "D16", "7", "25", "Bull" or "Miss". */
export function getDartLabel(dart: Dart): Label {
  if (dart.points === MISS.points) return { key: 'darts.dart.miss' };
  if (dart.points === BULL.points) return { key: 'darts.dart.bull' };
  return { key: 'darts.dart.segment', params: { notation: formatDart(dart) } };
}
