import type { Page } from 'playwright-core';

/** Runs in the page. It is a string because the test runners add helpers to compiled functions. */
const AUDIT_SCRIPT = `(() => {
  const problems = new Set();
  const describeElement = (element) => '"' + (element.dataset.testid || element.ariaLabel || element.textContent).slice(0, 40) + '"';
  const findAll = (selector) => [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const isInScroller = (element) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX + overflowY)) return true;
    }
    return false;
  };
  const isOutside = (inner, outer) =>
    inner.left < outer.left - 1.5 || inner.right > outer.right + 1.5 || inner.top < outer.top - 1.5 || inner.bottom > outer.bottom + 1.5;
  const viewport = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };

  const untranslated = (document.body.innerText + findAll('[aria-label]').map((element) => element.ariaLabel)).match(/\\[missing[^\\]]*\\]|%\\{\\w+\\}/i);
  if (untranslated) problems.add('untranslated: ' + untranslated[0]);

  for (const element of findAll('button, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], input, textarea')) {
    const box = element.getBoundingClientRect();
    if (box.width < 43.5 || box.height < 43.5) problems.add('target under 44 pt: ' + describeElement(element));
    if (!isInScroller(element) && isOutside(box, viewport)) problems.add('control outside the window: ' + describeElement(element));
    const frame = element.closest('[data-testid^=side-column]') ?? element.closest('[data-testid=control-panel]');
    if (frame && !isInScroller(element) && isOutside(box, frame.getBoundingClientRect())) problems.add('control outside its panel: ' + describeElement(element));
  }

  for (const element of findAll('[data-testid$=-board] [dir]')) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    if (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + fontSize / 2) {
      problems.add('board text is cut: ' + describeElement(element));
    }
  }
  return [...problems];
})()`;

/** Lists missing translations, small or overflowing controls, and cut board text on the visible screen. */
export function auditPage(page: Page): Promise<string[]> {
  return page.evaluate(AUDIT_SCRIPT);
}
