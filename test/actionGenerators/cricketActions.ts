import type { ActionGenerator } from './actionGenerator';

export const cricketActions = {} as ActionGenerator;
