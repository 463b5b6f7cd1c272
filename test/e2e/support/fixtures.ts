import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { TestSettings } from '../../../dev/app/testBridge';
import { getEnvironment } from '../../../scripts/local/environment';
import { connectAppServer, type AppServer } from './appServer';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

interface AppOptions extends BrowserContextOptions {
  /** The URL path to open, for a deep link. */
  path?: string;
  hasDevPanel?: boolean;
  /** Off by default, because a push banner covers part of the screen. */
  hasPush?: boolean;
}

interface Fixtures {
  /** The handler-test helpers, on the emptied project that the app uses. */
  server: AppServer;
  /** Opens the app on a new phone, signed in as `uid`, or signed out if `uid` is null. */
  openApp: (uid: string | null, options?: AppOptions) => Promise<Page>;
  /** Sets the clock of the server and of every open app, and runs the sweeps. */
  moveClockTo: (timeMs: number) => Promise<void>;
}

async function loadApp(page: Page, path: string): Promise<void> {
  const [bundle] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', {
      timeout: 0,
    }),
    page.goto(path),
  ]);
  if (!bundle.ok()) {
    const details = await (await fetch(bundle.url())).text();
    throw new Error(`The app failed to bundle: ${details.slice(0, 1000)}`);
  }
}

async function signIn(page: Page, customToken: string): Promise<void> {
  await page.evaluate((token) => globalThis.ayariTestActions.signInWithToken(token), customToken);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => use(await connectAppServer()),

  openApp: async ({ browser, server }, use, testInfo) => {
    const pageErrors: string[] = [];
    const consoleErrors = new Set<string>();

    await use(async (uid, options = {}) => {
      const { path = '/', hasDevPanel = false, hasPush = false, ...contextOptions } = options;
      const context = await browser.newContext(contextOptions);
      context.on('weberror', (event) => pageErrors.push(event.error().stack || `${event.error()}`));
      context.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.add(message.text());
      });
      await context.route(
        (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname),
        (route) => route.abort(),
      );
      const settings: TestSettings = {
        portOffset: getEnvironment('test').portOffset,
        hasDevPanel,
        hasPush,
      };
      await context.addInitScript((value) => (globalThis.ayariTestSettings = value), settings);

      const page = await context.newPage();
      if (uid !== null) {
        await loadApp(page, '/');
        await signIn(page, await server.createCustomToken(uid));
      }
      if (uid === null || path !== '/') await loadApp(page, path);
      return page;
    });

    // An error that an error boundary caught appears only in the console.
    if (consoleErrors.size > 0) {
      await testInfo.attach('console errors', { body: [...consoleErrors].join('\n') });
    }
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  moveClockTo: ({ browser, server }, use) =>
    use(async (timeMs) => {
      server.clock.setTime(timeMs);
      for (const page of browser.contexts().flatMap((context) => context.pages())) {
        await page.evaluate(() => globalThis.ayariTestActions.refreshPanelState());
      }
      await server.runSweeps();
    }),
});

export { expect };
