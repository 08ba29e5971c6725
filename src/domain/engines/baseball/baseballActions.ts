import * as z from 'zod';
import type { MatchAction } from '../../core/events';
import { setScoreActionSchema } from '../scoreFormRows';
import type { BaseballRules } from './baseballRules';
import { getBattingSideIndex, type BaseballState } from './baseballState';
import { getRunsToEndHalf } from './halfInnings';
import { getPlayDefinition, PLAY_NAMES, type Play } from './plays';

export const MAX_PLAY_RUNS = 4;

export type Pitch = 'ball' | 'strike' | 'foul_ball';

/** A play is a `score` when it brings in runs (`value`), and a `play` otherwise. `period_end` ends a half-inning. */
export const baseballActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('score'),
    value: z.int().min(0).max(MAX_PLAY_RUNS),
    detail: z.object({ play: z.enum(PLAY_NAMES) }).optional(),
  }),
  z.object({
    type: z.literal('play'),
    value: z.literal(0),
    detail: z.object({ play: z.enum(PLAY_NAMES) }),
  }),
  z.object({ type: z.literal(['ball', 'strike', 'foul_ball', 'period_end']) }),
  z.object({
    type: z.literal('base'),
    detail: z.object({ baseIndex: z.int().min(0).max(2), isOccupied: z.boolean() }),
  }),
  setScoreActionSchema,
]);

/** The runs that `play` usually brings in. None scores on the last out, and only a home run scores past a walk-off. */
function getUsualRunCount(state: BaseballState, play: Play, rules: BaseballRules): number {
  const { outCount, moveRunners } = getPlayDefinition(play);
  if (state.outCount + outCount >= rules.outsPerHalfInning) return 0;
  const { runCount } = moveRunners(state.bases);
  return play === 'homeRun' ? runCount : Math.max(0, Math.min(runCount, getRunsToEndHalf(state, rules)));
}

export function createPlayAction(
  state: BaseballState,
  play: Play,
  rules: BaseballRules,
  runCount = getUsualRunCount(state, play, rules),
): MatchAction {
  const sideIndex = getBattingSideIndex(state.halfIndex);
  return { type: runCount > 0 ? 'score' : 'play', sideIndex, value: runCount, detail: { play } };
}

/** The walk or strikeout that `pitch` completes, or null. A foul ball is never the last strike. */
export function findPitchPlay(state: BaseballState, pitch: Pitch, rules: BaseballRules): Play | null {
  if (pitch === 'ball' && state.ballCount + 1 >= rules.ballsPerWalk) return 'walk';
  return pitch === 'strike' && state.strikeCount + 1 >= rules.strikesPerOut ? 'strikeout' : null;
}

export function createPitchAction(state: BaseballState, pitch: Pitch, rules: BaseballRules): MatchAction {
  const play = findPitchPlay(state, pitch, rules);
  return play
    ? createPlayAction(state, play, rules)
    : { type: pitch, sideIndex: getBattingSideIndex(state.halfIndex) };
}

/** Puts a runner on the base at `baseIndex` (0 is first base), or takes the runner off it. */
export function createBaseAction(state: BaseballState, baseIndex: number): MatchAction {
  const sideIndex = getBattingSideIndex(state.halfIndex);
  return { type: 'base', sideIndex, detail: { baseIndex, isOccupied: !state.bases[baseIndex] } };
}

/** `action` is a `score` or `play` that satisfies `baseballActionSchema`. A `score` without a play is a run. */
export function readPlay(action: MatchAction): Play {
  return (action.detail?.play ?? 'run') as Play;
}
