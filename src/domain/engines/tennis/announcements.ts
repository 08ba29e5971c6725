import { getItem } from '../../core/arrays';
import type { Label } from '../../core/label';
import { SIDE_INDEXES } from '../../core/sides';
import { getPlayerLabel } from '../sets/playerLabel';
import type { TennisRules } from './rules';
import { getServe } from './serve';
import { getDeuceNumber, getStake, isDecidingPoint, isMatchDecided, type TennisState } from './state';

export function getStakeLabel(state: TennisState, sideIndex: number, rules: TennisRules): Label | null {
  const stake = getStake(state, sideIndex, rules);
  return stake && { key: `tennis.stake.${stake}` };
}

/** The deuce is numbered where a later one decides the game. */
function getDeuceLabel(state: TennisState, rules: TennisRules): Label | null {
  const number = getDeuceNumber(state, rules);
  if (number === 0) return null;
  if (isDecidingPoint(state, rules)) return { key: `tennis.decidingPoint.${rules.deuceRule}` };
  return rules.deuceRule === 'advantage'
    ? { key: 'tennis.deuce' }
    : { key: 'tennis.numberedDeuce', params: { number } };
}

/** The board's banner. A change of ends comes first, because play waits for it. */
export function getAnnouncement(state: TennisState, rules: TennisRules): Label | null {
  if (state.cue) return { key: `tennis.cue.${state.cue}` };
  const stakes = SIDE_INDEXES.map((sideIndex) => getStake(state, sideIndex, rules));
  if (stakes.includes('matchPoint')) return { key: 'tennis.stake.matchPoint' };
  if (stakes.includes('setPoint')) return { key: 'tennis.stake.setPoint' };
  return (
    getDeuceLabel(state, rules) ?? (stakes.includes('breakPoint') ? { key: 'tennis.stake.breakPoint' } : null)
  );
}

/** The doubles server, then the court, which a second serve replaces. Empty once the match is decided. */
export function getServeLabels(
  state: TennisState,
  rules: TennisRules,
  sideNames: readonly string[],
): Label[] {
  if (isMatchDecided(state, rules)) return [];
  const { sideIndex, playerIndex, court } = getServe(state, rules);
  const courtLabel = { key: state.isSecondServe ? 'tennis.serve.second' : `tennis.court.${court}` };
  if (!rules.isDoubles) return [courtLabel];
  const server = getPlayerLabel('tennis', getItem(sideNames, sideIndex), playerIndex);
  return [{ key: 'tennis.serve.server', params: { server } }, courtLabel];
}
