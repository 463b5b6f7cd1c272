import { rm } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { seedSamples } from '../../dev/samples/seedSamples';
import { test } from '../../test/e2e/support/fixtures';
import { runTour } from '../../test/e2e/tour/runTour';
import { loadTourData } from '../../test/e2e/tour/tourData';
import { listVisits } from '../../test/e2e/tour/visits';
import { ROOT_DIRECTORY } from '../local/environment';
import { applyExtremeValues } from './extremeValues';
import { parseOptions } from './options';
import { simulateTextScale } from './simulateTextScale';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/screenshots');
const README_IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const README_IMAGE_NAMES = ['home', 'ride-results', 'booking', 'cars', 'chat-room', 'wallet'];
const README_IMAGE_WIDTH = 520;
/** Photos and secondary data load without a progress indicator to wait for. */
const RENDER_DELAY_MS = 700;

async function writeReadmeImage(name: string): Promise<void> {
  await sharp(path.join(OUTPUT_DIRECTORY, `${name}.png`))
    .resize(README_IMAGE_WIDTH)
    .webp({ quality: 85 })
    .toFile(path.join(README_IMAGE_DIRECTORY, `${name}.webp`));
}

test('capture every screen', async ({ server, openApp, moveClockTo }) => {
  const args = JSON.parse(process.env.AYARI_SCREENSHOT_ARGS ?? '[]') as string[];
  const { language, width, height, textScale, extremes } = parseOptions(args);

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await seedSamples(server.store);
  if (extremes) await applyExtremeValues(server);

  const page = await openApp(null, {
    locale: language,
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  if (textScale !== 1) await simulateTextScale(page, textScale);
  await runTour(listVisits(await loadTourData(server)), {
    page,
    server,
    moveClockTo,
    async onVisit({ name }) {
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
    },
  });

  if (args.length === 0) await Promise.all(README_IMAGE_NAMES.map(writeReadmeImage));
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}.`);
});
