import { getItem, replaceItem } from '../../core/arrays';
import type { MatchAction } from '../../core/events';
import { getOpponentIndex } from '../../core/sides';
import type { ScorePair } from '../sets/scorePairs';
import { hasFixedReceiver, hasTwoServers, type RallyRules } from './rules';
import { COURTS, createFirstServe, getCourtForScore, type Court, type Serve } from './serve';
import type { RallyState } from './state';

/** The parts of the serve that a `serve_change` event sets. An absent part keeps its value. */
export interface ServeChange {
  serverPlayerIndex?: number;
  receiverPlayerIndex?: number;
  court?: Court;
  serverNumber?: number;
}

export function createServeAction(sideIndex: number, change: ServeChange = {}): MatchAction {
  return { type: 'serve_change', sideIndex, detail: { ...change } };
}

/** True where the score does not determine the service court, so that the operator can set it. */
export function canChooseCourt(rules: RallyRules): boolean {
  return rules.serviceCourt === 'alternating' || hasTwoServers(rules);
}

function readPlayerIndex(value: unknown, rules: RallyRules): number | undefined {
  const isPlayerIndex =
    typeof value === 'number' && Number.isInteger(value) && value >= 0 && value < rules.playerCount;
  return isPlayerIndex ? value : undefined;
}

/** The parts of `action.detail` that apply under `rules`. */
export function readServeChange({ detail = {} }: MatchAction, rules: RallyRules): ServeChange {
  return {
    serverPlayerIndex: readPlayerIndex(detail.serverPlayerIndex, rules),
    receiverPlayerIndex: hasFixedReceiver(rules)
      ? readPlayerIndex(detail.receiverPlayerIndex, rules)
      : undefined,
    court: canChooseCourt(rules) ? COURTS.find((court) => court === detail.court) : undefined,
    serverNumber: hasTwoServers(rules) ? [1, 2].find((number) => number === detail.serverNumber) : undefined,
  };
}

/** The court in which a new turn of `sideIndex` starts at `points`. */
export function getOpeningCourt(points: ScorePair, sideIndex: number, rules: RallyRules): Court {
  const followsScore = rules.serviceCourt === 'scoreParity' && !hasTwoServers(rules);
  return followsScore ? getCourtForScore(getItem(points, sideIndex)) : 'right';
}

function moveServe(state: RallyState, sideIndex: number, rules: RallyRules): Serve {
  if (sideIndex === state.serve.sideIndex) return state.serve;
  if (!state.hasSetStarted) return createFirstServe(sideIndex, rules);
  return {
    ...state.serve,
    sideIndex,
    court: getOpeningCourt(state.points, sideIndex, rules),
    serverNumber: 1,
  };
}

function getFirstServe(state: RallyState, serve: Serve, rules: RallyRules): Serve {
  if (!state.hasSetStarted) return serve;
  // With serve turns the server follows from the set's first server, so a correction of one corrects both.
  const isFirstServerWrong = rules.servesPerTurn > 0 && serve.sideIndex !== state.serve.sideIndex;
  return isFirstServerWrong
    ? { ...state.firstServe, sideIndex: getOpponentIndex(state.firstServe.sideIndex) }
    : state.firstServe;
}

export function applyServeChange(
  state: RallyState,
  sideIndex: number,
  change: ServeChange,
  rules: RallyRules,
): RallyState {
  const movedServe = moveServe(state, sideIndex, rules);
  let { playerIndexes } = movedServe;
  if (change.serverPlayerIndex !== undefined) {
    playerIndexes = replaceItem(playerIndexes, sideIndex, change.serverPlayerIndex);
  }
  if (change.receiverPlayerIndex !== undefined) {
    playerIndexes = replaceItem(playerIndexes, getOpponentIndex(sideIndex), change.receiverPlayerIndex);
  }
  const serve = {
    sideIndex,
    playerIndexes,
    court: change.court ?? movedServe.court,
    serverNumber: change.serverNumber ?? movedServe.serverNumber,
  };
  return { ...state, serve, firstServe: getFirstServe(state, serve, rules) };
}
