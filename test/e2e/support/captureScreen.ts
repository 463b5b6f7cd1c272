import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
/** Entrance animations run in JavaScript, where Playwright cannot wait for them. */
const ANIMATION_DURATION_MS = 350;

/** Fails the test, without stopping it, on any WCAG A or AA violation that axe finds. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // Legacy mode skips the extra page that axe opens to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  expect.soft(descriptions, 'accessibility violations').toEqual([]);
}

/** Checks accessibility and, if AYARI_SCREENSHOT_DIRECTORY is set, saves `<name>-<width>.png`. */
export async function captureScreen(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  await expectAccessible(page);

  const directory = process.env.AYARI_SCREENSHOT_DIRECTORY;
  if (!directory) return;
  const initialViewport = page.viewportSize();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(directory, `${name}-${viewport.width}.png`) });
  }
  if (initialViewport) await page.setViewportSize(initialViewport);
}
