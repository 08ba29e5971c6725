import { listLogEntries, type MatchLogEntry } from '../domain/match/logEntries';
import { getSideNames } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { formatEventClock, formatLogEntry, formatReversal } from '../translations/eventText';
import { formatTimeOfDay, formatVideoPosition } from '../translations/formatClock';
import type { Translator } from '../translations/translator';
import { safeHtml, type Html } from './html';
import { LOG_LINE_HEIGHT, LOG_ROW_PADDING } from './pdfStyles';

/** The height for rows on an A4 page, in CSS pixels, at the larger scale at which iOS prints. */
const PAGE_HEIGHT = 860;
/** A cautious estimate of what fits on one line of the event column. */
const LINE_CHARACTER_COUNT = 70;
const ROW_HEIGHT = LOG_LINE_HEIGHT + LOG_ROW_PADDING;

interface LogRow {
  markup: Html;
  height: number;
}

function createEntryRow(session: MatchSession, entry: MatchLogEntry, translator: Translator): LogRow {
  const { event, step, reversals } = entry;
  const { videoStartEpochMs } = session.match;
  const { title, caption, score, note } = formatLogEntry(session, entry, translator);
  const notes = [
    ...(note === null ? [] : [note]),
    ...reversals.map((reversal) => formatReversal(session, reversal, translator)),
  ];
  const lineCount = [title + caption, ...notes].reduce(
    (count, line) => count + Math.ceil(line.length / LINE_CHARACTER_COUNT),
    0,
  );
  const videoPosition =
    videoStartEpochMs !== undefined &&
    formatVideoPosition((step?.event ?? event).wallTime - videoStartEpochMs);
  const markup = safeHtml`<tr class="${step?.rejection === null ? '' : 'uncounted'}">
<td class="number">${formatEventClock(session, event)}</td>
<td class="number muted">${formatTimeOfDay(event.wallTime, true)}</td>
${videoPosition && safeHtml`<td class="number" dir="ltr">${videoPosition}</td>`}
<td><b>${title}</b>${caption && safeHtml`<span class="muted"> · ${caption}</span>`}${notes.map((text) => safeHtml`<div class="note">${text}</div>`)}</td>
<td class="number" dir="ltr">${score}</td></tr>`;
  return { markup, height: lineCount * LOG_LINE_HEIGHT + LOG_ROW_PADDING };
}

/** The rows of each page. A page starts with the heading of its period, and never ends with one. */
function paginateLog(session: MatchSession, translator: Translator): Html[][] {
  const pages: Html[][] = [];
  let rows: Html[] = [];
  let freeHeight = 0;
  let lastPeriodIndex: number | null = null;
  for (const entry of listLogEntries(session)) {
    const { periodIndex } = entry.event;
    const row = createEntryRow(session, entry, translator);
    if (row.height + (periodIndex === lastPeriodIndex ? 0 : ROW_HEIGHT) > freeHeight) {
      rows = [];
      pages.push(rows);
      freeHeight = PAGE_HEIGHT;
      lastPeriodIndex = null;
    }
    if (periodIndex !== lastPeriodIndex) {
      const periodLabel = session.sport.engine.getPeriodLabel(periodIndex, session.rules);
      const heading = translator.translateLabel(periodLabel, getSideNames(session.match));
      rows.push(safeHtml`<tr class="period"><th colspan="5">${heading}</th></tr>`);
      freeHeight -= ROW_HEIGHT;
      lastPeriodIndex = periodIndex;
    }
    rows.push(row.markup);
    freeHeight -= row.height;
  }
  return pages;
}

/** The whole log, oldest first. Each page is a table of its own, because WebKit does not repeat a `thead` in print. */
export function createLogPages(session: MatchSession, matchTitle: string, translator: Translator): Html[] {
  const { translate } = translator;
  const header = safeHtml`<thead><tr>
<th class="number">${translate('report.pdf.clock')}</th>
<th class="number">${translate('report.pdf.time')}</th>
${session.match.videoStartEpochMs !== undefined && safeHtml`<th class="number">${translate('report.pdf.video')}</th>`}
<th>${translate('report.pdf.event')}</th>
<th class="number">${session.match.sides.length === 2 && translate('report.pdf.score')}</th></tr></thead>`;
  const title = translate('report.tab.log');
  return paginateLog(session, translator).map(
    (rows, pageIndex, pages) => safeHtml`<section class="logPage">
<h2>${title}<small>${matchTitle} · <bdi dir="ltr">${pageIndex + 1}/${pages.length}</bdi></small></h2>
<table>${header}<tbody>${rows}</tbody></table></section>`,
  );
}
