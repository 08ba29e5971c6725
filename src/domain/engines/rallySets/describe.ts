import { getItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getLeaderIndex } from '../../core/sides';
import type { EventDescription, Transition } from '../engine';
import { RALLY_DECISIONS } from './actions';
import { readServeChange } from './changeServe';
import { getMaxSetCount, hasTwoServers, type RallyRules } from './rules';
import {
  canScore,
  getDisplayedPoints,
  getRemainingTimeoutCount,
  isMatchDecided,
  type RallyState,
} from './state';

function getRallyCaption(
  { before, after }: Transition<RallyState>,
  sideIndex: number,
  rules: RallyRules,
): Label | undefined {
  const completedSet = after.completedSets[before.completedSets.length];
  if (!completedSet) return after.cue === 'changeEnds' ? { key: 'rallySets.cue.changeEnds' } : undefined;
  const winsMatch =
    isMatchDecided(after.setWinCounts, rules) && getLeaderIndex(after.setWinCounts) === sideIndex;
  const key = winsMatch ? 'rallySets.event.matchWon' : `rallySets.${rules.setName}.won`;
  return { key, sideIndex, params: { score: { scores: completedSet } } };
}

function describeRally(
  event: MatchEvent,
  rules: RallyRules,
  transition?: Transition<RallyState>,
): EventDescription {
  const { sideIndex = 0 } = event;
  const isPoint = transition ? canScore(transition.before, sideIndex, rules) : event.value !== 0;
  const decision = RALLY_DECISIONS.find((name) => name === event.detail?.decision);
  const title = { key: `rallySets.event.${decision ?? (isPoint ? 'point' : 'rally')}`, sideIndex };
  if (!transition) return { category: 'score', title };
  if (isPoint) return { category: 'score', title, caption: getRallyCaption(transition, sideIndex, rules) };
  const isSideOut = transition.after.serve.sideIndex === sideIndex;
  return {
    category: 'score',
    title,
    caption: { key: `rallySets.call.${isSideOut ? 'sideOut' : 'secondServer'}` },
  };
}

function describeServeChange(
  event: MatchEvent,
  rules: RallyRules,
  transition?: Transition<RallyState>,
): EventDescription {
  const title = { key: 'rallySets.event.serveChange', sideIndex: event.sideIndex };
  const { court } = readServeChange(event, rules);
  if (court) return { category: 'other', title, caption: { key: `rallySets.court.${court}` } };
  if (!transition || rules.playerCount === 1) return { category: 'other', title };
  const { playerIndexes, sideIndex } = transition.after.serve;
  const params = { number: getItem(playerIndexes, sideIndex) + 1 };
  return { category: 'other', title, caption: { key: 'rallySets.serve.player', params } };
}

export function getEventLabel(
  event: MatchEvent,
  rules: RallyRules,
  transition?: Transition<RallyState>,
): EventDescription {
  switch (event.type) {
    case 'score':
      return describeRally(event, rules, transition);
    case 'serve_change':
      return describeServeChange(event, rules, transition);
    case 'timeout': {
      const count = transition && getRemainingTimeoutCount(transition.after, event.sideIndex ?? 0, rules);
      return {
        category: 'timeout',
        title: { key: 'rallySets.event.timeout', sideIndex: event.sideIndex },
        caption:
          count === undefined
            ? undefined
            : { key: 'rallySets.event.timeoutsLeft', params: { remaining: count } },
      };
    }
    case 'set_score': {
      const params = transition && {
        sets: { scores: transition.after.setWinCounts },
        points: { scores: getDisplayedPoints(transition.after, rules) },
      };
      return {
        category: 'other',
        title: { key: 'rallySets.event.set_score' },
        caption: params && { key: `rallySets.${rules.setName}.standing`, params },
      };
    }
    case 'let':
    case 'deciding_point':
    case 'warm_up':
    case 'break_end':
      return { category: 'other', title: { key: `rallySets.event.${event.type}` } };
    default:
      return { category: 'other', title: { key: 'rallySets.event.unknown' } };
  }
}

function getFormatSummary(rules: RallyRules): Label {
  const count = getMaxSetCount(rules);
  return rules.fixedSetCount > 0 || count === 1
    ? { key: `rallySets.${rules.setName}.fixedCount`, params: { count } }
    : { key: 'rallySets.summary.bestOf', params: { setCount: count } };
}

function getTargetSummary(rules: RallyRules): Label {
  const params = { points: rules.pointsToWinSet, finalPoints: rules.pointsToWinFinalSet };
  const hasOwnFinalTarget = getMaxSetCount(rules) > 1 && ![0, params.points].includes(params.finalPoints);
  return { key: hasOwnFinalTarget ? 'rallySets.summary.targets' : 'rallySets.summary.target', params };
}

export function getRulesSummary(rules: RallyRules): Label[] {
  const summary = [getFormatSummary(rules), getTargetSummary(rules)];
  if (rules.scoring === 'sideOut') {
    return [...summary, { key: `rallySets.summary.${hasTwoServers(rules) ? 'sideOutDoubles' : 'sideOut'}` }];
  }
  if (!rules.winByTwo) return summary;
  const key = rules.pointCap > 0 ? 'rallySets.summary.cap' : 'rallySets.summary.winByTwo';
  return [...summary, { key, params: { cap: rules.pointCap } }];
}
