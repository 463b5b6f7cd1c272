import type { Page } from '@playwright/test';

import { seedSamples } from '../../dev/samples/seedSamples';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { runTour } from './tour/runTour';
import { loadTourData } from './tour/tourData';
import { listVisits } from './tour/visits';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const MIN_TARGET_SIZE = 44;
/** A switch is measured by its label, which is pressable and has a `tabindex`. */
const CONTROL_SELECTOR = 'a, button, textarea, input:not([role=switch]), [tabindex]';

function listSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => {
          return `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`;
        }),
    MIN_TARGET_SIZE,
  );
}

test('every route passes axe and has 44 px targets on the smallest phone', async ({
  server,
  openApp,
  moveClockTo,
}) => {
  test.slow();
  await seedSamples(server.store);
  const page = await openApp(null, { viewport: SMALLEST_VIEWPORT, reducedMotion: 'reduce' });
  await runTour(listVisits(await loadTourData(server)), {
    page,
    server,
    moveClockTo,
    async onVisit({ name }) {
      await captureScreen(page, name, [SMALLEST_VIEWPORT]);
      expect.soft(await listSmallTargets(page), `small targets on ${name}`).toEqual([]);
    },
  });
});
