import {
  createPitchAction,
  createPlayAction,
  findPitchPlay,
  type Pitch,
} from '../../../src/domain/engines/baseball/baseballActions';
import type { BaseballRules } from '../../../src/domain/engines/baseball/baseballRules';
import type { BaseballState } from '../../../src/domain/engines/baseball/baseballState';
import { getPlayDefinition, type Play } from '../../../src/domain/engines/baseball/plays';
import { MatchDriver } from '../../support/MatchDriver';
import type { RecordPlayer } from '../recordedMatch';

type Driver = MatchDriver<BaseballState>;

const PITCHES: Record<string, Pitch> = { B: 'ball', S: 'strike', F: 'foul_ball' };
const PLAYS_BY_OUT_COUNT: Play[] = ['single', 'out', 'doublePlay', 'triplePlay'];

function countLetter(text: string, letter: string) {
  return text.split(letter).length - 1;
}

function getRules(driver: Driver) {
  return driver.session.rules as BaseballRules;
}

function recordPlay(driver: Driver, play: Play, runCount: number) {
  driver.recordActions(createPlayAction(driver.state, play, getRules(driver), runCount));
}

/** The play that ends a plate appearance. The records do not tell one kind of hit from another. */
function getBatterPlay(driver: Driver, lastPitch: string, result: string): Play {
  if (lastPitch === 'X') return PLAYS_BY_OUT_COUNT[countLetter(result, 'O')];
  if (lastPitch === 'H') return 'hitByPitch';
  const play = findPitchPlay(driver.state, PITCHES[lastPitch], getRules(driver));
  if (!play)
    throw new Error(`pitch "${lastPitch}" does not end the plate appearance with result "${result}"`);
  return play === 'strikeout' && !result.includes('K') ? 'droppedThirdStrike' : play;
}

/** Records one `pitches:result`. Returns the count before the last pitch when the plate appearance ends. */
function recordToken(driver: Driver, token: string): string | null {
  const [pitches, result] = token.split(':');
  const endsPlateAppearance = result.includes('N');
  for (const letter of endsPlateAppearance ? pitches.slice(0, -1) : pitches) {
    driver.recordActions(createPitchAction(driver.state, PITCHES[letter], getRules(driver)));
  }
  const count = `${driver.state.ballCount}${driver.state.strikeCount}`;
  const runCount = countLetter(result, 'R');
  let runnerOutCount = countLetter(result, 'O') + countLetter(result, 'K');
  if (endsPlateAppearance) {
    const play = getBatterPlay(driver, pitches.slice(-1), result);
    recordPlay(driver, play, runCount);
    runnerOutCount -= getPlayDefinition(play).outCount;
  } else if (runCount > 0) {
    recordPlay(driver, 'run', runCount);
  }
  for (; runnerOutCount > 0; runnerOutCount--) recordPlay(driver, 'runnerOut', 0);
  return endsPlateAppearance ? count : null;
}

export const playBaseballRecord: RecordPlayer = ({ rules, actions }) => {
  const { innings, outsPerHalfInning, ballsPerWalk, strikesPerOut, extraInnings } = rules;
  const driver: Driver = new MatchDriver('baseball', {
    rules: {
      inningCount: innings,
      outsPerHalfInning,
      ballsPerWalk,
      strikesPerOut,
      hasExtraInnings: extraInnings,
    },
  });
  const playsPerHalfInning: number[] = [];
  const counts = (actions as string).split(' ').flatMap((token) => {
    const { halfIndex } = driver.state;
    playsPerHalfInning[halfIndex] = (playsPerHalfInning[halfIndex] ?? 0) + 1;
    return recordToken(driver, token) ?? [];
  });
  const { winnerSideIndex, scores, periods } = driver.outcome;
  return {
    winner: winnerSideIndex,
    runs: scores,
    lineScore: [0, 1].map((sideIndex) => periods.map((period) => period.scores[sideIndex])),
    totalOuts: driver.state.halfIndex * outsPerHalfInning + driver.state.outCount,
    playsPerHalfInning,
    counts: counts.join(' '),
  };
};
