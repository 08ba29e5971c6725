import fc from 'fast-check';
import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { MINUTE_MS } from '../core/durations';
import { parseStartTime } from './schedule';

function createSchedule(courtCount: number) {
  return { courtCount, startEpochMs: 0, slotMinutes: 1 };
}

function listStartMinutes({ tournament }: CompetitionDriver) {
  return tournament.fixtures.map((fixture) => tournament.bookings.get(fixture.id)!.startEpochMs / MINUTE_MS);
}

it('fills every court before the next time slot', () => {
  const league = new CompetitionDriver('league', 4, { schedule: createSchedule(2) });
  expect(listStartMinutes(league)).toEqual([0, 0, 1, 1, 2, 2]);
});

it('starts a knockout round after the round before it, and books no bye', () => {
  const knockout = new CompetitionDriver('knockout', 5, { schedule: createSchedule(4) });
  expect(listStartMinutes(knockout)).toEqual([0, 1, 1, 2]);
});

it('keeps the times as results come in', () => {
  const format = { groupCount: 2, qualifierCount: 4 };
  const league = new CompetitionDriver('league', 7, { format, schedule: createSchedule(3) });
  const expected = listStartMinutes(league);
  expect(listStartMinutes(league.playFixtures())).toEqual(expected);
});

it('books no court and no participant twice at one time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 128 }), fc.integer({ min: 1, max: 64 }), (count, courtCount) => {
      const format = { groupCount: Math.ceil(count / 9), qualifierCount: count < 4 ? 0 : 4 };
      const overrides = { format, hasThirdPlaceMatch: true, schedule: createSchedule(courtCount) };
      const { fixtures, bookings } = new CompetitionDriver('league', count, overrides).playFixtures()
        .tournament;
      const uses = fixtures.flatMap(({ id, slots }) => {
        const { startEpochMs, courtIndex } = bookings.get(id)!;
        return [`court ${courtIndex}`, ...slots].map((resource) => `${startEpochMs} ${resource}`);
      });
      expect(new Set(uses).size).toBe(uses.length);
      expect([...bookings.values()].every((booking) => booking.courtIndex < courtCount)).toBe(true);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it.each(['9:30', '09.30', '0930', '930'])('reads the start time "%s"', (text) => {
  expect(parseStartTime(text, new Date(2027, 0, 10, 17).getTime())).toBe(
    new Date(2027, 0, 10, 9, 30).getTime(),
  );
});

it.each(['', '24:00', '9:60', 'noon'])('refuses the start time "%s"', (text) => {
  expect(parseStartTime(text, 0)).toBeNaN();
});
