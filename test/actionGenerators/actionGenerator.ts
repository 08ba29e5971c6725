import type { MatchAction } from '../../src/domain/core/events';
import type { MatchSetup } from '../../src/domain/match/createMatch';
import type { MatchSession } from '../../src/domain/match/session';

/** What the property tests, the whole-app random test and the benchmarks need to play one engine. */
export interface ActionGenerator {
  /** Every kind of action that the operator can attempt now. Forbidden ones may be included; repeat frequent ones. */
  listActions(session: MatchSession<any, any>): MatchAction[];
  /** A match that accepts 10,000 events of `getLongMatchAction`, 200 ms apart, without being decided. */
  longMatch: { sportId: MatchSetup['sportId'] } & Partial<MatchSetup>;
  getLongMatchAction(session: MatchSession<any, any>): MatchAction;
}
