import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales all text by `fontScale`, as the system's text size setting does; 1 restores it.
 * React Native Web drops `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from
 * the element's React props. Web animations override the sizes without changing React's styles.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const ANIMATION_ID = 'font-scale';

    function getMaxScale(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    function hasOwnText(element: Element): boolean {
      const hasTextNode = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
      return element.matches('input, textarea') || (hasTextNode && element instanceof HTMLElement);
    }

    function getScaledStyle(element: Element): Keyframe {
      const factor = Math.min(scale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * factor}px`;
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    }

    for (const animation of document.getAnimations()) if (animation.id === ANIMATION_ID) animation.cancel();
    if (scale === 1) return;

    // All sizes are read before any is written, because nested text inherits its size.
    const elements = [...document.body.querySelectorAll('*')].filter(hasOwnText);
    const changes = elements.map((element) => ({ element, style: getScaledStyle(element) }));
    for (const { element, style } of changes)
      element.animate([style], { id: ANIMATION_ID, fill: 'forwards' });
  }, fontScale);
}
