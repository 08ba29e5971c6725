import type { SportDef } from './sportDef';

export const TIMED_PERIODS_SPORTS: SportDef[] = [];
