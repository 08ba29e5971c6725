import type { SportDef } from './sportDef';

export const CHESS_CLOCK_SPORTS: SportDef[] = [];
