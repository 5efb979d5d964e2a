/** Runs in the page. Lists text that is cut off, and controls that are too small for a thumb. */
export function layoutFaults() {
  const SLACK = 1.5;
  const faults = new Set();
  const describe = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [data-testid="map"]');

  /** Whether a box sticks out of something that hides it and cannot be scrolled. */
  function isClipped(element, box, [start, end], overflow) {
    for (let parent = element; parent; parent = parent.parentElement) {
      const rule = getComputedStyle(parent)[overflow];
      if (rule === "auto" || rule === "scroll") {
        return false;
      }
      const frame = parent.getBoundingClientRect();
      const sticksOut = box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
      if (sticksOut && (rule === "hidden" || parent === document.body)) {
        return true;
      }
    }
    return false;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const element = texts.currentNode.parentElement;
    const range = document.createRange();
    range.selectNode(texts.currentNode);
    const box = range.getBoundingClientRect();
    if (
      isShown(element) &&
      (isClipped(element, box, ["left", "right"], "overflowX") ||
        isClipped(element, box, ["top", "bottom"], "overflowY"))
    ) {
      faults.add(`cut off: ${describe(element)}`);
    }
  }

  for (const control of document.querySelectorAll("button, a, input, textarea, [role=switch]")) {
    if (isShown(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44) {
      faults.add(`too small: ${describe(control)}`);
    }
  }
  return [...faults];
}
