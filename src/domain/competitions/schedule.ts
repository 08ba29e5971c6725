import { MINUTE_MS } from '../core/durations';
import type { Schedule } from './competitionRules';
import type { Round } from './fixture';

export interface Booking {
  courtIndex: number;
  startEpochMs: number;
}

/**
 * Books each fixture, in playing order, into the first time slot that has a free court and follows both
 * participants' earlier fixtures. A knockout round starts after everything before it. Results never move a booking.
 */
export function createBookings(rounds: readonly Round[], schedule: Schedule): Map<string, Booking> {
  const bookings = new Map<string, Booking>();
  const bookedCourtCounts: number[] = [];
  const nextFreeTimeSlots = new Map<unknown, number>();
  const isFull = (timeSlot: number): boolean => bookedCourtCounts[timeSlot] === schedule.courtCount;
  let firstOpenTimeSlot = 0;

  for (const { fixtures } of rounds) {
    if (fixtures[0]?.stage === 'knockout') firstOpenTimeSlot = bookedCourtCounts.length;
    for (const fixture of fixtures) {
      if (fixture.status === 'bye') continue;
      const participantIndexes = fixture.stage === 'league' ? fixture.slots : [];
      let timeSlot = Math.max(
        firstOpenTimeSlot,
        ...participantIndexes.map((participantIndex) => nextFreeTimeSlots.get(participantIndex) ?? 0),
      );
      while (isFull(timeSlot)) timeSlot += 1;
      const courtIndex = bookedCourtCounts[timeSlot] ?? 0;
      bookedCourtCounts[timeSlot] = courtIndex + 1;
      while (isFull(firstOpenTimeSlot)) firstOpenTimeSlot += 1;
      for (const participantIndex of participantIndexes)
        nextFreeTimeSlots.set(participantIndex, timeSlot + 1);
      const startEpochMs = schedule.startEpochMs + timeSlot * schedule.slotMinutes * MINUTE_MS;
      bookings.set(fixture.id, { courtIndex, startEpochMs });
    }
  }
  return bookings;
}

/** Two courts and 20-minute slots, from the next half hour. */
export function createDefaultSchedule(nowMs: number): Schedule {
  const halfHourMs = 30 * MINUTE_MS;
  return { courtCount: 2, slotMinutes: 20, startEpochMs: Math.ceil(nowMs / halfHourMs) * halfHourMs };
}

/** The instant of `text` ("9:30", "09.30", "0930" or "9") on the local day of `dayEpochMs`. NaN when invalid. */
export function parseStartTime(text: string, dayEpochMs: number): number {
  const [, hours, minutes = '0'] = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return new Date(dayEpochMs).setHours(Number(hours), Number(minutes), 0, 0);
}

/** Moves by local calendar days, which are not all 24 hours long. */
export function addDays(epochMs: number, dayCount: number): number {
  const date = new Date(epochMs);
  return date.setDate(date.getDate() + dayCount);
}
