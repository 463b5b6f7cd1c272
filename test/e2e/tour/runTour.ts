import { expect, test, type Page } from '@playwright/test';

import type { AppServer } from '../support/appServer';
import type { Visit } from './visits';

interface TourOptions {
  /** The app, signed out. */
  page: Page;
  server: AppServer;
  moveClockTo: (timeMs: number) => Promise<void>;
  /** Called when the screen has loaded. */
  onVisit: (visit: Visit) => Promise<void>;
}

/** Navigates as the browser's Forward button does, which is much faster than loading the app. */
async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    if (location.pathname + location.search === url) return;
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function waitForScreen(page: Page, path: string): Promise<void> {
  // The navigator gives the history entry a state once it has rendered the route.
  await page.waitForFunction(() => history.state !== null);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page).toHaveURL((url) => url.pathname === path.split('?')[0]);
}

/** Signs in without a reload, and waits for the first screen of the new session. */
async function switchUser({ page, server }: TourOptions, uid: string): Promise<void> {
  const heading = page.getByRole('heading').first();
  const previousHeading = await heading.elementHandle();
  const customToken = await server.createCustomToken(uid);
  await page.evaluate((token) => globalThis.ayariTestActions.signInWithToken(token), customToken);
  await previousHeading?.waitForElementState('hidden');
  await expect(heading).toBeVisible();
}

/** The clock only moves forward, signed-out visits come first, and a user's visits are adjacent. */
function compareVisits(first: Visit, second: Visit): number {
  const timeDifference = (first.timeMs ?? 0) - (second.timeMs ?? 0);
  return timeDifference || (first.uid ?? '').localeCompare(second.uid ?? '');
}

export async function runTour(visits: Visit[], options: TourOptions): Promise<void> {
  const { page, moveClockTo, onVisit } = options;
  let currentUid: string | null = null;
  await expect(page).toHaveURL('/sign-in');
  for (const visit of [...visits].sort(compareVisits)) {
    const { name, path, uid, timeMs } = visit;
    await test.step(name, async () => {
      if (timeMs) await moveClockTo(timeMs);
      if (uid !== null && uid !== currentUid) await switchUser(options, uid);
      currentUid = uid;
      await openPath(page, path);
      await waitForScreen(page, path);
      await onVisit(visit);
    });
  }
}
