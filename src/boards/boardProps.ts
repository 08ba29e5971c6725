import type { Rules } from '../domain/engines/ruleFields';
import type { MatchSession } from '../domain/match/session';
import type { Rect } from './parts/rect';

/** A board draws its parts inside `area`, on the `BoardCanvas` that `MatchBoard` provides. */
export interface BoardProps<BoardRules = Rules, State = unknown> {
  session: MatchSession<BoardRules, State>;
  /** The board without its 5% margin. */
  area: Rect;
}
