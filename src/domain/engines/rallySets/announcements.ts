import { getItem } from '../../core/arrays';
import type { Label } from '../../core/label';
import { getOpponentIndex, SIDE_INDEXES } from '../../core/sides';
import { getPlayerLabel } from '../sets/playerLabel';
import { hasFixedReceiver, hasTwoServers, type RallyRules } from './rules';
import { getStake, isMatchDecided, type RallyState } from './state';

export function getStakeLabel(state: RallyState, sideIndex: number, rules: RallyRules): Label | null {
  const stake = getStake(state, sideIndex, rules);
  if (stake === null) return null;
  return { key: stake === 'matchPoint' ? 'rallySets.matchPoint' : `rallySets.${rules.setName}.setPoint` };
}

/** A set or match point names its side, unless both sides have the same one. */
function getStakeAnnouncement(state: RallyState, rules: RallyRules): Label | null {
  const stakes = SIDE_INDEXES.map((sideIndex) => getStake(state, sideIndex, rules));
  const sideIndex = stakes.indexOf(stakes.includes('matchPoint') ? 'matchPoint' : 'setPoint');
  const stake = sideIndex === -1 ? null : getStakeLabel(state, sideIndex, rules);
  if (stake === null || stakes[0] === stakes[1]) return stake;
  return { key: 'rallySets.stakeForSide', params: { stake }, sideIndex };
}

/** The board's banner. A change of ends comes first, because play waits for it. */
export function getAnnouncement(state: RallyState, rules: RallyRules): Label | null {
  if (state.cue === 'changeEnds') return { key: 'rallySets.cue.changeEnds' };
  return getStakeAnnouncement(state, rules) ?? (state.cue && { key: `rallySets.cue.${state.cue}` });
}

function getServerLabel(
  { serve }: RallyState,
  rules: RallyRules,
  sideNames: readonly string[],
): Label | null {
  if (rules.playerCount === 1) return null;
  if (rules.playerCount > 2) {
    return {
      key: 'rallySets.serve.rotation',
      params: { number: getItem(serve.playerIndexes, serve.sideIndex) + 1 },
    };
  }
  const getPartnerLabel = (sideIndex: number): Label =>
    getPlayerLabel('rallySets', getItem(sideNames, sideIndex), getItem(serve.playerIndexes, sideIndex));
  const server = getPartnerLabel(serve.sideIndex);
  if (!hasFixedReceiver(rules) || hasTwoServers(rules))
    return { key: 'rallySets.serve.server', params: { server } };
  return {
    key: 'rallySets.serve.pairing',
    params: { server, receiver: getPartnerLabel(getOpponentIndex(serve.sideIndex)) },
  };
}

/** The side-out doubles call: the server's score, the receiver's score and the server number. */
export function getScoreCall({ points, serve }: RallyState, rules: RallyRules): Label | null {
  if (!hasTwoServers(rules)) return null;
  const scores = [
    getItem(points, serve.sideIndex),
    getItem(points, getOpponentIndex(serve.sideIndex)),
    serve.serverNumber,
  ];
  return { key: 'rallySets.serve.call', params: { call: { scores } } };
}

/** Who serves and from which court, as far as the rules define them. Empty once the match is decided. */
export function getServeLabels(state: RallyState, rules: RallyRules, sideNames: readonly string[]): Label[] {
  if (isMatchDecided(state.setWinCounts, rules)) return [];
  const court = rules.serviceCourt === 'none' ? null : { key: `rallySets.court.${state.serve.court}` };
  return [getServerLabel(state, rules, sideNames), court].filter((label) => label !== null);
}
