import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getEnvironment } from '../../scripts/local/environment';
import { createCameraPhoto, uploadTestPhoto } from '../support/photos';
import { expect, test } from './support/fixtures';

const { functionsUrl } = getEnvironment('test');

async function pickProfilePhoto(page: Page, buffer: Buffer) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('a 12-megapixel photo is sent small, upright and without its location', async ({
  openApp,
}) => {
  const page = await openApp('newUser');
  const pendingRequest = page.waitForRequest('**/uploadPhoto', { timeout: 120_000 });
  await pickProfilePhoto(page, await createCameraPhoto());

  const request = await pendingRequest;
  const bytes = Buffer.from(request.postDataJSON().data.input.base64, 'base64');
  const { width, height, exif } = await sharp(bytes).metadata();
  expect(request.postData()?.length).toBeLessThanOrEqual(200_000);
  expect(width / height).toBeCloseTo(3 / 4);
  expect(exif).toBeUndefined();
});

test('a file that is not an image is refused', async ({ openApp }) => {
  const page = await openApp('newUser');
  await pickProfilePhoto(page, Buffer.from('%PDF-1.7 receipt'));
  await expect(page.getByText('That file isn’t a photo')).toBeVisible();
});

test('the photo function serves a thumbnail for private caches only', async ({
  server,
  request,
}) => {
  const base64 = (await createCameraPhoto(1280, 960)).toString('base64');
  const { url } = await server.call('newUser', 'uploadPhoto', { base64 });
  const response = await request.get(`${functionsUrl}${url}?size=thumbnail`);
  expect(response.headers()).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=31536000, immutable',
  });
  expect((await response.body()).length).toBeLessThanOrEqual(20_000);
});

test('the photo function answers 404 for an unknown id or size', async ({ server, request }) => {
  const url = await uploadTestPhoto(server, 'newUser');
  for (const path of ['/photo', `/photo/${'0'.repeat(32)}`, `${url}?size=original`]) {
    expect((await request.get(`${functionsUrl}${path}`)).status(), path).toBe(404);
  }
});
