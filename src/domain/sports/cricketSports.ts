import type { SportDef } from './sportDef';

export const CRICKET_SPORTS: SportDef[] = [];
