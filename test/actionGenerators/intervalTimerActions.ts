import type { ActionGenerator } from './actionGenerator';

export const intervalTimerActions = {} as ActionGenerator;
