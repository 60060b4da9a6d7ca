import type { Page } from '@playwright/test';

/**
 * Imitates the phone's text size setting, which react-native-web ignores. It honours `allowFontScaling` and
 * `maxFontSizeMultiplier`, read from the React elements above each text node. A scale of 1 restores the page.
 */
export function scaleText(page: Page, fontScale: number) {
  return page.evaluate((requestedScale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[data-unscaled-font]')) {
      Object.assign(element.style, JSON.parse(element.dataset.unscaledFont));
      delete element.dataset.unscaledFont;
    }
    if (requestedScale === 1) return;

    function getScale(element: HTMLElement) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      return requestedScale;
    }

    const scaledStyles = [
      ...document.querySelectorAll<HTMLElement>('#root [dir], #root [dir] span, input, textarea'),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) => `${parseFloat(length) * getScale(element)}px`;
      return { element, style: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) } };
    });
    for (const { element, style } of scaledStyles) {
      element.dataset.unscaledFont = JSON.stringify({
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      });
      Object.assign(element.style, style);
    }
  }, fontScale);
}
