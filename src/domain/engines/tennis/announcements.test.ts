import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playRallies, setScore } from '../../../../test/support/playRallies';
import { getAnnouncement } from './announcements';
import type { TennisRules } from './rules';

const getBannerKey = ({ state, session }: MatchDriver) =>
  getAnnouncement(state, session.rules as TennisRules)?.key;

it('numbers the deuces before the star point', () => {
  const driver = playRallies(new MatchDriver('padel'), '0101');
  const keys = ['01', '01', '01'].map((winners) => getBannerKey(playRallies(driver, winners)));
  expect(keys).toEqual(['tennis.numberedDeuce', 'tennis.numberedDeuce', 'tennis.decidingPoint.starPoint']);
});

it('puts a set point before the deciding point that it is', () => {
  const driver = new MatchDriver('padel', { rules: { deuceRule: 'goldenPoint' } });
  expect(getBannerKey(setScore(driver, [[5, 2]], { gamePoints: [3, 3] }))).toBe('tennis.stake.setPoint');
});

it('announces no deuce at 3-3 in a tie-break', () => {
  expect(
    getBannerKey(setScore(new MatchDriver('tennis'), [[6, 6]], { tiebreakPoints: [3, 3] })),
  ).toBeUndefined();
});
