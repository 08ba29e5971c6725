import type { SportDef } from './sportDef';

export const TENNIS_SPORTS: SportDef[] = [];
