import { screen } from '@testing-library/react-native';
import { pressButtons } from './appHarness';

/** Presses a side's scoring button for each character of `winners`: `0` or `1`. */
export function pressRallyButtons(winners: string) {
  return pressButtons(...[...winners].map((winner) => `score-button-${winner}-1`));
}

/** The side of each scoring column, from left to right. */
export function readColumnOrder() {
  return screen.getAllByTestId(/^side-column-/).map((column) => Number(column.props.testID.at(-1)));
}

/** The side whose name has the serve marker on the board. */
export function readServerIndex() {
  return Number(screen.getByTestId(/^board-marker-/).props.testID.at(-1));
}
