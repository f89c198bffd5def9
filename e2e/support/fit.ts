/**
 * Runs in the page. Lists the text that leaves the window or its box, ends in an ellipsis or breaks
 * inside a word. Text within `previews` is meant to be cut short.
 */
export function misfitText(previews: string): string[] {
  const SLACK = 2;

  function rectsOf(text: Node, start: number, end: number): DOMRect[] {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function faultOf(text: Text, owner: Element): string | undefined {
    // Word by word, since the space at the end of a line hangs outside its box.
    const words = [...text.data.matchAll(/[^\s\p{Pd}/@.]+/gu)].map(({ 0: word, index }) => ({
      word,
      rects: rectsOf(text, index, index + word.length),
    }));
    const rects = words.flatMap((each) => each.rects);
    for (let box: Element | null = owner; box; box = box.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      if (/auto|scroll/.test(overflowX)) break;
      const { left, right, bottom, width } = box.getBoundingClientRect();
      // A holder of absolutely placed children, or text for screen readers alone.
      if (width <= 1) break;
      const isWider = rects.some((rect) => rect.left < left - SLACK || rect.right > right + SLACK);
      const binds = box === owner || overflowX !== 'visible' || box.matches('[tabindex="0"]');
      if (isWider && binds) return 'too wide';
      if (/auto|scroll/.test(overflowY)) break;
      const isTaller = rects.some((rect) => rect.top + rect.height / 2 > bottom);
      if (isTaller && overflowY !== 'visible') return 'too tall';
    }
    const isBroken = ({ word, rects }: (typeof words)[number]) =>
      word.length < 24 && new Set(rects.map(({ top }) => top)).size > 1;
    return words.some(isBroken) ? 'broken inside a word' : undefined;
  }

  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const owner = text.parentElement;
    if (!owner?.checkVisibility() || owner.closest(previews)) continue;
    const fault = faultOf(text, owner);
    if (fault) faults.push(`${fault}: ${text.data}`);
  }
  return faults;
}
