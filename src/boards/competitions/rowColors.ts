import { colord } from 'colord';
import { DEFAULT_THEME, type BoardTheme } from '../../theme/boardThemes';
import { competitionColors } from '../../theme/tokens';

interface RowColors {
  row: string;
  highlightedRow: string;
  connector: string;
}

/** Themes on the default background take the competition palette; the others derive one from their own colours. */
export function getRowColors(theme: BoardTheme): RowColors {
  if (theme.bg === DEFAULT_THEME.bg) {
    const { winnerRow, connector } = competitionColors;
    return { row: theme.unlitDigit, highlightedRow: winnerRow, connector };
  }
  const highlightedRow = colord(theme.label).alpha(0.2).toRgbString();
  return { row: theme.unlitDigit, highlightedRow, connector: theme.label };
}
