import { getItem, replaceItem, sumItems } from '../../core/arrays';
import { getOpponentIndex } from '../../core/sides';
import { ZERO_PAIR, type ScorePair } from '../sets/scorePairs';
import { hasFixedReceiver, hasTwoServers, type RallyRules } from './rules';

export const COURTS = ['right', 'left'] as const;
export type Court = (typeof COURTS)[number];

export interface Serve {
  sideIndex: number;
  /** For the serving side, the server. For the other, the receiver where the rules fix one, or else its last server. */
  playerIndexes: readonly number[];
  court: Court;
  /** 2 once the first server of a side-out doubles turn has lost a rally, and in the first turn of a set. */
  serverNumber: number;
}

function getOtherCourt(court: Court): Court {
  return court === 'right' ? 'left' : 'right';
}

export function getCourtForScore(score: number): Court {
  return score % 2 === 0 ? 'right' : 'left';
}

/** Moves `sideIndex` on to the next player of its order. */
export function advancePlayer(serve: Serve, sideIndex: number, rules: RallyRules): Serve {
  const playerIndex = (getItem(serve.playerIndexes, sideIndex) + 1) % rules.playerCount;
  const playerIndexes = replaceItem(serve.playerIndexes, sideIndex, playerIndex);
  return { sideIndex: serve.sideIndex, playerIndexes, court: serve.court, serverNumber: serve.serverNumber };
}

/** The first serve of a set. A receiving pair without a fixed receiver will open with its first player. */
export function createFirstServe(sideIndex: number, rules: RallyRules): Serve {
  const serve: Serve = {
    sideIndex,
    playerIndexes: ZERO_PAIR,
    court: 'right',
    serverNumber: hasTwoServers(rules) ? 2 : 1,
  };
  const isAlternatingPair = rules.playerCount === 2 && !hasFixedReceiver(rules);
  return isAlternatingPair ? advancePlayer(serve, getOpponentIndex(sideIndex), rules) : serve;
}

/** Serves from `court` while all players stay in their courts, so both diagonal players change with it. */
function selectCourt(serve: Serve, court: Court, rules: RallyRules): Serve {
  if (serve.court === court) return serve;
  return { ...advancePlayer(advancePlayer(serve, 0, rules), 1, rules), court };
}

/** The server won the rally, and serves again from the other court. */
function holdServe(serve: Serve, rules: RallyRules): Serve {
  const heldServe = { ...serve, court: getOtherCourt(serve.court) };
  return hasFixedReceiver(rules)
    ? advancePlayer(heldServe, getOpponentIndex(serve.sideIndex), rules)
    : heldServe;
}

function loseServe(serve: Serve, points: ScorePair, rules: RallyRules): Serve {
  const sideIndex = getOpponentIndex(serve.sideIndex);
  if (hasTwoServers(rules)) {
    return serve.serverNumber === 1
      ? { ...selectCourt(serve, getOtherCourt(serve.court), rules), serverNumber: 2 }
      : { ...selectCourt(serve, 'right', rules), sideIndex, serverNumber: 1 };
  }
  if (rules.serviceCourt === 'scoreParity') {
    return { ...selectCourt(serve, getCourtForScore(getItem(points, sideIndex)), rules), sideIndex };
  }
  const { playerIndexes, serverNumber } = advancePlayer(serve, sideIndex, rules);
  return { sideIndex, playerIndexes, court: 'right', serverNumber };
}

/** The number of completed serve turns at `points`. From `target - 1` all, a turn is one serve. */
export function countServeTurns(points: ScorePair, target: number, rules: RallyRules): number {
  const pointCount = sumItems(points);
  const deucePointCount = 2 * (target - 1);
  if (pointCount < deucePointCount) return Math.floor(pointCount / rules.servesPerTurn);
  return Math.ceil(deucePointCount / rules.servesPerTurn) + pointCount - deucePointCount;
}

/** The receiver becomes the server, and the partner of the previous server receives. */
function passServeTurn(serve: Serve, rules: RallyRules): Serve {
  return {
    ...advancePlayer(serve, serve.sideIndex, rules),
    sideIndex: getOpponentIndex(serve.sideIndex),
    court: 'right',
  };
}

interface Rally {
  winnerIndex: number;
  pointsBefore: ScorePair;
  pointsAfter: ScorePair;
  /** The points that win the current set. */
  target: number;
}

/** The serve after `rally`, within one set. */
export function getNextServe(serve: Serve, rally: Rally, rules: RallyRules): Serve {
  const { winnerIndex, pointsBefore, pointsAfter, target } = rally;
  if (rules.servesPerTurn === 0) {
    return winnerIndex === serve.sideIndex ? holdServe(serve, rules) : loseServe(serve, pointsAfter, rules);
  }
  const isTurnOver =
    countServeTurns(pointsAfter, target, rules) > countServeTurns(pointsBefore, target, rules);
  return isTurnOver ? passServeTurn(serve, rules) : serve;
}

/** The first serve of the set after the one that `firstServe` opened and `setWinnerIndex` won. */
export function getNextSetServe(firstServe: Serve, setWinnerIndex: number, rules: RallyRules): Serve {
  const sideIndex = {
    alternate: getOpponentIndex(firstServe.sideIndex),
    setWinner: setWinnerIndex,
    setLoser: getOpponentIndex(setWinnerIndex),
  }[rules.nextSetServer];
  // With serve turns, the first receiver is the player who served to the new server in the previous set.
  return rules.servesPerTurn > 0 ? { ...firstServe, sideIndex } : createFirstServe(sideIndex, rules);
}
