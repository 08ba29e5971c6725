import {
  createPitchAction,
  createPlayAction,
  type Pitch,
} from '../../src/domain/engines/baseball/baseballActions';
import type { BaseballRules } from '../../src/domain/engines/baseball/baseballRules';
import type { BaseballState } from '../../src/domain/engines/baseball/baseballState';
import { PLAYS, type Play } from '../../src/domain/engines/baseball/plays';
import type { MatchDriver } from './MatchDriver';

/** Records the space-separated pitches and plays of `notation`, as their buttons do. */
export function recordPlays(driver: MatchDriver<BaseballState>, notation: string) {
  const rules = driver.session.rules as BaseballRules;
  for (const name of notation.split(' ')) {
    driver.recordActions(
      name in PLAYS
        ? createPlayAction(driver.state, name as Play, rules)
        : createPitchAction(driver.state, name as Pitch, rules),
    );
  }
  return driver;
}
