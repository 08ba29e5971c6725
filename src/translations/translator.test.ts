import { en } from './en';
import { he } from './he';
import { resolveLanguage, TRANSLATORS } from './translator';

/** Maps each key to its text. A plural is one key, whose text is its `other` form. */
function flattenTexts(node, prefix = ''): [string, string][] {
  if (typeof node === 'string') return [[prefix, node]];
  if ('one' in node && 'other' in node) return [[prefix, node.other]];
  return Object.entries(node).flatMap(([name, child]) => flattenTexts(child, `${prefix}.${name}`));
}

function listPlurals(node): object[] {
  if (typeof node === 'string') return [];
  return 'one' in node && 'other' in node ? [node] : Object.values(node).flatMap(listPlurals);
}

const listPlaceholders = (text = '') => [...new Set(text.match(/%\{\w+\}/g))].sort().join();

test('Hebrew and English have the same keys', () => {
  const listKeys = (texts) =>
    flattenTexts(texts)
      .map(([key]) => key)
      .sort();
  expect(listKeys(he)).toEqual(listKeys(en));
});

test('each Hebrew text has the placeholders of its English text', () => {
  const hebrewTexts = new Map(flattenTexts(he));
  expect(
    flattenTexts(en).filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(hebrewTexts.get(key)),
    ),
  ).toEqual([]);
});

test('each Hebrew plural has a dual form', () => {
  expect(listPlurals(he).filter((plural) => !('two' in plural))).toEqual([]);
});

test('a placeholder or replacement pattern in a name stays text', () => {
  expect(TRANSLATORS.en.translateLabel({ key: 'match.result.winner', sideIndex: 0 }, ['%{side} $&'])).toBe(
    'Winner: %{side} $&',
  );
});

test('a score line in Hebrew is isolated left to right', () => {
  expect(TRANSLATORS.he.formatScores([5, 3])).toBe('\u20665–3\u2069');
});

test('a signed number in Hebrew keeps its sign first', () => {
  expect(TRANSLATORS.he.translate('control.clock.plusSecond')).toContain('\u2066+1\u2069');
});

test('Android’s legacy code selects Hebrew', () => {
  expect(resolveLanguage('system', 'iw')).toBe('he');
});
