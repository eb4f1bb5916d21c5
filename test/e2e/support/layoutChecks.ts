// These functions run in the page.

/** Applies what a phone does at a font scale of 2, including the app's `maxFontSizeMultiplier` values. */
export function doubleTextSize(maxFontScales) {
  const compactSelector =
    '[style*=linear-gradient], [data-testid=action-footer], [data-testid=trend-chart] [role=radio]';
  const getScale = (element, fontSize) => {
    if (element.closest('[role=tab]')) {
      return 1;
    }
    const isCompact =
      fontSize === 32 ||
      (element.closest(compactSelector) && !element.matches('input'));
    return isCompact ? maxFontScales.compact : maxFontScales.content;
  };
  const scaleElements = () => {
    for (const element of document.querySelectorAll(
      ':is([dir=auto], span, input, textarea):not([data-scaled])',
    )) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      // The browser's date input stands in for a system control.
      if (
        fontFamily.includes('Pretendard') &&
        !element.type?.startsWith('date')
      ) {
        const scale = getScale(element, parseFloat(fontSize));
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
    // react-native-web reports a fontScale of 1, so widths derived from it are doubled here.
    for (const field of document.querySelectorAll(
      '[style*=width]:has(> div > input[inputmode])',
    )) {
      field.style.minWidth = `min(100%, ${field.style.width} * 2)`;
    }
    requestAnimationFrame(scaleElements);
  };
  requestAnimationFrame(scaleElements);
}

/** Returns visible text that is wider than its box, an ancestor or the screen. */
export function findClippedText() {
  const isClipped = element => {
    const { left, right } = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const bounds = parent.getBoundingClientRect();
      const isBoundary =
        getComputedStyle(parent).backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (isBoundary && (left < bounds.left - 1 || right > bounds.right + 1)) {
        return true;
      }
    }
    return element.scrollWidth > element.clientWidth + 1;
  };
  return [...document.querySelectorAll('[dir=auto]:not([role=searchbox])')]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true]') &&
        isClipped(element),
    )
    .map(element => element.value ?? element.textContent);
}

export async function findAxeViolations() {
  // axe skips the contrast of text under another element, even a transparent one.
  document.querySelector('[data-testid=flash-host]').style.display = 'none';
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}
