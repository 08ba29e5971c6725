import { createSides, MatchDriver } from '../../test/support/MatchDriver';
import { createCreditedMatch, DANA, endMatch, OMAR, recordCredited } from '../../test/support/savedTeams';
import { TRANSLATORS } from '../translations/translator';
import { createMatchReport } from './matchReport';
import { formatMatchText } from './matchText';

const formatLines = (session, translator = TRANSLATORS.en) =>
  formatMatchText(createMatchReport(session, translator), translator).split('\n');

function playHebrewMatch() {
  const driver = new MatchDriver('basketball', { sides: createSides(2, ['אריות', 'נצים']) });
  return endMatch(
    driver.recordActions(
      { type: 'score', sideIndex: 0, value: 3 },
      { type: 'score', sideIndex: 1, value: 1 },
    ),
  );
}

test('gives the result, the periods and the leading players', () => {
  const driver = recordCredited(createCreditedMatch(), OMAR, { type: 'score', value: 2 });
  expect(formatLines(endMatch(recordCredited(driver, DANA, { type: 'score', value: 3 })))).toEqual([
    expect.stringMatching(/^Basketball · 1[01] Jan 2027 · Final$/),
    'Lions 5–0 Hawks',
    'Winner: Lions',
    '',
    'Q1: 5–0',
    '',
    'Points',
    'Lions: #7 Dana Levi (3), #12 Omar Haddad (2)',
  ]);
});

test('keeps each Hebrew name beside its own score, home on the left', () => {
  expect(formatLines(playHebrewMatch(), TRANSLATORS.he)[1]).toBe(
    '\u200F\u2066\u2068אריות\u2069 3–1 \u2068נצים\u2069\u2069',
  );
});

test('keeps a period score left to right in Hebrew', () => {
  expect(formatLines(playHebrewMatch(), TRANSLATORS.he).at(-1)).toContain('\u20663–1\u2069');
});

test('lists a race in finishing order', () => {
  const driver = new MatchDriver('race', { sides: createSides(3, ['Ann', 'Ben', 'Cat']) }).recordActions({
    type: 'clock_start',
  });
  for (const sideIndex of [2, 0, 1]) driver.advanceTime(10_000).recordActions({ type: 'lap', sideIndex });
  expect(
    formatLines(driver.session)
      .slice(1, 4)
      .map((line) => line.split(':')[0]),
  ).toEqual(['Cat', 'Ann', 'Ben']);
});
