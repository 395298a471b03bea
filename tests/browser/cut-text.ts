/**
 * Runs in the page. Lists text that is cut short or sticks out of a box around it, and with
 * `wholeWords` also words that had to be broken in the middle.
 */
export function findCutText(wholeWords: boolean): string[] {
  const SLACK = 1.5;
  const found = new Set<string>();
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const range = document.createRange();

  function sticksOut(line: DOMRect, element: Element) {
    // The letters of a fallback font can be taller than their line.
    const spare = parseFloat(getComputedStyle(element).fontSize) / 2;
    let [across, down] = [true, true];
    for (let box: Element | null = element; box && across; box = box.parentElement) {
      const { overflowX, overflowY, display, position } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      if (overflowX === 'auto') across = false;
      if (overflowY === 'auto') down = false;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (across && (line.left < left - SLACK || line.right > right + SLACK)) return true;
      if (down && (line.top < top - spare || line.bottom > bottom + spare)) return true;
      if (position === 'fixed') break;
    }
    return false;
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const element = node.parentElement;
    const text = node.textContent ?? '';
    if (!text.trim() || !element?.checkVisibility({ opacityProperty: true })) continue;
    // A screen below the open one, or the first value of a field.
    if (element.closest('[aria-hidden=true] [role=main], textarea')) continue;
    for (const word of wholeWords ? text.matchAll(/\p{L}{2,}/gu) : []) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const [first, ...rest] = range.getClientRects();
      if (rest.some((it) => it.top > (first?.bottom ?? 0) - it.height / 2))
        found.add(`broken: ${word[0]}`);
    }
    range.setStart(node, text.length - text.trimStart().length);
    range.setEnd(node, text.trimEnd().length);
    const { left, right } = element.getBoundingClientRect();
    const all = range.getBoundingClientRect();
    // A space at the end of a line hangs outside its box, so the box stands in for wrapped text.
    const wraps =
      range.getClientRects().length > 1 && element.scrollWidth <= element.clientWidth + SLACK;
    const line = wraps ? new DOMRect(left, all.top, right - left, all.height) : all;
    if (sticksOut(line, element)) found.add(`cut: ${text.slice(0, 60)}`);
  }
  return [...found];
}
