import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  flushPromises,
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  resumeMatch,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { getMatchOutcome } from '../../src/domain/match/outcome';
import { createSides, MatchDriver } from '../support/MatchDriver';
import { playRallies, setScore } from '../support/playRallies';
import { pressRallyButtons, readColumnOrder, readServerIndex } from '../support/rallyControls';

it.each([
  ['volleyball', 'oneSet', [25]],
  ['beachVolleyball', 'oneSetTo15', [15]],
  ['catchball', 'oneSet', [25]],
  ['footvolley', 'oneSetTo18', [18]],
  ['badminton', 'oneGame', [21]],
  ['tableTennis', 'bestOf3', [11, 11]],
  ['squash', 'bestOf3', [11, 11]],
  ['pickleball', 'to15', [15]],
] as const)('plays %s from New Match to a result', async (sportId, presetId, setTargets) => {
  const device = await startNewMatch(sportId, presetId);
  for (const target of setTargets) await pressRallyButtons('0'.repeat(target));
  await pressButtons('end-match-button');
  const [session] = await readStoredMatches(device);
  expect(getMatchOutcome(session)).toMatchObject({
    endReason: 'completed',
    winnerSideIndex: 0,
    periods: setTargets.map((target) => ({ scores: [target, 0] })),
  });
});

describe('a volleyball set at 24-24 with win-by-two', () => {
  const resumeAt24All = () => resumeMatch(setScore(new MatchDriver('volleyball'), [[24, 24]]));

  it('stays open at 25-24', async () => {
    await resumeAt24All();
    await pressRallyButtons('0');
    expect([readBoardScores(), readBoardText('board-sets-0'), readBoardText('board-banner')]).toEqual([
      ['25', '24'],
      '0',
      'Set point Lions',
    ]);
  });

  it('closes at 26-24', async () => {
    await resumeAt24All();
    await pressRallyButtons('00');
    expect([readBoardScores(), readBoardText('board-sets-0'), readBoardText('board-set-0')]).toEqual([
      ['0', '0'],
      '1',
      '26–24',
    ]);
  });
});

describe('after a change of ends', () => {
  const resumeAfterFirstGame = (followEnds: boolean) =>
    resumeMatch(playRallies(new MatchDriver('tableTennis'), '0'.repeat(11)), undefined, {
      settings: { followEnds },
    });

  it('scores for the side that is now on the left, and keeps the order of the board', async () => {
    await resumeAfterFirstGame(true);
    fireEvent.press(screen.getAllByTestId(/^score-button-/)[0]);
    await flushPromises();
    expect([readColumnOrder(), readBoardScores(), readBoardText('board-sets-0')]).toEqual([
      [1, 0],
      ['0', '1'],
      '1',
    ]);
  });

  it('leaves the columns alone unless they follow the ends', async () => {
    await resumeAfterFirstGame(false);
    expect(readColumnOrder()).toEqual([0, 1]);
  });

  it('lets the operator swap the columns back', async () => {
    await resumeAfterFirstGame(true);
    await pressButtons('swap-columns-button');
    expect(readColumnOrder()).toEqual([0, 1]);
  });
});

describe('the serve', () => {
  it('goes to the side that won the toss', async () => {
    await resumeMatch(new MatchDriver('volleyball'));
    await pressButtons('first-server-button-1');
    expect(readServerIndex()).toBe(1);
  });

  it('changes sides with one press in singles', async () => {
    await resumeMatch(playRallies(new MatchDriver('badminton'), '0'));
    await pressButtons('serve-button');
    expect(readServerIndex()).toBe(1);
  });

  it('names the doubles server and receiver that the operator chose', async () => {
    const sides = createSides(2, ['Dana / Noa', 'Maya / Tal']);
    await resumeMatch(new MatchDriver('badminton', { sides, rules: { playerCount: 2 } }));
    await pressButtons('serve-button', 'serve-side-1', 'serve-server-1', 'confirm-button');
    expect(readBoardText('board-caption')).toBe('Tal to Dana · From the right');
  });

  it('is called with the server number in side-out doubles', async () => {
    await resumeMatch(new MatchDriver('pickleball'));
    await pressRallyButtons('01');
    expect(readBoardText('board-status')).toBe('Game 1 · 0–1–1');
  });

  it('comes from the box that the squash server chose', async () => {
    await resumeMatch(new MatchDriver('squash'));
    await pressButtons('box-button-left');
    expect(readBoardText('board-caption')).toBe('From the left');
  });
});

it('gives a squash rally to the appealing side for a stroke, and to its opponent for no let', async () => {
  await resumeMatch(new MatchDriver('squash'));
  await pressButtons('stroke-button-0', 'let-button', 'no-let-button-0', 'no-let-button-0');
  expect(readBoardScores()).toEqual(['1', '2']);
});

describe('a timeout', () => {
  it('counts down on the board', async () => {
    const device = await resumeMatch(new MatchDriver('volleyball'));
    await pressButtons('timeout-button-1');
    await advanceTime(device, 10_000);
    expect([readBoardText('board-banner'), readBoardText('board-clock')]).toEqual(['Timeout Hawks', '0:20']);
  });

  it('leaves the board when play resumes', async () => {
    await resumeMatch(new MatchDriver('volleyball'));
    await pressButtons('timeout-button-1', 'end-break-button');
    expect(screen.queryByTestId('board-clock')).toBeNull();
  });
});

it('joins a match late through Set Score', async () => {
  await resumeMatch(new MatchDriver('volleyball'));
  await pressButtons('more-button', 'menu-set-score');
  for (const [field, text] of Object.entries({
    'set1-0': '25',
    'set1-1': '20',
    'set2-0': '7',
    'set2-1': '12',
  })) {
    typeText(`set-score-${field}`, text);
  }
  await pressButtons('set-score-server-0-1', 'confirm-button');
  expect([readBoardText('board-set-0'), readBoardScores(), readServerIndex()]).toEqual([
    '25–20',
    ['7', '12'],
    1,
  ]);
});
