/** Runs in the page before the app. Enlarges text as a phone's font size setting does. */
export function installTextScale(scale) {
  // The tab bar's labels set this maxFontSizeMultiplier, which a browser ignores.
  const MAX_TAB_LABEL_SCALE = 1.1;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="Archivo"]:not([data-scaled])')) {
      const elementScale = element.closest('[role="tablist"]') ? MAX_TAB_LABEL_SCALE : scale;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}
