import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  launchApp,
  pressButtons,
  readBoardScores,
  readStoredMatches,
  relaunchApp,
  resumeMatch,
  startNewMatch,
} from '../support/appHarness';
import { recordDeliveries } from '../support/cricketNotation';
import { createSides, MatchDriver } from '../support/MatchDriver';
import {
  createCreditedMatch,
  createTeamRecords,
  createTeamSides,
  DANA,
  endMatch,
  HAWKS,
  LIONS,
  OMAR,
  recordCredited,
} from '../support/savedTeams';

const records = createTeamRecords([LIONS, HAWKS], [DANA, OMAR]);
const BASKET = { type: 'score', value: 2 };
const FOUL = { type: 'foul' };

function resumeCreditedMatch(driver = createCreditedMatch(), matches = []) {
  return resumeMatch(driver, new FakeDevice(), { records, matches });
}

async function readEvents(device) {
  return (await readStoredMatches(device))[0].events;
}

async function openPlayerStats(matches) {
  await launchApp(new FakeDevice(), { records, matches });
  await pressButtons('teams-button', 'player-stats-button');
}

describe('the player sheet', () => {
  test('does not open while player credit is off', async () => {
    await startNewMatch('basketball');
    await pressButtons('score-button-0-2');
    expect(screen.queryByTestId('player-credit-sheet')).toBeNull();
  });

  test('does not open for a side that is one person', async () => {
    await resumeCreditedMatch(new MatchDriver('tableTennis', { playerCreditOn: true }));
    await pressButtons('score-button-0-1');
    expect(screen.queryByTestId('player-credit-sheet')).toBeNull();
  });

  test('opens after the score is shown and saved', async () => {
    const device = await resumeCreditedMatch();
    await pressButtons('score-button-0-2');
    expect(screen.getByText('Who scored the +2?')).toBeOnTheScreen();
    expect([readBoardScores(), (await readEvents(device)).length]).toEqual([['2', '0'], 1]);
  });

  test('puts the picked player on the event', async () => {
    const device = await resumeCreditedMatch();
    await pressButtons('score-button-0-1', 'credit-player-7');
    expect(await readEvents(device)).toMatchObject([
      { playerId: 'dana', playerSnapshot: { name: 'Dana Levi', number: 7 } },
    ]);
  });

  test.each(['credit-skip-button', 'clock-toggle-button', 'undo-button'])(
    'closes on %s and credits nobody',
    async (buttonId) => {
      const device = await resumeCreditedMatch();
      await pressButtons('score-button-0-2', buttonId);
      expect(screen.queryByTestId('player-credit-sheet')).toBeNull();
      expect((await readEvents(device))[0].playerId).toBeUndefined();
    },
  );

  test('moves on to the next basket', async () => {
    const device = await resumeCreditedMatch();
    await pressButtons('score-button-1-2', 'score-button-0-2', 'credit-player-12');
    expect((await readEvents(device)).map((event) => event.playerId)).toEqual([undefined, 'omar']);
  });

  test('suggests the same player for the next free throw', async () => {
    await resumeCreditedMatch();
    await pressButtons('score-button-0-1', 'credit-player-7', 'score-button-0-1');
    expect(screen.getByLabelText('7, Dana Levi, Again')).toBeOnTheScreen();
  });

  test('shows personal fouls', async () => {
    await resumeCreditedMatch(recordCredited(createCreditedMatch(), OMAR, FOUL));
    await pressButtons('score-button-0-2');
    expect(screen.getByLabelText('12, Omar Haddad, 1 foul')).toBeOnTheScreen();
  });

  test('flags a player who fouls out', async () => {
    const driver = createCreditedMatch();
    for (let foulIndex = 0; foulIndex < 4; foulIndex++) recordCredited(driver, DANA, FOUL);
    await resumeCreditedMatch(driver);
    await pressButtons('foul-button-0', 'credit-player-7');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Dana Levi is out of the match/);
  });

  test('adds a late arrival to the roster by number', async () => {
    const device = await resumeCreditedMatch();
    await pressButtons(
      'score-button-0-2',
      'credit-keypad-button',
      'credit-digit-2',
      'credit-digit-3',
      'credit-number-button',
    );
    await relaunchApp(device);
    await pressButtons('teams-button', 'team-card-lions');
    expect(screen.getByText('Player 23')).toBeOnTheScreen();
  });

  test('remembers a typed number for a side without a saved team', async () => {
    const device = await resumeCreditedMatch(new MatchDriver('basketball', { playerCreditOn: true }));
    await pressButtons(
      'score-button-0-2',
      'credit-digit-9',
      'credit-number-button',
      'score-button-0-2',
      'credit-player-9',
    );
    const [first, second] = await readEvents(device);
    expect(second.playerId).toBe(first.playerId);
  });
});

/** The Lions, who have the roster, are the away side. */
function createAwayMatch(sportId, rules = {}) {
  return new MatchDriver(sportId, { sides: createTeamSides(HAWKS, LIONS), playerCreditOn: true, rules });
}

describe('an own goal', () => {
  async function scoreOwnGoal() {
    await resumeCreditedMatch(createAwayMatch('football'));
    await pressButtons('score-button-0-1', 'credit-alternative-button', 'credit-player-7');
  }

  test('counts once, for the side whose button was tapped', async () => {
    await scoreOwnGoal();
    expect(readBoardScores()).toEqual(['1', '0']);
  });

  test("is an own goal, and no goal, in the opponent's record", async () => {
    await scoreOwnGoal();
    await pressButtons('back-button', 'teams-button', 'player-stats-button');
    expect(screen.getByTestId('total-dana-tally:ownGoal')).toHaveTextContent('1');
    expect(screen.queryByTestId('total-dana-tally:goal')).toBeNull();
  });

  test('is not offered for a basket', async () => {
    await resumeCreditedMatch();
    await pressButtons('score-button-0-2');
    expect(screen.queryByTestId('credit-alternative-button')).toBeNull();
  });
});

describe('the bowler of an over', () => {
  function playFirstOver() {
    const driver = createAwayMatch('cricket', { overCount: 5, powerplayOverCount: 0 });
    return recordDeliveries(recordCredited(driver, DANA, { type: 'bowler', sideIndex: 1 }), '0 0 0 0 0 0');
  }

  test('is logged with the picked player', async () => {
    const device = await resumeCreditedMatch(createAwayMatch('cricket'));
    await pressButtons('credit-player-7');
    expect(await readEvents(device)).toMatchObject([{ type: 'bowler', sideIndex: 1, playerId: 'dana' }]);
  });

  test('can be skipped', async () => {
    await resumeCreditedMatch(createAwayMatch('cricket'));
    await pressButtons('credit-skip-button');
    expect(screen.queryByTestId('player-credit-sheet')).toBeNull();
  });

  test('is offered with the overs bowled and allowed', async () => {
    await resumeCreditedMatch(playFirstOver());
    expect(screen.getByLabelText('7, Dana Levi, 1/1')).toBeOnTheScreen();
  });

  test('is flagged when past the limit', async () => {
    await resumeCreditedMatch(playFirstOver());
    await pressButtons('credit-player-7');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Dana Levi is past the limit of 1/);
  });
});

describe('Player Stats', () => {
  test('adds a credited point to the total of earlier matches', async () => {
    await resumeCreditedMatch(createCreditedMatch(), [
      endMatch(recordCredited(createCreditedMatch(), DANA, BASKET)),
    ]);
    await pressButtons(
      'score-button-0-1',
      'credit-player-7',
      'back-button',
      'teams-button',
      'player-stats-button',
    );
    expect(screen.getByTestId('total-dana-tally:points')).toHaveTextContent('3');
    expect(screen.getByTestId('total-dana-matchCount')).toHaveTextContent('2');
  });

  test('does not count an undone event', async () => {
    const driver = recordCredited(createCreditedMatch(), DANA, BASKET);
    driver.undoEvent();
    await openPlayerStats([endMatch(driver)]);
    expect(screen.getByText('No player records yet')).toBeOnTheScreen();
  });

  test('sorts by the chosen tally', async () => {
    await openPlayerStats([
      endMatch(recordCredited(recordCredited(createCreditedMatch(), DANA, BASKET), OMAR, FOUL)),
    ]);
    await pressButtons('sort-tally:fouls');
    expect(screen.getAllByTestId(/^player-total-/).map((card) => card.props.testID)).toEqual([
      'player-total-omar',
      'player-total-dana',
    ]);
  });

  test('gives an individual player the points of that side', async () => {
    const [home, away] = createSides(2);
    const driver = new MatchDriver('tableTennis', { sides: [{ ...home, playerId: 'noa' }, away] });
    await openPlayerStats([endMatch(driver.recordActions({ type: 'score', sideIndex: 0, value: 1 }))]);
    expect(screen.getByTestId('total-noa-tally:points')).toHaveTextContent('1');
  });
});
