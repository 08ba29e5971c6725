import { MatchDriver } from '../../../../test/support/MatchDriver';
import { setScore } from '../../../../test/support/playRallies';
import { getAnnouncement } from './announcements';
import type { RallyRules } from './rules';

const getBanner = ({ state, session }: MatchDriver) => getAnnouncement(state, session.rules as RallyRules);

it('names no side when both have game point', () => {
  expect(getBanner(setScore(new MatchDriver('badminton'), [[29, 29]]))).toEqual({
    key: 'rallySets.game.setPoint',
  });
});

it("puts one side's match point before the other's game point", () => {
  const driver = setScore(new MatchDriver('badminton'), [
    [0, 21],
    [29, 29],
  ]);
  expect(getBanner(driver)).toMatchObject({
    params: { stake: { key: 'rallySets.matchPoint' } },
    sideIndex: 1,
  });
});
