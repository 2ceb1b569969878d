/** Runs in the page: scales text as a phone's setting does, once for each element. */
export function enlargeText(factor) {
  const holdsText = (element) =>
    element.matches('input, textarea, select') ||
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  // Icons are glyphs too, but a phone does not scale them.
  const sized = [...document.querySelectorAll('body :not([data-enlarged], [style*="ionicons"])')]
    .filter(holdsText)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, sizes: { fontSize, lineHeight } };
    });
  for (const { element, sizes } of sized) {
    element.dataset.enlarged = '';
    for (const [name, size] of Object.entries(sizes))
      element.style[name] = size.replace(/[\d.]+/, (pixels) => pixels * factor);
  }
}
