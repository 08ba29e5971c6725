import type { ActionGenerator } from './actionGenerator';

export const rallySetsActions = {} as ActionGenerator;
