import { HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';

import { getBehavior } from '../../dev/standIns/behaviors';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('the dev panel reads and controls the stand-ins', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user.id, { hasDevPanel: true });
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await expect(page.getByText('Tunde Adeyemi')).toBeVisible();
  await captureScreen(page, 'dev-panel');

  await server.ports.smsSender?.send(user.phone, 'Your driver has arrived');
  await page.getByRole('tab', { name: 'SMS' }).click();
  await expect(page.getByText('Your driver has arrived')).toBeVisible();

  await page.getByRole('tab', { name: 'Fakes' }).click();
  await page.getByRole('radiogroup', { name: 'Sms sender' }).getByText('Fail').click();
  await expect.poll(() => getBehavior(server.store, 'smsSender')).toBe('fail');

  await page.getByRole('tab', { name: 'Clock' }).click();
  await page.getByText('+1 hour').click();
  await expect.poll(() => server.clock.now() - Date.now()).toBeGreaterThan(HOUR_MS - MINUTE_MS);
});
