import { RACKET_RALLY_SPORTS } from './racketRallySports';
import type { SportDef } from './sportDef';
import { VOLLEYBALL_SPORTS } from './volleyballSports';

export const RALLY_SETS_SPORTS: SportDef[] = [...VOLLEYBALL_SPORTS, ...RACKET_RALLY_SPORTS];
