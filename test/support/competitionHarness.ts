import { screen, within } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { INCLUDE_HIDDEN, launchApp, pressButtons, relaunchApp, typeText } from './appHarness';
import { createCompetitionSeed, type CompetitionDriver } from './CompetitionDriver';

/** Launches with the driver's competition stored, and opens it. */
export async function openCompetition(driver: CompetitionDriver, device = new FakeDevice()) {
  await launchApp(device, createCompetitionSeed(driver));
  await pressButtons('competitions-button', `competition-card-${driver.competition.id}`);
  return device;
}

/** Force-quits the app, and opens the only competition again. */
export async function reopenCompetition(device: FakeDevice) {
  await relaunchApp(device);
  await pressButtons('competitions-button');
  await pressButtons(screen.getByTestId(/^competition-card-/).props.testID);
}

/** Fills in the open result form and saves it. */
export async function saveScores(homeScore: string, awayScore: string) {
  typeText('result-score-0', homeScore);
  typeText('result-score-1', awayScore);
  await pressButtons('confirm-button');
}

export async function pasteNames(names: string[]) {
  await pressButtons('paste-participants-button');
  typeText('name-list-input', names.join('\n'));
  await pressButtons('confirm-button');
}

/** The text of each element with `testId`, on the phone or inside `containerTestId`. */
export function readTexts(testId: string, containerTestId = 'competition-screen'): string[] {
  return within(screen.getByTestId(containerTestId, INCLUDE_HIDDEN))
    .queryAllByTestId(testId, INCLUDE_HIDDEN)
    .map((element) => element.props.children);
}
