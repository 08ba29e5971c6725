import type { ActionGenerator } from './actionGenerator';

export const raceActions = {} as ActionGenerator;
