import { screen } from '@testing-library/react-native';
import {
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  startNewMatch,
} from '../support/appHarness';

const END_PERIOD = ['end-period-button', 'confirm-button'];
const NEXT_PERIOD = [...END_PERIOD, 'clock-toggle-button'];
const TWO_HALVES = [...NEXT_PERIOD, ...END_PERIOD];
const FOUR_QUARTERS = [...NEXT_PERIOD, ...NEXT_PERIOD, ...TWO_HALVES];

const MATCHES = [
  {
    sportId: 'basketball',
    buttons: ['score-button-0-2', 'foul-button-1', 'score-button-0-1', ...FOUR_QUARTERS],
    scores: [3, 0],
  },
  {
    sportId: 'basketball3x3',
    buttons: [...NEXT_PERIOD, 'score-button-1-1', 'score-button-0-2'],
    scores: [2, 1],
  },
  {
    sportId: 'football',
    buttons: ['score-button-0-1', 'penalty-button-1-yellowCard', ...TWO_HALVES],
    scores: [1, 0],
  },
  {
    sportId: 'futsal',
    buttons: ['penalty-button-1-redCard', 'score-button-0-1', ...TWO_HALVES],
    scores: [1, 0],
  },
  { sportId: 'handball', buttons: ['score-button-0-1', 'timeout-button-1', ...TWO_HALVES], scores: [1, 0] },
  {
    sportId: 'waterPolo',
    buttons: ['penalty-button-1-exclusion', 'score-button-0-1', ...FOUR_QUARTERS],
    scores: [1, 0],
  },
  {
    sportId: 'netball',
    buttons: ['possession-button', 'score-button-0-1', ...FOUR_QUARTERS],
    scores: [1, 0],
  },
  {
    sportId: 'iceHockey',
    buttons: [...NEXT_PERIOD, ...NEXT_PERIOD, ...NEXT_PERIOD, 'score-button-0-1'],
    scores: [1, 0],
  },
  {
    sportId: 'fieldHockey',
    buttons: ['penalty-corner-button-0', 'score-button-0-1', ...FOUR_QUARTERS],
    scores: [1, 0],
  },
  {
    sportId: 'rugby',
    buttons: ['score-button-0-5', 'score-button-0-2', 'score-button-1-3-dropGoal', ...TWO_HALVES],
    scores: [7, 3],
  },
  {
    sportId: 'americanFootball',
    buttons: ['score-button-0-6', 'score-button-0-1', 'score-button-1-3', ...FOUR_QUARTERS],
    scores: [7, 3],
  },
  { sportId: 'general', presetId: 'pool', buttons: Array(5).fill('score-button-0-1'), scores: [5, 0] },
] as const;

it.each(MATCHES)('plays $sportId from New Match to a result', async (match) => {
  const device = await startNewMatch(match.sportId, 'presetId' in match ? match.presetId : undefined);
  await pressButtons(...match.buttons);
  expect(readBoardScores()).toEqual(match.scores.map(String));
  expect(readBoardText('board-result')).toBe('Winner: Home');

  await pressButtons('end-match-button');
  expect(screen.getByTestId('report-score')).toBeTruthy();
  expect((await readStoredMatches(device))[0].match.state).toBe('ended');
});
