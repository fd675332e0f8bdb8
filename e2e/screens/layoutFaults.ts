/** Runs in the page, so it holds all that it needs. Lists text that cannot be read. */
export function layoutFaults(): string[] {
  const SLACK = 2;
  /** The least that fixed headers and footers must leave to scroll in. */
  const LEAST_ROOM = 96;
  /** The share of a text that must show before an ellipsis. */
  const LEAST_SHOWN = 0.5;
  const CONTROL = 'button, [role=button], [role=radio], [role=checkbox]';
  const faults = new Set<string>();
  const dialogs = document.querySelectorAll('[role$=dialog]');
  const root = dialogs[dialogs.length - 1] ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({
      visibilityProperty: true,
      opacityProperty: true,
    }) && !element.closest('[aria-hidden=true], [aria-label="Garden map"]');
  const scrolls = (overflow: string) => /auto|scroll/.test(overflow);
  const sticksOutSideways = (box: DOMRect, frame: DOMRect) =>
    box.left < frame.left - SLACK || box.right > frame.right + SLACK;
  // A font's box is taller than its letters, so a quarter of a line is spared.
  const sticksOutAtEnds = (line: DOMRect, frame: DOMRect) =>
    line.top + line.height / 4 < frame.top ||
    line.bottom - line.height / 4 > frame.bottom;

  function linesOf(text: Node, from = 0, to = text.textContent?.length ?? 0) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    return [...range.getClientRects()].filter(line => line.width > 0);
  }

  /** Whether a frame hides part of it, where no scrolling brings it out. */
  function isClipped(word: DOMRect, element: Element): boolean {
    let [sideways, atEnds] = [true, true];
    for (let at: Element | null = element; at; at = at.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(at);
      const frame = at.getBoundingClientRect();
      if (scrolls(overflowX)) sideways = false;
      if (scrolls(overflowY)) atEnds = false;
      const holds = at.matches(CONTROL);
      if (sideways && (holds || overflowX !== 'visible'))
        if (sticksOutSideways(word, frame)) return true;
      if (atEnds && (holds || overflowY !== 'visible'))
        if (sticksOutAtEnds(word, frame)) return true;
    }
    return false;
  }

  const shareBeforeEllipsis = (element: Element) =>
    getComputedStyle(element).textOverflow === 'ellipsis'
      ? Math.min(
          element.clientWidth / element.scrollWidth,
          element.clientHeight / element.scrollHeight
        )
      : 1;

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: text } = texts;
    const { parentElement: element, textContent: words } = text;
    if (!element || !words || !isShown(element)) continue;
    const shown = shareBeforeEllipsis(element);
    if (shown < LEAST_SHOWN) faults.add(`Mostly cut off: ${words}`);
    for (const { 0: word, index } of words.matchAll(/[\p{L}\d’']+/gu)) {
      const pieces = linesOf(text, index, index + word.length);
      if (shown === 1 && pieces.some(piece => isClipped(piece, element)))
        faults.add(`Clipped: ${words}`);
      else if (new Set(pieces.map(piece => piece.top)).size > 1)
        faults.add(`Broken in the middle of "${word}": ${words}`);
    }
  }

  for (const element of root.querySelectorAll('div')) {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (!scrolls(overflowY) || scrolls(overflowX) || !isShown(element))
      continue;
    if (element.scrollWidth > element.clientWidth + SLACK)
      faults.add('Wider than the screen');
    if (element.clientHeight < Math.min(LEAST_ROOM, element.scrollHeight))
      faults.add(`Only ${element.clientHeight} px are left to scroll in`);
  }
  return [...faults];
}
