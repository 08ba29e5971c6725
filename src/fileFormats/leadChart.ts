import { createRange, getItem } from '../domain/core/arrays';
import { getLeadHistory, type LeadHistory } from '../domain/match/leadHistory';
import type { MatchSession } from '../domain/match/session';
import type { Translator } from '../translations/translator';

/** With more periods than this, only the first and the last are named. */
const MAX_LABELLED_PERIOD_COUNT = 5;
/** A longer match is sampled, since a bar would be under two points wide on a phone. */
const MAX_BAR_COUNT = 200;

/** Positions and sizes are fractions of the chart's width and height, from its top left corner. */
export interface LeadBar {
  sideIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Side 0 is above the axis, which is at half height. Time runs left to right, and each period has the same width. */
export interface LeadChart {
  bars: LeadBar[];
  /** The `x` of each line between two periods. */
  dividerPositions: number[];
  periodLabels: string[];
  /** False when `periodLabels` names only the two ends. */
  isEveryPeriodLabelled: boolean;
  /** "6 lead changes · biggest lead 8". */
  caption: string;
}

function createBars({ leads, periods, biggestLead }: LeadHistory): LeadBar[] {
  const sampleRate = Math.min(1, MAX_BAR_COUNT / leads.length);
  const bars = periods.flatMap(({ startIndex, endIndex }, position) => {
    const leadCount = endIndex - startIndex;
    const barCount = Math.ceil(leadCount * sampleRate);
    const width = 1 / barCount / periods.length;
    return createRange(barCount).map((barIndex): LeadBar => {
      // Each bar shows the last lead of its share of the period, so the last bar is the final lead.
      const lead = getItem(leads, startIndex + Math.ceil(((barIndex + 1) * leadCount) / barCount) - 1);
      const height = Math.abs(lead) / biggestLead / 2;
      const x = position / periods.length + barIndex * width;
      return { sideIndex: lead > 0 ? 0 : 1, x, y: lead > 0 ? 0.5 - height : 0.5, width, height };
    });
  });
  return bars.filter(({ height }) => height > 0);
}

/** Null where the lead never changed from zero, or has no meaning. */
export function createLeadChart(
  session: MatchSession,
  { translate, translateLabel }: Translator,
): LeadChart | null {
  const history = getLeadHistory(session);
  if (!history) return null;
  const { periods, leadChangeCount, biggestLead } = history;
  const isEveryPeriodLabelled = periods.length <= MAX_LABELLED_PERIOD_COUNT;
  return {
    bars: createBars(history),
    dividerPositions: periods.slice(1).map((_, index) => (index + 1) / periods.length),
    periodLabels: periods
      .filter((_, index) => isEveryPeriodLabelled || index === 0 || index === periods.length - 1)
      .map(({ periodIndex }) =>
        translateLabel(session.sport.engine.getPeriodLabel(periodIndex, session.rules)),
      ),
    isEveryPeriodLabelled,
    caption: [
      translate('report.lead.changes', { count: leadChangeCount }),
      translate('report.lead.biggest', { lead: biggestLead }),
    ].join(' · '),
  };
}
