import type { ActionGenerator } from './actionGenerator';

export const timedPeriodsActions = {} as ActionGenerator;
