import { getLeadHistory, type LeadHistory } from '../domain/match/leadHistory';
import type { MatchSession } from '../domain/match/session';
import type { Translator } from '../translations/translator';

/** The chart's coordinate space. Whoever draws it stretches it to fit. */
export const CHART_WIDTH = 1000;
export const CHART_HEIGHT = 100;
/** With more periods than this, only the first and the last are named. */
const MAX_LABELLED_PERIOD_COUNT = 5;

/** SVG path data, with side 0 above the axis. Time runs left to right, and each period has the same width. */
export interface LeadChart {
  /** One filled path for each side. */
  sidePaths: [string, string];
  /** The axis, and the lines between periods. */
  gridPath: string;
  periodLabels: string[];
  /** False when `periodLabels` names only the two ends. */
  isEveryPeriodLabelled: boolean;
  /** "6 lead changes · biggest lead 8". */
  caption: string;
}

function createSidePath({ leads, periods, biggestLead }: LeadHistory, sign: 1 | -1): string {
  const axisY = CHART_HEIGHT / 2;
  const steps = periods.flatMap(({ startIndex, endIndex }, position) =>
    leads.slice(startIndex, endIndex).map((lead, index) => {
      const endX = ((position + (index + 1) / (endIndex - startIndex)) / periods.length) * CHART_WIDTH;
      const y = axisY - (Math.sign(lead) === sign ? (lead / biggestLead) * axisY : 0);
      return `V${y.toFixed(1)}H${endX.toFixed(1)}`;
    }),
  );
  return `M0 ${axisY}${steps.join('')}V${axisY}Z`;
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
  const dividers = periods
    .slice(1)
    .map((_, index) => `M${(((index + 1) / periods.length) * CHART_WIDTH).toFixed(1)} 0V${CHART_HEIGHT}`);
  return {
    sidePaths: [createSidePath(history, 1), createSidePath(history, -1)],
    gridPath: `M0 ${CHART_HEIGHT / 2}H${CHART_WIDTH}${dividers.join('')}`,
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
