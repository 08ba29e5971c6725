import { getContrastRatio } from './contrast';

export interface BoardTheme {
  /** Its name is `common.theme.<id>`. */
  id: string;
  bg: string;
  /** Scores. */
  digit: string;
  /** Unlit segments, and the fill of rows and panels. */
  unlitDigit: string;
  /** Clocks and secondary numbers. */
  accent: string;
  /** Captions and small counters. */
  label: string;
  /** Shot clocks, suspensions and warnings. */
  alert: string;
  /** Of `digit` against `bg`. */
  contrastRatio: number;
}

type Palette = [bg: string, digit: string, unlitDigit: string, accent: string, label: string, alert: string];

function defineTheme(id: string, [bg, digit, unlitDigit, accent, label, alert]: Palette): BoardTheme {
  return { id, bg, digit, unlitDigit, accent, label, alert, contrastRatio: getContrastRatio(digit, bg) };
}

export const DEFAULT_THEME = defineTheme('arena', [
  '#050816',
  '#FFC53D',
  '#121624',
  '#FFFFFF',
  '#93C5FD',
  '#FF7A6E',
]);

export const BOARD_THEMES: readonly BoardTheme[] = [
  DEFAULT_THEME,
  defineTheme('midnight', ['#050816', '#FFFFFF', '#11172A', '#BEF264', '#93C5FD', '#FF7A6E']),
  defineTheme('pitch', ['#03140A', '#4ADE80', '#0B2214', '#FFFFFF', '#BBF7D0', '#FDBA74']),
  defineTheme('daylight', ['#FFFFFF', '#111111', '#F1F1F3', '#1E3A8A', '#3F3F46', '#991B1B']),
  defineTheme('ice', ['#081C45', '#A5F3FC', '#102856', '#FFFFFF', '#BFDBFE', '#FDBA74']),
  defineTheme('court', ['#050816', '#BEF264', '#111827', '#FFFFFF', '#93C5FD', '#FF7A6E']),
  defineTheme('classic', ['#000000', '#FF7A66', '#170D0C', '#FDE047', '#E4E4E7', '#86EFAC']),
  defineTheme('sunset', ['#1C0A05', '#FDBA74', '#2B160E', '#FFF7ED', '#FED7AA', '#FDE047']),
  defineTheme('neon', ['#12041F', '#F0ABFC', '#201031', '#67E8F9', '#DDD6FE', '#FDE047']),
  defineTheme('paper', ['#FFF8E7', '#1C1917', '#F3EBD6', '#713F12', '#44403C', '#991B1B']),
  defineTheme('sky', ['#E8F3FF', '#0B1F4D', '#D9E8FA', '#1E3A8A', '#1E293B', '#7F1D1D']),
  defineTheme('contrast', ['#000000', '#FFFF00', '#101010', '#FFFFFF', '#FFFFFF', '#00FFFF']),
];

/** The default theme stands in for an id that this version does not have. */
export function getBoardTheme(themeId: string): BoardTheme {
  return BOARD_THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_THEME;
}
