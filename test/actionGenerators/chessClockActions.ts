import type { ActionGenerator } from './actionGenerator';

export const chessClockActions = {} as ActionGenerator;
