/** Management screens. */
export const colors = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  border: '#E4E4E7',
  fieldBorder: '#A1A1AA',
  inset: '#F4F4F5',
  title: '#18181B',
  body: '#52525B',
  caption: '#6B6B74',
  black: '#000000',
  white: '#FFFFFF',
  primary: '#1D4ED8',
  primaryBorder: '#BFDBFE',
  accentFill: '#EFF6FF',
  accentBorder: '#DBEAFE',
  accentText: '#1E40AF',
  danger: '#B91C1C',
  dangerFill: '#FEF2F2',
  success: '#15803D',
  successFill: '#F0FDF4',
  warning: '#78350F',
  warningFill: '#FFFBEB',
  warningBorder: '#FDE68A',
  backdrop: 'rgba(2, 6, 23, 0.6)',
  transparent: 'transparent',
} as const;

/** Control and other dark surfaces. */
export const darkColors = {
  page: '#020617',
  button: '#111A2E',
  buttonPressed: '#1E3A8A',
  border: '#2A3552',
  gradientBorder: '#60A5FA',
  label: '#93C5FD',
  muted: '#A1A1AA',
  connected: '#86EFAC',
  highlight: '#BEF264',
  yellowCard: '#FACC15',
  redCard: '#EF4444',
  greenCard: '#22C55E',
  headerButton: 'rgba(255, 255, 255, 0.14)',
  headerButtonBorder: 'rgba(255, 255, 255, 0.28)',
} as const;

export const competitionColors = {
  page: '#050816',
  box: '#0B1220',
  connector: '#38BDF8',
  winnerRow: '#123B55',
  label: '#93C5FD',
} as const;

export const gradients = {
  header: ['#000000', '#0028FF'],
  scoring: ['#020617', '#07111F', '#0B1F4D', '#1D4ED8'],
  scoringPressed: ['#020617', '#0B1220', '#1E3A8A', '#2563EB'],
} as const;

/** The swatches of the colour picker. Sides take them in this order by default. */
export const TEAM_COLORS = [
  '#DC2626',
  '#0F766E',
  '#2563EB',
  '#B45309',
  '#7C3AED',
  '#15803D',
  '#DB2777',
  '#FACC15',
  '#F97316',
  '#38BDF8',
  '#84CC16',
  '#1E3A8A',
  '#7F1D1D',
  '#64748B',
  '#18181B',
  '#FFFFFF',
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { card: 8, scoring: 10, pill: 999 } as const;
export const fontSizes = { caption: 12, body: 14, label: 16, heading: 20, display: 24 } as const;
export const fonts = {
  regular: 'Heebo-Regular',
  bold: 'Heebo-Bold',
  segment: 'DSEG7Classic-Bold',
  icons: 'Icons',
} as const;

/** Heebo's ascent plus descent, in em. */
export const PLAIN_LINE_HEIGHT = 1.47;

export const sizes = {
  touchTarget: 44,
  scoringTarget: 56,
  header: 56,
  /** The readable width of a management screen on a tablet. */
  content: 640,
  /** A window whose shorter side is at least this long is a tablet's. */
  tabletShortSide: 600,
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
