import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/core/durations';
import {
  advanceTime,
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  resumeMatch,
  typeText,
} from '../support/appHarness';
import { getPreset, TimedMatchDriver } from '../support/TimedMatchDriver';

describe('basketball', () => {
  it('starts the game clock and the shot clock with its one start button', async () => {
    const device = await resumeMatch(new TimedMatchDriver('basketball'));
    expect(screen.getAllByLabelText(/^Start/)).toHaveLength(1);
    await pressButtons('clock-toggle-button');
    await advanceTime(device, 4 * SECOND_MS);
    expect([readBoardText('board-clock'), readBoardText('board-shot-clock')]).toEqual(['9:56', '20']);
  });

  it('holds the shot clock after a short reset', async () => {
    const device = await resumeMatch(new TimedMatchDriver('basketball').runClock(5 * SECOND_MS));
    await pressButtons('shot-clock-button-14', 'hold-shot-clock-button');
    await advanceTime(device, 3 * SECOND_MS);
    expect(readBoardText('board-shot-clock')).toBe('14');
  });

  it('rounds the clock up to whole seconds when tenths are off', async () => {
    const driver = new TimedMatchDriver('basketball', { showTenths: false }).runClock(
      10 * MINUTE_MS - 30_400,
    );
    const device = await resumeMatch(driver);
    const readings = [readBoardText('board-clock')];
    for (const durationMs of [400, 29_999]) {
      await advanceTime(device, durationMs);
      readings.push(readBoardText('board-clock'));
    }
    expect(readings).toEqual(['0:31', '0:30', '0:01']);
  });

  it('shows the bonus for the opponent after the fourth team foul', async () => {
    await resumeMatch(new TimedMatchDriver('basketball').repeatAction(3, { type: 'foul', sideIndex: 1 }));
    expect(screen.queryByTestId('board-bonus-0')).toBeNull();
    await pressButtons('foul-button-1');
    expect(readBoardText('board-bonus-0')).toBe('Bonus');
  });

  it('counts a timeout down on the board until the clock restarts', async () => {
    const device = await resumeMatch(new TimedMatchDriver('basketball'));
    await pressButtons('timeout-button-0');
    await advanceTime(device, 20 * SECOND_MS);
    expect(readBoardText('board-break')).toBe('40');
    await pressButtons('clock-toggle-button');
    expect(screen.queryByTestId('board-break')).toBeNull();
  });

  it('turns the possession arrow with each press', async () => {
    await resumeMatch(new TimedMatchDriver('basketball'));
    await pressButtons('possession-button', 'possession-button');
    expect(screen.getByTestId('board-possession-1')).toBeTruthy();
  });

  it('opens the next quarter with its clock stopped', async () => {
    const device = await resumeMatch(new TimedMatchDriver('basketball').endPeriod());
    await pressButtons('next-period-button');
    await advanceTime(device, 5 * SECOND_MS);
    expect([readBoardText('board-period'), readBoardText('board-clock')]).toEqual(['2', '10:00']);
  });

  it('starts the next quarter with the clock button above the Log', async () => {
    const device = await resumeMatch(new TimedMatchDriver('basketball').endPeriod());
    await pressButtons('log-button', 'clock-toggle-button');
    expect((await readStoredMatches(device))[0].clock).toMatchObject({ periodIndex: 1, running: true });
  });

  it('announces the stopped clock of the last minutes', async () => {
    const driver = new TimedMatchDriver('basketball', getPreset('basketball', 'amateur')).skipPeriods(1);
    const device = await resumeMatch(driver.runClock(17 * MINUTE_MS - SECOND_MS));
    expect(screen.queryByTestId('board-stopped-clock')).toBeNull();
    await advanceTime(device, SECOND_MS);
    expect(readBoardText('board-stopped-clock')).toBe('Stopped clock');
  });
});

describe('football', () => {
  it('shows the announced added time', async () => {
    await resumeMatch(new TimedMatchDriver('football'));
    await pressButtons('added-time-button', 'added-minutes-3');
    expect(readBoardText('board-added-time')).toBe('+3');
  });

  it('shows a shoot-out apart from the score', async () => {
    await resumeMatch(new TimedMatchDriver('football', getPreset('football', 'pickup')).skipPeriods(2));
    await pressButtons('shoot-out-goal-button-0', 'shoot-out-miss-button-1', 'shoot-out-goal-button-0');
    expect([readBoardScores(), readBoardText('board-shoot-out-0'), readBoardText('board-result')]).toEqual([
      ['0', '0'],
      '2',
      'Winner: Lions',
    ]);
  });
});

describe('suspensions', () => {
  it('count down on the board and leave it when they end', async () => {
    const device = await resumeMatch(new TimedMatchDriver('iceHockey'));
    await pressButtons('penalty-menu-button-1', 'penalty-option-major', 'clock-toggle-button');
    await advanceTime(device, MINUTE_MS);
    expect(readBoardText('board-suspension-1-0')).toBe('4:00');
    await advanceTime(device, 4 * MINUTE_MS);
    expect(screen.queryByTestId('board-suspension-1-0')).toBeNull();
  });

  it('can be ended early from their list', async () => {
    await resumeMatch(new TimedMatchDriver('handball').addPenalty(0, 'suspension'));
    await pressButtons('suspensions-button', 'end-suspension-button-1');
    expect(screen.queryByTestId('board-suspension-0-0')).toBeNull();
  });
});

describe('American football', () => {
  const readDrive = () => [readBoardText('board-down'), readBoardText('board-ball')];

  it('works out the next down from the yards of a play', async () => {
    await resumeMatch(new TimedMatchDriver('americanFootball'));
    await pressButtons('possession-button-0', 'play-button', 'play-kind-loss', 'play-yards-4');
    expect(readDrive()).toEqual(['2nd & 14', 'Own 31']);
  });

  it('sets the down, distance and ball position', async () => {
    await resumeMatch(new TimedMatchDriver('americanFootball'));
    await pressButtons('set-down-button', 'drive-side-1', 'drive-down-3', 'drive-half-opponentHalf');
    typeText('drive-yard-line-field', '8');
    await pressButtons('confirm-button');
    expect(readDrive()).toEqual(['3rd & Goal', 'Opp 8']);
  });

  it('explains a yard line beyond midfield', async () => {
    await resumeMatch(new TimedMatchDriver('americanFootball'));
    await pressButtons('set-down-button');
    typeText('drive-yard-line-field', '60');
    expect(screen.getByText('Enter 1 to 50.')).toBeTruthy();
  });
});
