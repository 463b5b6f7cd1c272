import { MINUTE_MS } from '@ayari/domain/time/durations';

import { advanceProviders, createFundedUser, ELECTRICITY } from '../support/wallet';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getBalance = (page) => page.getByRole('group', { name: 'Available balance' });
const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const formatToken = (token) => token.match(/\d{4}/g).join(' ');

test('acceptance 10: a failed airtime recharge shows a debit followed by a refund', async ({
  server,
  openApp,
}) => {
  server.setBehavior('rechargeProvider', 'fail');
  const page = await openApp(await createFundedUser(server), { path: '/wallet' });

  await getButton(page, 'Recharge').click();
  await getButton(page, 'My number').click();
  await selectOption(page, 'MTN');
  await selectOption(page, '₦200');
  await captureScreen(page, 'recharge-airtime');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay ₦200').click();

  await expect(page.getByText('The money is back in your wallet.')).toBeVisible();
  await captureScreen(page, 'receipt-failed');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^MTN airtime/ })).toHaveText([
    /Refund.*\+₦200/,
    /−₦200.*Failed/,
  ]);
  await expect(getBalance(page)).toContainText('₦5,000');
  expect(await server.listDocuments('recharges')).toMatchObject([{ status: 'failed' }]);
  await captureScreen(page, 'wallet');
});

test('acceptance 11: offline, the wallet shows the cached balance and disables Top up', async ({
  server,
  openApp,
}) => {
  const uid = await createFundedUser(server);
  const { operation_id } = await server.call(uid, 'recharge', ELECTRICITY);
  const { token } = await server.getDocument('recharges', operation_id);
  const page = await openApp(uid);
  for (const text of [token, 'saved:balances', 'saved:walletHistory']) {
    await page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
  }

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await expect(getBalance(page)).toContainText('₦4,000');
  await expect(getButton(page, 'Top up')).toBeDisabled();
  await captureScreen(page, 'wallet-offline');

  await test.step('a receipt that was never opened shows its token', async () => {
    await page.getByRole('button', { name: /^Ikeja Electric token/ }).click();
    await expect(page.getByText(formatToken(token))).toBeVisible();
  });
  await test.step('so does the list of tokens', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Electricity tokens').click();
    await expect(page.getByText(formatToken(token))).toBeVisible();
  });
});

test('electricity: the customer is named, a shortfall is topped up, and the token is shown', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createFundedUser(server), {
    path: '/wallet/recharge',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const meterField = page.getByRole('textbox', { name: 'Meter number' });

  await page.getByRole('tab', { name: 'Electricity' }).click();
  await meterField.fill('4501 2340 000');
  await selectOption(page, 'Ikeja Electric');
  await selectOption(page, '₦10,000');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('This company has no meter with that number.')).toBeVisible();
  await captureScreen(page, 'recharge-electricity');

  await meterField.fill('4501 2345 670');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Folake Adebayo')).toBeVisible();
  await getButton(page, 'Pay ₦10,000').click();
  await expect(page.getByText('Your wallet is ₦5,000 short.')).toBeVisible();
  await captureScreen(page, 'recharge-review');
  await getButton(page, 'Top up ₦5,000 and continue').click();

  await expect(getButton(page, 'Copy')).toBeVisible();
  await getButton(page, 'Copy').click();
  const [{ token }] = await server.listDocuments('recharges');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(token);
});

test('a top-up follows the approval on the phone live', async ({ server, openApp }) => {
  server.setBehavior('paymentGateway', 'stay_pending');
  const page = await openApp((await server.createUser()).id, { path: '/wallet' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'wallet-empty');

  await getButton(page, 'Top up').click();
  await selectOption(page, '₦5,000');
  await getButton(page, 'Top up ₦5,000').click();
  await expect(page.getByText('Approve on your phone')).toBeVisible();
  await captureScreen(page, 'top-up-pending');

  server.setBehavior('paymentGateway', 'succeed');
  await advanceProviders(server, MINUTE_MS);
  await getButton(page, 'Done').click();
  await expect(getBalance(page)).toContainText('₦5,000');
});

test('a checkout is finished from its receipt after the app restarts', async ({
  server,
  openApp,
}) => {
  server.setBehavior('paymentGateway', 'checkout');
  const page = await openApp((await server.createUser()).id, {
    path: '/wallet/top-up?amount=19000&currency=NGN',
  });
  await getButton(page, 'Top up ₦19,000').click();
  await expect(getButton(page, 'Open checkout')).toBeVisible();

  await page.goto('/wallet');
  await getButton(page, 'Top-up, +₦19,000, Pending').click();
  await expect(getButton(page, 'Open checkout')).toBeVisible();
  await captureScreen(page, 'receipt-checkout');
  const [checkout] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Open checkout').click(),
  ]);
  await getButton(checkout, 'Pay').click();
  await expect(page.getByText('Successful')).toBeVisible();
});

test('a withdrawal is paid to the verified phone', async ({ server, openApp }) => {
  const page = await openApp(await createFundedUser(server), { path: '/wallet' });
  await getButton(page, 'Withdraw').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('3,500');
  await getButton(page, 'Withdraw ₦3,500').click();

  await expect(page.getByText('Successful')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getBalance(page)).toContainText('₦1,500');
});
