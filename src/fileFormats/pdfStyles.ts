import { colors, darkColors } from '../theme/tokens';
import { safeHtml } from './html';

/** Heights in CSS pixels, which `pdfLog.ts` adds up to fill a page. */
export const LOG_LINE_HEIGHT = 15;
export const LOG_ROW_PADDING = 7;

export const PDF_STYLES = safeHtml`<style>
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 12px/16px -apple-system, Roboto, Arial, sans-serif; color: ${colors.title}; overflow-wrap: anywhere; }
  h2 { margin: 18px 0 6px; font-size: 15px; break-after: avoid; }
  h2 small { margin: 0 8px; font-size: 11px; font-weight: normal; color: ${colors.caption}; }
  table { width: 100%; margin-bottom: 8px; border-collapse: collapse; }
  tr, .unbroken { break-inside: avoid; }
  th, td { padding: 4px 8px; border-bottom: 1px solid ${colors.border}; text-align: start; vertical-align: top; }
  thead th { background: ${colors.inset}; font-size: 11px; color: ${colors.body}; }
  .number { text-align: center; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .muted { color: ${colors.caption}; }
  .hero { padding: 16px 20px; border-radius: 8px; background: ${darkColors.page}; color: ${colors.white}; text-align: center; }
  .hero p { margin: 0; font-size: 13px; line-height: 18px; }
  .hero h1 { margin: 12px 0; font-size: 30px; line-height: 34px; }
  .scoreLine { display: flex; align-items: flex-start; gap: 16px; margin: 12px 0; }
  .scoreLine h1 { margin: 6px 0; font-size: 46px; line-height: 52px; white-space: nowrap; }
  .side { flex: 1; font-size: 16px; line-height: 20px; font-weight: bold; }
  .badge { display: block; width: 64px; height: 64px; margin: 0 auto 6px; border-radius: 14px; font-size: 30px; line-height: 64px; text-align: center; }
  td .badge { display: inline-block; width: 16px; height: 16px; margin: 0; margin-inline-end: 6px; border-radius: 4px; font-size: 9px; line-height: 16px; vertical-align: top; }
  .facts { display: flex; gap: 24px; justify-content: center; margin-top: 8px; }
  .chart { display: block; width: 100%; height: 100px; }
  .chartLabels { display: flex; justify-content: space-between; }
  .chartLabels.everyPeriod { justify-content: space-around; }
  .legend { margin: 2px 0; }
  .rules { columns: 2; column-gap: 24px; }
  .rule { display: flex; justify-content: space-between; gap: 12px; padding: 3px 0; border-bottom: 1px solid ${colors.border}; font-size: 11px; break-inside: avoid; }
  .rule b { white-space: pre-line; text-align: end; overflow-wrap: normal; }
  .logPage { break-before: page; }
  .logPage h2 { margin-top: 0; }
  .logPage th, .logPage td { padding: ${(LOG_ROW_PADDING - 1) / 2}px 8px; font-size: 11px; line-height: ${LOG_LINE_HEIGHT}px; }
  .logPage .number { width: 68px; }
  .period th { background: ${colors.accentFill}; color: ${colors.accentText}; }
  .uncounted { background: ${colors.warningFill}; }
  .uncounted b { text-decoration: line-through; }
  .note { color: ${colors.warning}; }
</style>`;
