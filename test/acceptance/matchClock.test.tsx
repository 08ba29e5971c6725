import { act, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/core/durations';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  advanceTime,
  pressButtons,
  readBoardText,
  readStoredMatches,
  relaunchApp,
  resumeMatch,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { MatchDriver, START_EPOCH_MS } from '../support/MatchDriver';

const startClock = () => new MatchDriver('basketball').recordActions({ type: 'clock_start' });
const readClock = () => readBoardText('board-clock');

/** The device clock runs on while the monotonic clock and the app's timers stop. */
async function lockScreen(device: FakeDevice, durationMs: number) {
  await act(async () => device.setForeground(false));
  device.nowMs += durationMs;
  await act(async () => device.setForeground(true));
  await advanceTime(device, 0);
}

describe('after a force-quit', () => {
  test('the match is offered and its clock has kept running', async () => {
    const device = await startNewMatch('basketball');
    await pressButtons('clock-toggle-button');
    await advanceTime(device, SECOND_MS);

    await relaunchApp(device, 2 * MINUTE_MS);
    expect(screen.getByText('Resume match?')).toBeOnTheScreen();
    await pressButtons('resume-button');
    expect(readClock()).toBe('7:59');
    await advanceTime(device, SECOND_MS);
    expect(readClock()).toBe('7:58');
  });

  test('a period that ran out is logged once, at its computed time, without a horn', async () => {
    const device = await resumeMatch(startClock());

    await relaunchApp(device, HOUR_MS);
    await advanceTime(device, SECOND_MS);

    const [{ events }] = await readStoredMatches(device);
    expect(events.slice(1)).toMatchObject([
      { type: 'period_end', wallTime: START_EPOCH_MS + 10 * MINUTE_MS },
    ]);
    expect(device.hornCount).toBe(0);
  });
});

describe('the horn', () => {
  test('sounds once when the period ends', async () => {
    const device = await resumeMatch(startClock().advanceTime(10 * MINUTE_MS - SECOND_MS));
    await advanceTime(device, SECOND_MS);
    await advanceTime(device, SECOND_MS);
    expect(device.hornCount).toBe(1);
  });

  test('is silent with sound off', async () => {
    const device = await resumeMatch(startClock().advanceTime(10 * MINUTE_MS - SECOND_MS), new FakeDevice(), {
      settings: { sound: false },
    });
    await advanceTime(device, SECOND_MS);
    expect(device.hornCount).toBe(0);
  });

  test('of a match that was left running is silent while another match is scored', async () => {
    const device = await resumeMatch(startClock().advanceTime(10 * MINUTE_MS - SECOND_MS));
    await relaunchApp(device);
    await pressButtons('new-match-button', 'sport-volleyball', 'start-match-button');
    await advanceTime(device, SECOND_MS);
    expect(device.hornCount).toBe(0);
  });

  test('sounds from its button', async () => {
    const device = await resumeMatch(startClock());
    await pressButtons('horn-button');
    expect(device.hornCount).toBe(1);
  });
});

describe('the device-clock warning', () => {
  test.each([MINUTE_MS, -MINUTE_MS])(
    'shows after a change of %i ms, and the anchor is kept',
    async (changeMs) => {
      const device = await resumeMatch(startClock());
      device.nowMs += changeMs;
      await advanceTime(device, SECOND_MS);

      expect(screen.getByTestId('clock-warning')).toBeOnTheScreen();
      expect((await readStoredMatches(device))[0].clock.anchorEpochMs).toBe(START_EPOCH_MS);
    },
  );

  test('does not show after a screen lock', async () => {
    const device = await resumeMatch(startClock());
    await lockScreen(device, 3 * MINUTE_MS);

    expect(readClock()).toBe('7:00');
    expect(screen.queryByTestId('clock-warning')).toBeNull();
  });
});

describe('Adjust', () => {
  test('sets a typed reading', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await pressButtons('adjust-clock-button');
    typeText('adjust-minutes', '4');
    typeText('adjust-seconds', '5');
    await pressButtons('confirm-button');
    expect(readClock()).toBe('4:05');
  });

  test('steps by one second', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await pressButtons(
      'adjust-clock-button',
      'subtract-second-button',
      'subtract-second-button',
      'add-second-button',
    );
    expect(readClock()).toBe('9:59');
  });

  test('refuses a reading above the period length', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await pressButtons('adjust-clock-button');
    typeText('adjust-minutes', '11');
    await pressButtons('confirm-button');
    expect(screen.getByTestId('adjust-clock-dialog')).toBeOnTheScreen();
    expect(readClock()).toBe('10:00');
  });

  test('applies the time that passed since a stop', async () => {
    await resumeMatch(
      startClock()
        .recordActions({ type: 'clock_stop' })
        .advanceTime(20 * SECOND_MS),
    );
    await pressButtons('adjust-clock-button', 'apply-missed-time-button');
    expect(readClock()).toBe('9:40');
  });

  test('restores the reading at which the app was left', async () => {
    const device = await resumeMatch(startClock().advanceTime(MINUTE_MS));
    await lockScreen(device, 3 * MINUTE_MS);
    await pressButtons('adjust-clock-button', 'restore-background-reading-button');
    expect(readClock()).toBe('9:00');
  });
});
