import { BOARD_THEMES } from './boardThemes';
import { getContrastRatio, getTextColorOn } from './contrast';
import { colors, TEAM_COLORS } from './tokens';

test('there are twelve themes', () => {
  expect(new Set(BOARD_THEMES.map((theme) => theme.id)).size).toBe(12);
});

test('at least two themes are light', () => {
  expect(
    BOARD_THEMES.filter((theme) => getTextColorOn(theme.bg) === colors.black).length,
  ).toBeGreaterThanOrEqual(2);
});

describe.each(BOARD_THEMES)('$id', (theme) => {
  test.each(['digit', 'accent', 'label', 'alert'] as const)(
    '%s has a contrast of 7 against the background',
    (role) => {
      expect(getContrastRatio(theme[role], theme.bg)).toBeGreaterThanOrEqual(7);
    },
  );

  test.each(['digit', 'accent', 'alert'] as const)(
    '%s has a contrast of 5 against an unlit segment',
    (role) => {
      expect(getContrastRatio(theme[role], theme.unlitDigit)).toBeGreaterThanOrEqual(5);
    },
  );
});

test.each(TEAM_COLORS)('text on %s has a contrast of 4.5', (teamColor) => {
  expect(getContrastRatio(getTextColorOn(teamColor), teamColor)).toBeGreaterThanOrEqual(4.5);
});
