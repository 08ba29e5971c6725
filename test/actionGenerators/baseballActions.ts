import type { ActionGenerator } from './actionGenerator';

export const baseballActions = {} as ActionGenerator;
