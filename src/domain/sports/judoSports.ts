import type { SportDef } from './sportDef';

export const JUDO_SPORTS: SportDef[] = [];
