import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';
import { getContrastRatio } from './contrast';
import { colors, darkColors } from './tokens';

extend([mixPlugin]);

const MIN_CHART_CONTRAST = 1.5;
/** White text keeps a contrast of 4.5 on the darkened form of any colour, white included. */
const BACKDROP_DARKNESS = 0.55;

/** Gradient stops behind white text, left to right: the darkened colours of the first two teams, around the dark page. */
export function getBackdropColors(teamColors: readonly string[]): [string, string, string, string] {
  const [leftColor = colors.primary, rightColor = leftColor] = teamColors;
  const darkenColor = (color: string): string =>
    colord(color).mix(darkColors.page, BACKDROP_DARKNESS).toHex();
  return [darkenColor(leftColor), darkColors.page, darkColors.page, darkenColor(rightColor)];
}

/** `teamColor`, or grey where it would vanish on a white card. */
export function getChartColor(teamColor: string): string {
  return getContrastRatio(teamColor, colors.card) >= MIN_CHART_CONTRAST ? teamColor : colors.fieldBorder;
}
