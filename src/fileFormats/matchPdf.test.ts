import { createPng } from '../../test/support/createPng';
import { createSides } from '../../test/support/MatchDriver';
import { playBasketballGame } from '../../test/support/playBasketballGame';
import { listLogEntries } from '../domain/match/logEntries';
import { TRANSLATORS } from '../translations/translator';
import { createMatchPdfHtml } from './matchPdf';

const { session } = playBasketballGame();
const createHtml = (match = session.match, crests = new Map(), translator = TRANSLATORS.en) =>
  createMatchPdfHtml({ ...session, match }, crests, translator);

test('shows markup in a name as text', () => {
  const html = createHtml({ ...session.match, sides: createSides(2, ['<b>A&B</b>']) });
  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  expect(html).not.toContain('A&B');
});

test('inlines a crest', () => {
  const sides = createSides(2);
  sides[0].teamSnapshot.crestFileName = 'lions.png';
  const crest = createPng('#DC2626');
  expect(createHtml({ ...session.match, sides }, new Map([['lions.png', crest]]))).toContain(
    `src="data:image/png;base64,${Buffer.from(crest).toString('base64')}"`,
  );
});

test('is right to left in Hebrew', () => {
  expect(createHtml(session.match, new Map(), TRANSLATORS.he)).toContain('<html lang="he" dir="rtl">');
});

test('has one row for each entry of the log', () => {
  expect(createHtml().match(/<tr class="(uncounted)?">/g)).toHaveLength(listLogEntries(session).length);
});

test('starts every page of the log with the column headings', () => {
  const pages = createHtml().split('<section class="logPage">').slice(1);
  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(page).toContain('<th>Event</th>');
});

test('marks an undone event with the time of its undo', () => {
  expect(createHtml()).toMatch(/<tr class="uncounted">(?:(?!<tr).)*Undone at/s);
});

test('gives the video position of each event once the match is lined up', () => {
  const html = createHtml({ ...session.match, videoStartEpochMs: session.events[0].wallTime - 65_000 });
  expect(html).toContain('<td class="number" dir="ltr">1:05</td>');
});
