import type { SportDef } from './sportDef';

export const FRAMES_SPORTS: SportDef[] = [];
