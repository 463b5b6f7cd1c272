import type { Page } from '@playwright/test';

interface Fiber {
  /** A tag name for a DOM element. */
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text element as a phone does, up to the limit in its props. */
function scaleTextElements(textScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();

  // The props that limit scaling never reach the DOM, so they are read from React's tree.
  function getElementScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    let scale = textScale;
    let parent = (Reflect.get(element, fiberKey) as Fiber | undefined)?.return;
    while (parent && typeof parent.type !== 'string') {
      const { allowFontScaling = true, maxFontSizeMultiplier = scale } = parent.memoizedProps ?? {};
      scale = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      parent = parent.return;
    }
    return scale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = getElementScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Reloads `page` with a phone's text size setting, which a browser does not have. */
export async function simulateTextScale(page: Page, textScale: number): Promise<void> {
  await page.addInitScript(scaleTextElements, textScale);
  // react-native-web reports a constant `fontScale`, which some layouts read.
  await page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const source = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: source.replace(/fontScale: ?1,/g, `fontScale:${textScale},`),
    });
  });
  await page.reload();
}
