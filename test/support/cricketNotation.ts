import { createPenaltyAction } from '../../src/domain/engines/cricket/cricketActions';
import type { CricketRules } from '../../src/domain/engines/cricket/cricketRules';
import { getCurrentInnings, type CricketState } from '../../src/domain/engines/cricket/cricketState';
import { createDeliveryAction, getCallRuns, type Delivery } from '../../src/domain/engines/cricket/delivery';
import type { MatchDriver } from './MatchDriver';

/** Runs off the bat, wides, no-balls, byes, leg byes, penalty runs, then `W` per wicket and `R` per retirement. */
const TOKEN_PATTERN = /^(\d+)(?:wd(\d+))?(?:nb(\d+))?(?:b(\d+))?(?:lb(\d+))?(?:p(\d+))?([WR]*)$/;

function recordToken(driver: MatchDriver<CricketState>, token: string) {
  const match = TOKEN_PATTERN.exec(token);
  if (!match) throw new Error(`token "${token}" does not match ${TOKEN_PATTERN}`);
  const [batRuns, wides, noBalls, byes, legByes, penaltyRuns] = match
    .slice(1, 7)
    .map((digits) => Number(digits ?? 0));
  const rules = driver.session.rules as CricketRules;
  const { sideIndex } = getCurrentInnings(driver.state);
  const call = wides > 0 ? 'wide' : noBalls > 0 ? 'noBall' : undefined;
  const marks = match[7];
  const delivery: Delivery = {
    runs: batRuns + wides + noBalls + byes + legByes - getCallRuns(call, rules),
    call,
    byeKind: byes > 0 ? 'bye' : legByes > 0 ? 'legBye' : undefined,
    // The notation omits how the batter was out. A run out is possible on every kind of delivery.
    dismissal: marks.includes('W') ? 'runOut' : undefined,
  };
  // One delivery dismisses one batter at most, so the other marks are retirements.
  for (const mark of marks.replace('W', '')) {
    driver.recordActions({ type: mark === 'W' ? 'retired_out' : 'retired_not_out', sideIndex });
  }
  driver.recordActions(createDeliveryAction(sideIndex, delivery, rules));
  if (penaltyRuns > 0) driver.recordActions(createPenaltyAction(sideIndex, penaltyRuns));
}

/** Records the space-separated deliveries of `notation`, such as `4 0wd1 1W`. A `|` starts the next innings. */
export function recordDeliveries(driver: MatchDriver<CricketState>, notation: string) {
  for (const token of notation.split(' ')) {
    if (token === '|') driver.recordActions({ type: 'period_start' });
    else recordToken(driver, token);
  }
  return driver;
}
