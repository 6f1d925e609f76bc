/**
 * Runs in the page. Scales all text as a phone's text size setting does. The browser has no such setting and drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from the React element behind each node.
 */
export function scaleText(fontScale) {
  function getScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  for (const element of document.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
