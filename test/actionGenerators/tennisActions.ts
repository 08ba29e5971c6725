import type { ActionGenerator } from './actionGenerator';

export const tennisActions = {} as ActionGenerator;
