/** Runs in the page. Lists text that is cut off or overlaps, and controls that are small or out of reach. */
export function layoutFaults({ wholeWords }: { wholeWords: boolean }): string[] {
  const SLACK = 1.5;
  const faults = [];
  const shown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest("[aria-hidden=true]");
  const scrollerOf = (element) => {
    for (let at = element; at; at = at.parentElement)
      if (/auto|scroll/.test(getComputedStyle(at).overflowY)) return at;
    return null;
  };
  const rectsOf = (node, from, to) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  };

  // Word by word: a space at the end of a line hangs outside its box, and harms nothing.
  const wordRectsOf = (node) =>
    [...node.data.matchAll(/\S+/g)].flatMap((word) =>
      rectsOf(node, word.index, word.index + word[0].length),
    );

  const texts = [];
  const walker = document.createTreeWalker(
    document.querySelector("[role=dialog]") ?? document.getElementById("root"),
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (node.data.trim() && shown(node.parentElement))
      texts.push({ node, rects: wordRectsOf(node), scroller: scrollerOf(node.parentElement) });
  }
  if (texts.length === 0) faults.push("the screen is empty");

  for (const { node, rects, scroller } of texts) {
    const bottom = Math.max(...rects.map((rect) => rect.bottom));
    const left = Math.min(...rects.map((rect) => rect.left));
    const right = Math.max(...rects.map((rect) => rect.right));
    for (let box = node.parentElement; box; box = box.parentElement) {
      const edge = box.getBoundingClientRect();
      const style = getComputedStyle(box);
      const bounds =
        style.overflowX !== "visible" || style.backgroundColor !== "rgba(0, 0, 0, 0)" || box.role;
      const scrolls = scroller && box.contains(scroller);
      const outside =
        left < edge.left - SLACK ||
        right > edge.right + SLACK ||
        (!scrolls && bottom > edge.bottom + 3);
      if (bounds && outside) faults.push(`cut off: ${node.data}`);
    }
    for (const word of wholeWords ? node.data.matchAll(/[\p{Script=Latin}\d]+/gu) : []) {
      const lines = new Set(
        rectsOf(node, word.index, word.index + word[0].length).map((rect) =>
          Math.round(rect.bottom),
        ),
      );
      if (lines.size > 1) faults.push(`word broken: ${word[0]}`);
    }
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 4;
  texts.forEach((one, index) => {
    for (const other of texts.slice(index + 1)) {
      if (
        one.scroller === other.scroller &&
        one.rects.some((a) => other.rects.some((b) => overlap(a, b)))
      ) {
        faults.push(`overlap: ${one.node.data} / ${other.node.data}`);
      }
    }
  });

  for (const control of document.querySelectorAll(
    "button, input, [role=radio], [role=tab], [role=slider]",
  )) {
    if (!shown(control)) continue;
    const { width, height, left, right, bottom } = control.getBoundingClientRect();
    const name = control.getAttribute("data-testid") ?? control.textContent;
    if (Math.min(width, height) < 44) faults.push(`too small: ${name}`);
    const room = scrollerOf(control.parentElement)?.clientHeight;
    const reachable = room === undefined ? bottom <= innerHeight + SLACK : room >= 100;
    if (left < -SLACK || right > innerWidth + SLACK || !reachable)
      faults.push(`out of reach: ${name}`);
  }
  return [...new Set(faults)];
}
