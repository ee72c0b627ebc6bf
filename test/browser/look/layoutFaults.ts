/** Runs in the page. Lists what a driver could not tap, read or scroll to. */
export function layoutFaults(screen: HTMLElement): string[] {
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch]';
  const SMALLEST_CONTROL = 48;
  /** A longer word is a user's own, such as a code, and has to break somewhere. */
  const ORDINARY_WORD = /(?<!\S)[A-Za-z]{2,12}(?=[.,:?]?(\s|$))/g;
  const edges = screen.getBoundingClientRect();

  const scrolls = (element: Element) =>
    element.scrollHeight > element.clientHeight + 1 &&
    getComputedStyle(element).overflowY === 'auto';
  const canScrollTo = ({ parentElement: parent }: Element): boolean =>
    parent !== screen && (scrolls(parent!) || canScrollTo(parent!));

  function splitWords(text: Node) {
    const range = document.createRange();
    return [...text.textContent!.matchAll(ORDINARY_WORD)].flatMap(({ 0: word, index }) => {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      return lines.size > 1 ? `split across lines: ${word}` : [];
    });
  }

  return [...screen.querySelectorAll('*')].flatMap((element) => {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], svg')) return [];
    const box = element.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
    if (element.matches(CONTROLS))
      return Math.round(box.height) < SMALLEST_CONTROL ? `too small: ${name}` : [];
    if (scrolls(element) && box.height < SMALLEST_CONTROL) return `no room to scroll: ${name}`;
    if (element.children.length > 0 || !element.textContent) return [];
    if (box.right > edges.right + 1 || box.left < edges.left - 1) return `off the side: ${name}`;
    if (box.bottom > edges.bottom + 1 && !canScrollTo(element)) return `off the bottom: ${name}`;
    return [...element.childNodes].flatMap(splitWords);
  });
}
