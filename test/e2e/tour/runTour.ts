import { expect, test, type Page } from '@playwright/test';

import type { Visit } from './visits';

interface TourOptions {
  openApp: (uid: string | null, options: { path: string }) => Promise<Page>;
  moveClockTo: (timeMs: number) => Promise<void>;
  /** Called when the screen has loaded. */
  onVisit: (page: Page, visit: Visit) => Promise<void>;
}

/** Navigates as the browser's Forward button does, which is much faster than loading the app. */
async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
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

/** The clock only moves forward, and each user's visits share one page. */
function compareVisits(first: Visit, second: Visit): number {
  const timeDifference = (first.timeMs ?? 0) - (second.timeMs ?? 0);
  return timeDifference || (first.uid ?? '').localeCompare(second.uid ?? '');
}

export async function runTour(visits: Visit[], options: TourOptions): Promise<void> {
  let session: { page: Page; uid: string | null } | undefined;
  for (const visit of [...visits].sort(compareVisits)) {
    const { name, path, uid, timeMs } = visit;
    await test.step(name, async () => {
      if (timeMs) await options.moveClockTo(timeMs);
      if (session && session.uid === uid) {
        await openPath(session.page, path);
      } else {
        await session?.page.context().close();
        session = { uid, page: await options.openApp(uid, { path }) };
      }
      await waitForScreen(session.page, path);
      await options.onVisit(session.page, visit);
    });
  }
}
