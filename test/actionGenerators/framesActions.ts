import type { ActionGenerator } from './actionGenerator';

export const framesActions = {} as ActionGenerator;
