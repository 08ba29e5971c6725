import type { SportDef } from './sportDef';

export const DARTS_SPORTS: SportDef[] = [];
