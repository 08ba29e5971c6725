import type { ActionGenerator } from './actionGenerator';

export const judoActions = {} as ActionGenerator;
