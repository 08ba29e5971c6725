import type { SportDef } from './sportDef';

export const RALLY_SETS_SPORTS: SportDef[] = [];
