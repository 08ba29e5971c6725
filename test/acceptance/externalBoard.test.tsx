import { act, screen, within } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, readBoardScores, resizeWindow, resumeMatch } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

function createDeviceWithTv() {
  const device = new FakeDevice();
  device.connectDisplay();
  return device;
}

const resumeWithTv = () => resumeMatch(new MatchDriver('basketball'), createDeviceWithTv());

test('the TV shows only the board, and the controls stay on the phone', async () => {
  await resumeWithTv();
  await pressButtons('score-button-0-2');

  expect(readBoardScores('external-board')).toEqual(['2', '0']);
  expect(within(screen.getByTestId('external-board')).queryAllByRole('button')).toEqual([]);
  expect(screen.getByTestId('score-button-0-2')).toBeOnTheScreen();
});

test('a TV connected mid-match is filled by the current board', async () => {
  const device = await resumeMatch(new MatchDriver('basketball'));
  await pressButtons('score-button-1-3');
  await act(async () => device.connectDisplay({ width: 1920, height: 1080 }));

  expect(screen.getByTestId('external-board')).toHaveStyle({ width: 1920, height: 1080 });
  expect(readBoardScores('external-board')).toEqual(['0', '3']);
});

test('when the TV drops, a toast shows and scoring continues on the phone', async () => {
  const device = await resumeWithTv();
  await act(async () => device.disconnectDisplay());
  await pressButtons('score-button-0-2');

  expect(screen.getByTestId('toast')).toHaveTextContent(/The TV disconnected/);
  expect(readBoardScores()).toEqual(['2', '0']);
});

test('a TV that drops before any board opens does not stop the match', async () => {
  const device = await launchApp(createDeviceWithTv(), { matches: [new MatchDriver('basketball').session] });
  await act(async () => device.disconnectDisplay());
  await pressButtons('resume-button', 'score-button-0-2');

  expect(screen.getByTestId('toast')).toBeOnTheScreen();
  expect(readBoardScores()).toEqual(['2', '0']);
});

test('with nothing open the TV shows the name of the app', async () => {
  await launchApp(createDeviceWithTv());
  expect(within(screen.getByTestId('external-board')).getByText('Scorebeam')).toBeOnTheScreen();
});

test('the TV keeps the board while the operator reads the Log', async () => {
  await resumeWithTv();
  await pressButtons('score-button-0-2', 'log-button');
  expect(readBoardScores('external-board')).toEqual(['2', '0']);
});

test('the TV shows the final score after the match', async () => {
  await resumeWithTv();
  await pressButtons('score-button-0-2', 'more-button', 'menu-end-match', 'confirm-button');
  expect(readBoardScores('external-board')).toEqual(['2', '0']);
});

test('swapping the scoring columns leaves the order on the TV unchanged', async () => {
  await resumeWithTv();
  await pressButtons('more-button', 'menu-swap-columns');
  const [leftButton] = screen.getAllByTestId(/^score-button-\d-1$/);
  await pressButtons(leftButton.props.testID);
  expect(readBoardScores('external-board')).toEqual(['0', '1']);
});

test('with a TV connected, turning the phone keeps the controls', async () => {
  await resumeWithTv();
  await resizeWindow(844, 390);
  expect(screen.getByTestId('score-button-0-2')).toBeOnTheScreen();
});

test('without a TV, the TV button explains how to connect one', async () => {
  await resumeMatch(new MatchDriver('basketball'));
  await pressButtons('tv-button');
  expect(screen.getByTestId('connect-tv-dialog')).toHaveTextContent(/HDMI.*Do Not Disturb/);
});
