import { pressButtons, readStoredMatches, resumeMatch } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';
import { createTeamSides, DANA, HAWKS, LIONS, recordCredited } from '../support/savedTeams';

const BOWLED_CHOICE_INDEX = 7;

test('runs that are corrected to a wicket do not credit the wicket to the batter', async () => {
  const driver = new MatchDriver('cricket', { sides: createTeamSides(LIONS, HAWKS), playerCreditOn: true });
  const device = await resumeMatch(recordCredited(driver, DANA, { type: 'score', value: 4 }));
  await pressButtons('log-button', 'log-entry-1', 'correct-event-button');
  await pressButtons(`correction-choice-${BOWLED_CHOICE_INDEX}`, 'confirm-button');
  const correction = (await readStoredMatches(device))[0].events[1];
  expect([correction.type, correction.playerId]).toEqual(['wicket', undefined]);
});
