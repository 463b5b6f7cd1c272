import { HOUR_MS } from '@ayari/domain/time/durations';
import type { Page, Route } from '@playwright/test';

import { setUpAcceptedBooking } from '../support/rides';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/ridingSteps';

/** Longer than the Firestore SDK's longest back-off between connection attempts. */
const RECOVERY_TIMEOUT_MS = 100_000;

/** Only the app's own files still load, as on a phone. Returns the function that ends the outage. */
async function startOutage(page: Page, kind: 'refused' | 'hanging') {
  const appOrigin = new URL(page.url()).origin;
  const isBackendUrl = (url: URL) => url.origin !== appOrigin;
  const pendingRoutes: Route[] = [];
  await page.route(isBackendUrl, (route) =>
    kind === 'refused' ? route.abort('connectionrefused') : pendingRoutes.push(route),
  );
  return async () => {
    await Promise.all(pendingRoutes.map((route) => route.abort('connectionreset')));
    await page.unroute(isBackendUrl);
  };
}

for (const kind of ['refused', 'hanging'] as const) {
  test(`a cold start on a ${kind} connection shows saved data, and then recovers`, async ({
    server,
    openApp,
  }) => {
    const { booking } = await setUpAcceptedBooking(server);
    const { boarding_code } = await server.getDocument('tripCards', booking.id);
    const page = await openApp(booking.passenger_id);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('boarding_code'));

    const endOutage = await startOutage(page, kind);
    // By then the ID token has expired too.
    await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
    await page.reload();
    await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
    await expect(getVisibleText(page, /^Updated 3 h/)).toBeVisible();
    await captureScreen(page, 'home-offline');
    await page.getByRole('button', { name: /^Your next trip/ }).click();
    await expect(getVisibleText(page, boarding_code)).toBeVisible();

    await server.call(booking.driver_id, 'cancelRide', {
      ride_id: booking.ride_id,
      scope: 'single',
    });
    await endOutage();
    await expect(getVisibleText(page, 'This ride was cancelled')).toBeVisible({
      timeout: RECOVERY_TIMEOUT_MS,
    });
    await expect(getVisibleText(page, 'You’re offline')).toBeHidden();
  });
}
