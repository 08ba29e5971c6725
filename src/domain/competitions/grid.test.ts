import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { SHEET_PRESETS } from './presets';

function listResults({ grid }: CompetitionDriver) {
  return grid.rows.map((row) => [row.participantIndex, row.result]);
}

describe('a leaderboard', () => {
  it('gives tied results the same rank', () => {
    const { grid } = new CompetitionDriver('leaderboard', 4).enterRounds([10, 7, 7, 3]);
    expect(grid.rows.map((row) => row.rank)).toEqual([1, 2, 2, 4]);
  });

  it.each([
    ['highest', 'total', [1, 11, 0, 10]],
    ['highest', 'best', [0, 9, 1, 6]],
    ['lowest', 'total', [0, 10, 1, 11]],
    ['lowest', 'best', [0, 1, 1, 5]],
  ])('ranks the %s %s first', (order, aggregate, expected) => {
    const leaderboard = new CompetitionDriver('leaderboard', 2, { rules: { order, aggregate } });
    expect(listResults(leaderboard.enterRounds([9, 5], [1, 6])).flat()).toEqual(expected);
  });

  it('lists a participant without an attempt last and unranked', () => {
    const leaderboard = new CompetitionDriver('leaderboard', 2, { rules: { order: 'lowest' } });
    expect(leaderboard.enterRounds([null, 5]).grid.rows[1]).toMatchObject({
      participantIndex: 0,
      rank: null,
    });
  });

  it('adds decimal values exactly', () => {
    const { grid } = new CompetitionDriver('leaderboard', 2).enterRounds([0.1, 0.3], [0.2, 0]);
    expect(grid.rows.map((row) => row.rank)).toEqual([1, 1]);
  });

  it('names its winner when it is finished', () => {
    const leaderboard = new CompetitionDriver('leaderboard', 2).enterRounds([1, 2]);
    expect(leaderboard.recordEntry({ type: 'finish' }).grid.winnerIndexes).toEqual([1]);
  });

  it('reopens on a new attempt', () => {
    const leaderboard = new CompetitionDriver('leaderboard', 2).enterRounds([1, 2]);
    expect(leaderboard.recordEntry({ type: 'finish' }).enterRounds([5, null]).grid.isFinished).toBe(false);
  });
});

describe('a score sheet', () => {
  it('keeps running totals through negative and empty cells', () => {
    const { grid } = new CompetitionDriver('sheet', 1).enterRounds([10], [-25], [5]).enterRounds([null], [1]);
    expect(grid.runningTotals[0]).toEqual([10, -15, -10, -10, -9]);
  });

  it('ends when a total reaches the limit, and the lowest total wins', () => {
    const sheet = new CompetitionDriver('sheet', 2, { rules: SHEET_PRESETS.yaniv });
    expect(sheet.enterRounds([199, 20]).grid.winnerIndexes).toEqual([]);
    expect(sheet.enterRounds([1, 0]).grid.winnerIndexes).toEqual([1]);
  });

  it('ends when everybody has completed the last round', () => {
    const sheet = new CompetitionDriver('sheet', 2, { rules: { roundLimit: 2 } });
    expect(sheet.enterRounds([4, 5], [3, null]).grid.isFinished).toBe(false);
    const cells = [{ participantIndex: 1, roundIndex: 1, value: 4 }];
    expect(sheet.recordEntry({ type: 'cells', cells }).grid.isFinished).toBe(true);
  });

  it('takes back a whole round on undo', () => {
    const { grid } = new CompetitionDriver('sheet', 2).enterRounds([1, 2], [3, 4]).undoEntry();
    expect(grid.values).toEqual([[1], [2]]);
  });
});
