import type { SportDef } from './sportDef';

export const BASEBALL_SPORTS: SportDef[] = [];
