/**
 * Runs in the page. Describes each text that is clipped, leaves the viewport, overlaps other text
 * or wraps inside a number. Text inside `displacedSelector` is out of view by design.
 */
export function findTextFaults(displacedSelector: string | undefined) {
  const TOLERANCE_PX = 1;
  /** A line box includes blank space above and below its glyphs. */
  const LINE_INSET_RATIO = 0.2;
  /** These cover other content by design. */
  const OVERLAY_SELECTOR =
    '[role=alert], [role=alertdialog], [role=dialog], [aria-label="Pinned result"]';
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;
  type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

  const faults = new Set<string>();

  function getLineBoxes(node: Text, startIndex = 0, endIndex = node.length): Box[] {
    const range = document.createRange();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => {
        const inset = height * LINE_INSET_RATIO;
        return { left, right, top: top + inset, bottom: bottom - inset };
      });
  }

  /** Returns the part of `box` that is in view. Scrolling and an ellipsis are not faults. */
  function clipToAncestors(node: Text, box: Box) {
    const visibleBox = { ...box };
    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      const bounds = element.getBoundingClientRect();
      const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      for (const { start, end, overflow } of AXES) {
        if (style[overflow] === 'visible') continue;
        const excess = Math.max(bounds[start] - visibleBox[start], visibleBox[end] - bounds[end]);
        if (excess > TOLERANCE_PX && style[overflow] !== 'auto' && !hasEllipsis) {
          faults.add(`Clipped: "${node.data}"`);
        }
        const clamp = (value: number) => Math.min(Math.max(value, bounds[start]), bounds[end]);
        visibleBox[start] = clamp(visibleBox[start]);
        visibleBox[end] = clamp(visibleBox[end]);
      }
    }
    return visibleBox;
  }

  function checkNumbers(node: Text) {
    for (const { 0: number, index } of node.data.matchAll(/\d[\d.,]*\d/g)) {
      const lineTops = getLineBoxes(node, index, index + number.length).map(({ top }) => top);
      if (new Set(lineTops).size > 1) faults.add(`Wraps inside a number: "${node.data}"`);
    }
  }

  function isOverlapping(first: Box, second: Box) {
    return AXES.every(
      ({ start, end }) =>
        Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE_PX,
    );
  }

  const lines: { node: Text; box: Box; overlay: Element | null }[] = [];
  const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    if (displacedSelector && element.closest(displacedSelector)) continue;
    checkNumbers(node);
    // Words exclude the spaces that hang past the end of a wrapped line.
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      for (const box of getLineBoxes(node, index, index + word.length)) {
        const overlay = element.closest(OVERLAY_SELECTOR);
        lines.push({ node, box: clipToAncestors(node, box), overlay });
      }
    }
  }

  for (const [index, line] of lines.entries()) {
    for (const other of lines.slice(index + 1)) {
      const isComparable = line.node !== other.node && line.overlay === other.overlay;
      if (isComparable && isOverlapping(line.box, other.box)) {
        faults.add(`Overlap: "${line.node.data}" and "${other.node.data}"`);
      }
    }
  }

  for (const input of document.querySelectorAll<HTMLInputElement>('input[inputmode=decimal]')) {
    if (input.scrollWidth - input.clientWidth > TOLERANCE_PX) {
      faults.add(`Clipped in its field: "${input.value}"`);
    }
  }
  return [...faults];
}
