import type { SportDef } from './sportDef';

export const RACE_SPORTS: SportDef[] = [];
