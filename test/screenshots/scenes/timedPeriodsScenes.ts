import { MINUTE_MS, SECOND_MS } from '../../../src/domain/core/durations';
import { createDriveAction } from '../../../src/domain/engines/timedPeriods/drive';
import type { MatchSide } from '../../../src/domain/match/match';
import { createSides } from '../../support/MatchDriver';
import { getPreset, TimedMatchDriver } from '../../support/TimedMatchDriver';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

function setScore(driver: TimedMatchDriver, periodScores: number[][], counts: object = {}) {
  const periods = Object.fromEntries(periodScores.map((scores, index) => [`period${index}`, scores]));
  return driver.recordActions({ type: 'set_score', detail: { ...periods, ...counts } });
}

function playBasketball(sides: MatchSide[]) {
  return setScore(
    new TimedMatchDriver('basketball', {}, sides),
    [
      [24, 22],
      [26, 25],
      [6, 7],
    ],
    { fouls: [2, 4], timeouts: [1, 2] },
  )
    .recordActions({ type: 'possession', sideIndex: 0 })
    .runClock(128 * SECOND_MS)
    .addScore(0, 2)
    .advanceTime(10 * SECOND_MS);
}

function playFootball(sides: MatchSide[]) {
  return setScore(new TimedMatchDriver('football', {}, sides), [
    [1, 0],
    [1, 1],
  ])
    .addPenalty(0, 'yellowCard')
    .addPenalty(1, 'yellowCard')
    .addPenalty(1, 'yellowCard')
    .addPenalty(1, 'redCard')
    .runClock(46.5 * MINUTE_MS)
    .recordActions({ type: 'added_time', value: 4 });
}

function playShootOut(sides: MatchSide[]) {
  const driver = setScore(new TimedMatchDriver('fieldHockey', getPreset('fieldHockey', 'knockout'), sides), [
    [2, 2],
  ]).skipPeriods(4);
  return driver.recordActions(
    ...[1, 1, 0, 1, 1, 0, 1].map((value, index) => ({ type: 'shoot_out', sideIndex: index % 2, value })),
  );
}

function playIceHockey(sides: MatchSide[]) {
  return setScore(new TimedMatchDriver('iceHockey', {}, sides), [
    [1, 2],
    [2, 0],
  ])
    .runClock(6 * MINUTE_MS)
    .addPenalty(1, 'major', 27)
    .runClock(40 * SECOND_MS)
    .addPenalty(1, 'minor', 4)
    .addPenalty(0, 'minor', 88)
    .runClock(25 * SECOND_MS);
}

function playAmericanFootball(sides: MatchSide[]) {
  return setScore(
    new TimedMatchDriver('americanFootball', {}, sides),
    [
      [7, 3],
      [10, 7],
      [0, 4],
    ],
    { timeouts: [1, 0] },
  )
    .recordActions(createDriveAction(0, { down: 1, distanceYards: 10, ballYards: 62 }))
    .runClock(4 * MINUTE_MS)
    .recordActions({ type: 'play', value: 3 })
    .advanceTime(8 * SECOND_MS);
}

/** Every option that adds a button or a counter. */
function playWithEveryRule(sides: MatchSide[]) {
  const rules = {
    ...getPreset('general', 'floorball'),
    allowsAddedTime: true,
    shotClockMs: 30 * SECOND_MS,
    shortShotClockMs: 20 * SECOND_MS,
    countsFouls: true,
    possessionMarker: 'arrow' as const,
    scoreTypes: [1, 2, 3, 4, 5].map((value) => ({ kind: 'point' as const, value })),
  };
  return new TimedMatchDriver('general', rules, sides).addPenalty(0, 'minor').addScore(0, 4);
}

export const scenes: Scene[] = [
  ...createMatchScenes('basketball', playBasketball),
  createControlScene('basketball-timeout', (sides) =>
    playBasketball(sides)
      .recordActions({ type: 'timeout', sideIndex: 1 })
      .advanceTime(12 * SECOND_MS),
  ),
  createControlScene('basketball-half-time', (sides) =>
    setScore(new TimedMatchDriver('basketball', {}, sides), [
      [24, 22],
      [26, 25],
    ]).runClock(12 * MINUTE_MS),
  ),
  ...createMatchScenes('basketball-decided-long-names', (_, language) =>
    setScore(new TimedMatchDriver('basketball', {}, createSides(2, LONG_NAMES[language])), [
      [30, 28],
      [31, 25],
      [22, 30],
      [29, 21],
    ]).runClock(10 * MINUTE_MS),
  ),
  ...createMatchScenes('basketball3x3', (sides) =>
    setScore(new TimedMatchDriver('basketball3x3', {}, sides), [[16, 18]], { fouls: [9, 6] })
      .runClock(9.3 * MINUTE_MS)
      .addScore(0),
  ),
  ...createMatchScenes('football', playFootball),
  createControlScene('football-added-time', playFootball, 'added-time-button'),
  ...createMatchScenes('futsal', (sides) =>
    setScore(new TimedMatchDriver('futsal', {}, sides), [[3, 2]], { fouls: [5, 5] })
      .runClock(12 * MINUTE_MS)
      .addPenalty(1, 'yellowCard')
      .addPenalty(1, 'redCard')
      .runClock(20 * SECOND_MS),
  ),
  ...createMatchScenes('handball', (sides) =>
    setScore(new TimedMatchDriver('handball', {}, sides), [
      [14, 12],
      [9, 10],
    ])
      .runClock(17 * MINUTE_MS)
      .addPenalty(0, 'yellowCard')
      .addPenalty(1, 'suspension', 7)
      .runClock(35 * SECOND_MS),
  ),
  createBoardScene('handball-crowded-board', (sides) =>
    new TimedMatchDriver('handball', {}, sides)
      .addPenalty(0, 'yellowCard')
      .addPenalty(0, 'suspension', 11)
      .addPenalty(0, 'suspension', 23)
      .runClock(20 * SECOND_MS)
      .addPenalty(1, 'yellowCard')
      .addPenalty(1, 'suspension', 4)
      .addPenalty(1, 'suspension', 7)
      .addPenalty(1, 'redCard', 9),
  ),
  ...createMatchScenes('waterPolo', (sides) =>
    setScore(new TimedMatchDriver('waterPolo', {}, sides), [
      [3, 2],
      [4, 3],
    ])
      .runClock(3 * MINUTE_MS)
      .addScore(0)
      .addPenalty(0, 'exclusion', 5)
      .runClock(6 * SECOND_MS),
  ),
  ...createMatchScenes('netball', (sides) =>
    setScore(new TimedMatchDriver('netball', {}, sides), [
      [12, 14],
      [9, 6],
    ])
      .recordActions({ type: 'possession', sideIndex: 1 })
      .runClock(7 * MINUTE_MS),
  ),
  ...createMatchScenes('iceHockey', playIceHockey),
  createControlScene('iceHockey-penalties', playIceHockey, 'penalty-menu-button-0'),
  createControlScene('iceHockey-suspensions', playIceHockey, 'suspensions-button'),
  ...createMatchScenes('fieldHockey', (sides) =>
    new TimedMatchDriver('fieldHockey', {}, sides)
      .addScore(0)
      .runClock(5 * MINUTE_MS)
      .addPenalty(1, 'greenCard')
      .runClock(30 * SECOND_MS)
      .recordActions({ type: 'penalty_corner', sideIndex: 0 }),
  ),
  ...createMatchScenes('fieldHockey-shoot-out', playShootOut),
  createBoardScene('fieldHockey-shoot-out-decided', (sides) =>
    playShootOut(sides).recordActions(
      { type: 'shoot_out', sideIndex: 1, value: 0 },
      { type: 'shoot_out', sideIndex: 0, value: 1 },
    ),
  ),
  ...createMatchScenes('rugby', (sides) =>
    setScore(new TimedMatchDriver('rugby', {}, sides), [
      [10, 13],
      [7, 3],
    ])
      .runClock(21 * MINUTE_MS)
      .addPenalty(1, 'yellowCard')
      .advanceTime(MINUTE_MS)
      .addScore(0, 5),
  ),
  ...createMatchScenes('americanFootball', playAmericanFootball),
  createControlScene('americanFootball-conversion', (sides) => playAmericanFootball(sides).addScore(0, 6)),
  createControlScene('americanFootball-play', playAmericanFootball, 'play-button'),
  createControlScene('americanFootball-down', playAmericanFootball, 'set-down-button'),
  ...createMatchScenes('general', (sides) => setScore(new TimedMatchDriver('general', {}, sides), [[7, 4]])),
  createControlScene('general-every-rule', playWithEveryRule),
];
