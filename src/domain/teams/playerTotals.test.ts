import { createSides } from '../../../test/support/MatchDriver';
import { getPlayerTotals, sortPlayerTotals } from './playerTotals';

function createLine(name, tallies, playerId = name) {
  return { playerId, playerSnapshot: { name }, sideIndex: 0, tallies };
}

function createSummary(playerLines, overrides = {}) {
  return {
    sportId: 'basketball',
    source: 'local',
    createdAt: 1,
    sides: createSides(2),
    playerLines,
    ...overrides,
  };
}

test('adds the tallies and counts the matches of a player', () => {
  const summaries = [
    createSummary([createLine('Dana', { points: 7, fouls: 1 })]),
    createSummary([createLine('Dana', { points: 4 })]),
  ];
  expect(getPlayerTotals(summaries)[0].players).toMatchObject([
    { matchCount: 2, tallies: { points: 11, fouls: 1 } },
  ]);
});

test('keeps sports apart, with the most recently played first', () => {
  const lines = [createLine('Dana', { points: 1 })];
  const totals = getPlayerTotals([
    createSummary(lines),
    createSummary(lines, { sportId: 'football', createdAt: 2 }),
  ]);
  expect(totals.map((sport) => [sport.sportId, sport.players[0].matchCount])).toEqual([
    ['football', 1],
    ['basketball', 1],
  ]);
});

test('ignores imported matches', () => {
  expect(
    getPlayerTotals([createSummary([createLine('Dana', { points: 2 })], { source: 'imported' })]),
  ).toEqual([]);
});

test('counts the match of an individual player who has no tally', () => {
  const [home, away] = createSides(2);
  const summary = createSummary([], { sides: [{ ...home, playerId: 'noa' }, away] });
  expect(getPlayerTotals([summary])[0].players).toMatchObject([
    { playerId: 'noa', matchCount: 1, isIndividual: true },
  ]);
});

test('names a player as in the newest match', () => {
  const summaries = [
    createSummary([createLine('Dana', {}, 'id')]),
    createSummary([createLine('Dana Levi', {}, 'id')], { createdAt: 2 }),
  ];
  expect(getPlayerTotals(summaries)[0].players[0].playerSnapshot.name).toBe('Dana Levi');
});

test('names a saved player as the roster does', () => {
  const [{ players }] = getPlayerTotals(
    [createSummary([createLine('Player 7', {}, 'id')])],
    [{ id: 'id', name: 'Dana' }],
  );
  expect(players[0].playerSnapshot.name).toBe('Dana');
});

test('lists points as the first tally', () => {
  expect(
    getPlayerTotals([createSummary([createLine('Dana', { fouls: 1, points: 2 })])])[0].tallyNames,
  ).toEqual(['points', 'fouls']);
});

test('sorts by a tally, highest first, and by name within a tie', () => {
  const lines = [createLine('Omar', {}), createLine('Noa', { fouls: 3 }), createLine('Dana', {})];
  const sorted = sortPlayerTotals(getPlayerTotals([createSummary(lines)])[0].players, 'tally:fouls');
  expect(sorted.map((player) => player.playerId)).toEqual(['Noa', 'Dana', 'Omar']);
});
