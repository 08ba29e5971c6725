import type { ActionGenerator } from './actionGenerator';

export const dartsActions = {} as ActionGenerator;
