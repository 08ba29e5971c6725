/** Whether first, second and third base are occupied. */
export type Bases = readonly [boolean, boolean, boolean];

export const EMPTY_BASES: Bases = [false, false, false];

interface RunnerMovement {
  bases: Bases;
  runCount: number;
}

interface PlayDefinition {
  /** False for a play between pitches, after which the count stands. */
  endsPlateAppearance: boolean;
  outCount: number;
  isHit?: boolean;
  isError?: boolean;
  /** The usual movement of the runners. The operator records any further advance. */
  moveRunners(bases: Bases): RunnerMovement;
}

/** Moves every runner `baseCount` bases, and the batter too when `includesBatter` is true. */
function advanceRunners(bases: Bases, baseCount: number, includesBatter: boolean): RunnerMovement {
  // Position 0 is the batter, 1 to 3 are the bases, and a higher one has scored.
  const positions = [includesBatter, ...bases].flatMap((isOccupied, position) =>
    isOccupied ? [position + baseCount] : [],
  );
  return {
    bases: [positions.includes(1), positions.includes(2), positions.includes(3)],
    runCount: positions.filter((position) => position > 3).length,
  };
}

/** Puts the batter on first base, and moves only the runners who are forced. */
function forceRunners([first, second, third]: Bases): RunnerMovement {
  return {
    bases: [true, first || second, (first && second) || third],
    runCount: first && second && third ? 1 : 0,
  };
}

function holdRunners(bases: Bases): RunnerMovement {
  return { bases, runCount: 0 };
}

function removeLeadRunner([first, second, third]: Bases): Bases {
  return [first && (second || third), second && third, false];
}

function removeTrailingRunner([first, second, third]: Bases): Bases {
  return [false, first && second, (first || second) && third];
}

function scoreLeadRunner(bases: Bases): RunnerMovement {
  return { bases: removeLeadRunner(bases), runCount: 1 };
}

function defineHit(baseCount: number): PlayDefinition {
  return defineBatterPlay(0, (bases) => advanceRunners(bases, baseCount, true), { isHit: true });
}

function defineBatterPlay(
  outCount: number,
  moveRunners: PlayDefinition['moveRunners'],
  statistics?: Pick<PlayDefinition, 'isHit' | 'isError'>,
): PlayDefinition {
  return { endsPlateAppearance: true, outCount, moveRunners, ...statistics };
}

export const PLAYS = {
  out: defineBatterPlay(1, holdRunners),
  strikeout: defineBatterPlay(1, holdRunners),
  single: defineHit(1),
  double: defineHit(2),
  triple: defineHit(3),
  homeRun: defineHit(4),
  walk: defineBatterPlay(0, forceRunners),
  hitByPitch: defineBatterPlay(0, forceRunners),
  droppedThirdStrike: defineBatterPlay(0, forceRunners),
  reachedOnError: defineBatterPlay(0, forceRunners, { isError: true }),
  fieldersChoice: defineBatterPlay(1, (bases) => forceRunners(removeTrailingRunner(bases))),
  sacrificeFly: defineBatterPlay(1, scoreLeadRunner),
  /** A bunt or ground ball on which the batter is out and each runner advances. */
  advancingOut: defineBatterPlay(1, (bases) => advanceRunners(bases, 1, false)),
  doublePlay: defineBatterPlay(2, (bases) => holdRunners(removeTrailingRunner(bases))),
  triplePlay: defineBatterPlay(3, () => holdRunners(EMPTY_BASES)),
  run: { endsPlateAppearance: false, outCount: 0, moveRunners: scoreLeadRunner },
  runnerOut: {
    endsPlateAppearance: false,
    outCount: 1,
    moveRunners: (bases) => holdRunners(removeLeadRunner(bases)),
  },
  /** A wild pitch, passed ball or balk. */
  runnersAdvance: {
    endsPlateAppearance: false,
    outCount: 0,
    moveRunners: (bases) => advanceRunners(bases, 1, false),
  },
  error: { endsPlateAppearance: false, outCount: 0, isError: true, moveRunners: holdRunners },
} satisfies Record<string, PlayDefinition>;

export type Play = keyof typeof PLAYS;

export const PLAY_NAMES = Object.keys(PLAYS) as Play[];

export function getPlayDefinition(play: Play): PlayDefinition {
  return PLAYS[play];
}
