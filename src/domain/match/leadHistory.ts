import type { MatchSession } from './session';

interface LeadPeriod {
  periodIndex: number;
  /** The index in `leads` of the period's first value. */
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export interface LeadHistory {
  /** How far side 0 led side 1 after each change. */
  leads: number[];
  periods: LeadPeriod[];
  /** How often the lead passed from one side to the other. A tie in between is not a change. */
  leadChangeCount: number;
  biggestLead: number;
}

function countLeadChanges(leads: readonly number[]): number {
  const signs = leads.filter((lead) => lead !== 0).map(Math.sign);
  return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

/** Null unless the match has two sides and one of them has led. */
export function getLeadHistory(session: MatchSession): LeadHistory | null {
  if (session.match.sides.length !== 2) return null;
  const leads: number[] = [];
  const periods: LeadPeriod[] = [];
  for (const { event, after } of session.steps) {
    const { lead } = session.sport.engine.getRunningScore(after, session.rules);
    if (lead === null || lead === (leads.at(-1) ?? 0)) continue;
    const period = periods.at(-1);
    if (period?.periodIndex === event.periodIndex) period.endIndex++;
    else
      periods.push({ periodIndex: event.periodIndex, startIndex: leads.length, endIndex: leads.length + 1 });
    leads.push(lead);
  }
  if (leads.length === 0) return null;
  const biggestLead = leads.reduce((biggest, lead) => Math.max(biggest, Math.abs(lead)), 0);
  return { leads, periods, leadChangeCount: countLeadChanges(leads), biggestLead };
}
