import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number; adjustsFontSizeToFit?: boolean } | null;
}

/** react-native-web reports a font scale of 1 for good. Call this before the first page loads, to make it settable. */
export async function allowFontScale(page: Page): Promise<void> {
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:globalThis.fontScale??1,');
    await route.fulfill({ response, body });
  });
}

/** Sizes the text now on show as a phone's font setting would, within the limits that each text's props set. */
export function setFontScale(page: Page, scale: number): Promise<void> {
  return page.evaluate(async (fontScale) => {
    Object.assign(globalThis, { fontScale });
    visualViewport!.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

    function propsOf(element: Element): NonNullable<Fiber['memoizedProps']> {
      const own: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      let props = {};
      for (let fiber = own?.return; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
        props = { ...fiber.memoizedProps, ...props };
      }
      return props;
    }

    // An animation overrides a style without touching what React has set.
    for (const scaling of document.getAnimations()) if (scaling.id === 'fontScale') scaling.cancel();
    if (fontScale === 1) return;
    const texts = [...document.querySelectorAll('[dir=auto], input, textarea')].flatMap((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, adjustsFontSizeToFit } = propsOf(element);
      if (!allowFontScaling || fontFamily.includes('Ionicons')) return [];
      const scaled = (size: string): string =>
        size.replace(/[\d.]+/, (points) => String(Number(points) * Math.min(fontScale, maxFontSizeMultiplier)));
      // A phone squeezes a word that a browser would let stick out.
      const style = { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight), minWidth: 0 };
      return { element, adjustsFontSizeToFit, style };
    });
    const scalings = texts.map(({ element, style }) => {
      const scaling = element.animate(style, { id: 'fontScale', fill: 'forwards' });
      scaling.persist();
      return scaling;
    });
    texts.forEach(({ element, adjustsFontSizeToFit }, index) => {
      if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) scalings[index]!.cancel();
    });
  }, scale);
}
