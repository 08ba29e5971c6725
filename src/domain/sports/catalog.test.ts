import glyphMap from '../../../assets/fonts/Icons.json';
import { BOARD_IDS } from '../core/boardIds';
import { BOARDS, SPORTS } from './catalog';
import { getPresetRules } from './sportDef';

test('the catalogue has each of the 37 boards once', () => {
  expect(BOARDS.map((board) => board.id).sort()).toEqual([...BOARD_IDS].sort());
  expect(BOARDS).toHaveLength(37);
});

test('every board names an icon that exists', () => {
  expect(BOARDS.filter((board) => !(board.icon in glyphMap))).toEqual([]);
});

test.each(
  SPORTS.flatMap((sport) => sport.presets.map((preset) => [sport.id, preset.id, sport, preset] as const)),
)('the %s preset %s passes its schema', (_sportId, _presetId, sport, preset) => {
  expect(sport.engine.rulesSchema.safeParse(getPresetRules(sport, preset)).error).toBeUndefined();
});

test('every rule that a preset changes is editable', () => {
  const hiddenRules = SPORTS.flatMap((sport) =>
    sport.presets.flatMap((preset) =>
      Object.keys(preset.rules)
        .filter((name) => !sport.ruleSchema.includes(name))
        .map((name) => `${sport.id}.${name}`),
    ),
  );
  expect(hiddenRules).toEqual([]);
});
