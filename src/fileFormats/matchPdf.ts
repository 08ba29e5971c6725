import { createRange } from '../domain/core/arrays';
import type { TeamSnapshot } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { getTextColorOn } from '../theme/contrast';
import { getBackdropColors, getChartColor } from '../theme/sideColors';
import { colors } from '../theme/tokens';
import { formatRuleRows } from '../translations/ruleRows';
import type { Translator } from '../translations/translator';
import type { Crests } from './crests';
import { createPngDataUri, safeHtml, type Html } from './html';
import { createLeadChart } from './leadChart';
import { createMatchReport, type MatchReport, type ReportSide } from './matchReport';
import { createLogPages } from './pdfLog';
import { PDF_STYLES } from './pdfStyles';

/** How many characters of period scores fit across a page, counting 3 for the gap after each. */
const BREAKDOWN_CHARACTER_COUNT = 70;

interface PdfContext {
  session: MatchSession;
  report: MatchReport;
  crests: Crests;
  translator: Translator;
}

function createBadge({ name, colorPrimary, crestFileName }: TeamSnapshot, crests: Crests): Html {
  const crest = crestFileName === undefined ? undefined : crests.get(crestFileName);
  if (crest) return safeHtml`<img class="badge" alt="" src="${createPngDataUri(crest)}">`;
  const [initial = ''] = name;
  return safeHtml`<span class="badge" style="background:${colorPrimary};color:${getTextColorOn(colorPrimary)}">${initial.toUpperCase()}</span>`;
}

function createHero({ report, crests }: PdfContext): Html {
  const { headToHead, caption, title, resultText, sides, facts } = report;
  const createSide = ({ team }: ReportSide): Html =>
    safeHtml`<div class="side">${createBadge(team, crests)}<bdi>${team.name}</bdi></div>`;
  const headline = headToHead
    ? safeHtml`<div class="scoreLine" dir="ltr">${createSide(headToHead[0])}<h1>${headToHead[0].scoreText} – ${headToHead[1].scoreText}</h1>${createSide(headToHead[1])}</div>`
    : safeHtml`<h1>${title}</h1>`;
  const backdrop = getBackdropColors(sides.map((side) => side.team.colorPrimary)).join(',');
  return safeHtml`<header class="hero" style="background-image:linear-gradient(to right,${backdrop})">
<p>${caption}</p>${headline}<p><b>${resultText}</b></p></header>
<div class="facts">${facts.map(({ name, value }) => safeHtml`<span><span class="muted">${name}</span> <b>${value}</b></span>`)}</div>`;
}

function createNumberCells(tagName: 'th' | 'td', values: readonly (string | number)[]): Html[] {
  return values.map((value) => safeHtml`<${tagName} class="number"><bdi>${value}</bdi></${tagName}>`);
}

/** Periods that do not fit across the page continue in further tables; the first table has the totals. */
function createBreakdown({
  report: { sides, periodHeadings },
  crests,
  translator,
}: PdfContext): Html | false {
  const cellTexts = [...periodHeadings, ...sides.flatMap((side) => side.periodTexts)];
  const cellLength = cellTexts.reduce((longest, text) => Math.max(longest, text.length), 0);
  const columnCount = Math.max(1, Math.floor(BREAKDOWN_CHARACTER_COUNT / (cellLength + 3)));
  const tables = createRange(Math.max(1, Math.ceil(periodHeadings.length / columnCount))).map(
    (tableIndex) => {
      const getColumns = (texts: string[]): string[] =>
        texts.slice(tableIndex * columnCount, (tableIndex + 1) * columnCount);
      const isFirst = tableIndex === 0;
      const headings = [
        ...getColumns(periodHeadings),
        ...(isFirst ? [translator.translate('report.total')] : []),
      ];
      const rows = sides.map(
        ({
          team,
          periodTexts,
          scoreText,
        }) => safeHtml`<tr><td>${isFirst && createBadge(team, crests)}<b><bdi>${team.name}</bdi></b></td>
${createNumberCells('td', getColumns(periodTexts))}${isFirst && safeHtml`<td class="number" dir="ltr"><b>${scoreText}</b></td>`}</tr>`,
      );
      return safeHtml`<table><thead><tr><th></th>${createNumberCells('th', headings)}</tr></thead><tbody>${rows}</tbody></table>`;
    },
  );
  return sides.length > 0 && safeHtml`<h2>${translator.translate('report.tab.summary')}</h2>${tables}`;
}

function createChart({ session, translator }: PdfContext): Html | null {
  const chart = createLeadChart(session, translator);
  if (!chart) return null;
  const teams = session.match.sides.map((side) => side.teamSnapshot);
  const legends = teams.map(
    (team, index) =>
      safeHtml`<div class="legend"><span style="color:${getChartColor(team.colorPrimary)}">${index === 0 ? '▲' : '▼'}</span> <bdi>${team.name}</bdi></div>`,
  );
  const paths = teams.map((team, index) => {
    const outlines = chart.bars
      .filter(({ sideIndex }) => sideIndex === index)
      .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}H${x}Z`);
    return safeHtml`<path d="${outlines.join('')}" fill="${getChartColor(team.colorPrimary)}"/>`;
  });
  const gridPath = `M0 0.5H1${chart.dividerPositions.map((x) => `M${x} 0V1`).join('')}`;
  return safeHtml`<section class="unbroken"><h2>${translator.translate('report.lead.title')}<small>${chart.caption}</small></h2>
${legends.slice(0, 1)}
<svg class="chart" viewBox="0 0 1 1" preserveAspectRatio="none">${paths}
<path d="${gridPath}" fill="none" stroke="${colors.fieldBorder}" vector-effect="non-scaling-stroke"/></svg>
${legends.slice(1)}
<div dir="ltr" class="chartLabels muted ${chart.isEveryPeriodLabelled && 'everyPeriod'}">${chart.periodLabels.map((label) => safeHtml`<bdi>${label}</bdi>`)}</div></section>`;
}

function createPlayerTables({
  report: { playerGroups, tallyHeadings },
  translator,
}: PdfContext): Html | false {
  const tables = playerGroups.map(({ side, players }) => {
    const rows = players.map(
      ({ name, tallies }) => safeHtml`<tr><td>${name}</td>${createNumberCells('td', tallies)}</tr>`,
    );
    return safeHtml`<table class="unbroken"><thead><tr><th style="width:40%"><bdi>${side.team.name}</bdi></th>${createNumberCells('th', tallyHeadings)}</tr></thead><tbody>${rows}</tbody></table>`;
  });
  return tables.length > 0 && safeHtml`<h2>${translator.translate('report.tab.players')}</h2>${tables}`;
}

function createRules({ session, translator }: PdfContext): Html {
  const rows = formatRuleRows(session.sport, session.rules, translator).map(
    ({ name, value }) => safeHtml`<div class="rule"><span>${name}</span><b>${value}</b></div>`,
  );
  return safeHtml`<section class="unbroken"><h2>${translator.translate('report.tab.rules')}</h2><div class="rules">${rows}</div></section>`;
}

/** A document for `Printing.renderPdf`. It inlines `crests`, and its content security policy forbids every request. */
export function createMatchPdfHtml(session: MatchSession, crests: Crests, translator: Translator): string {
  const report = createMatchReport(session, translator);
  const context = { session, report, crests, translator };
  return safeHtml`<!DOCTYPE html>
<html lang="${translator.language}" dir="${translator.isRightToLeft ? 'rtl' : 'ltr'}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${report.title}</title>${PDF_STYLES}</head><body>
${createHero(context)}${createBreakdown(context)}${createChart(context)}${createPlayerTables(context)}${createRules(context)}
<p class="muted">${translator.translate('report.madeWith')}</p>
${createLogPages(session, report.title, translator)}</body></html>`.markup;
}
