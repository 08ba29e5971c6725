import type { MatchAction } from '../../src/domain/core/events';
import type { MatchSession } from '../../src/domain/match/session';

/** The action that the Set Score form submits when only the rows in `changes` are edited. */
export function createSetScoreAction(
  session: MatchSession<any, any>,
  changes: Record<string, (number | null)[]>,
): MatchAction {
  const rows = session.sport.engine.getScoreForm?.(session, session.match.createdAt) ?? [];
  return {
    type: 'set_score',
    detail: { ...Object.fromEntries(rows.map((row) => [row.id, row.values])), ...changes },
  };
}
