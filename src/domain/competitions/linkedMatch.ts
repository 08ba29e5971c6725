import { getItem } from '../core/arrays';
import type { MatchSetup } from '../match/createMatch';
import type { Tournament } from './competition';
import type { Fixture } from './fixture';

/** Throws unless both participants of `fixture` are known. */
export function createLinkedMatchSetup(tournament: Tournament, fixture: Fixture): MatchSetup {
  const sides = fixture.slots.map((slot, sideIndex) => {
    if (typeof slot !== 'number') throw new Error(`slot ${sideIndex} of fixture ${fixture.id} is "${slot}"`);
    return { ...getItem(tournament.participants, slot), sideIndex };
  });
  const { sportId, matchRules, themeId, playerCreditOn } = tournament;
  return {
    sportId,
    rules: matchRules,
    sides,
    themeId,
    playerCreditOn,
    competitionId: tournament.id,
    fixtureId: fixture.id,
  };
}
