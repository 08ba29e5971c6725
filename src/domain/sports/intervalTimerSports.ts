import type { SportDef } from './sportDef';

export const INTERVAL_TIMER_SPORTS: SportDef[] = [];
