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

  const isCovered = (element) => element.closest('[aria-hidden=true]') !== null;
  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || isCovered(element) || element.closest('[data-testid$=-board], textarea')) continue;
    for (const { 0: word, index } of node.data.matchAll(/(?<![/.]\\S*)[\\p{L}\\d:]{2,}/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) problems.add('word is split across lines: "' + word + '"');
    }
    if (!isInScroller(element) && isOutside(element.getBoundingClientRect(), viewport)) problems.add('text outside the window: ' + describeElement(element));
    const control = element.closest('button, [role=button], [role=radio], [role=tab]');
    if (control && isOutside(element.getBoundingClientRect(), control.getBoundingClientRect())) problems.add('text outside its control: ' + describeElement(element));
  }

  const [keyboard] = findAll('[data-testid=emulated-keyboard]');
  if (keyboard) {
    const isReachable = (element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + width / 2, top + height / 2));
    };
    const pinnedButtons = findAll('button').filter((button) => !isCovered(button) && !isInScroller(button) && !button.disabled && button.dataset.testid !== 'modal-backdrop');
    for (const element of [document.activeElement, ...pinnedButtons]) {
      if (!isReachable(element)) problems.add('out of reach with the keyboard open: ' + describeElement(element));
    }
  }
  return [...problems];
})()`;

/** Lists missing translations, small or overflowing controls, cut text, and what the keyboard hides on the visible screen. */
export function auditPage(page: Page): Promise<string[]> {
  return page.evaluate(AUDIT_SCRIPT);
}
