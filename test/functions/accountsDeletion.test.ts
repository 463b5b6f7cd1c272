import { beforeEach, expect, test, vi } from 'vitest';
import { runTransaction } from '../../functions/src/core/transaction';
import { debitReversal } from '../../functions/src/ledger';
import {
  buildProfileInput,
  deleteAndEraseAccount,
  NEW_PHONE,
  signInByPhone,
} from '../support/accounts';
import { uploadTestPhoto } from '../support/photos';
import { setUpRental } from '../support/rentals';
import { completeRide, setUpAcceptedBooking } from '../support/rides';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const deleteAccount = (uid: string, forfeits = []) =>
  server.call(uid, 'deleteAccount', { forfeits });

async function createFundedUser(amount: number): Promise<string> {
  const { id } = await server.createUser();
  await server.fundWallet(id, amount, 'NGN');
  return id;
}

test('leaves a tombstone, and no profile or photo', async () => {
  const uid = await signInByPhone(server, NEW_PHONE);
  await server.call(
    uid,
    'saveProfile',
    buildProfileInput({ photo_url: await uploadTestPhoto(server, uid) }),
  );

  await deleteAndEraseAccount(server, uid);

  const tombstone = await server.getDocument('users', uid);
  expect(tombstone).toMatchObject({ status: 'deleted', deleted_at: server.clock.now() });
  expect(JSON.stringify(tombstone)).not.toMatch(/Chioma|8021234567|female|2332459/);
  expect(await server.listDocuments('profiles')).toEqual([]);
  expect(await server.listDocuments('photoFiles')).toEqual([]);
});

test('deletes the Auth user', async () => {
  const deleteUser = vi.spyOn(server.auth, 'deleteUser');
  const { id } = await server.createUser();
  await deleteAndEraseAccount(server, id);
  expect(deleteUser).toHaveBeenCalledWith(id);
});

test('the number can open a new account before the erasure has run', async () => {
  const user = await server.createUser();
  await deleteAccount(user.id);
  expect(await signInByPhone(server, user.phone)).not.toBe(user.id);
});

test('the number of a suspended account cannot open a new one', async () => {
  const user = await server.createUser({ status: 'suspended' });
  await deleteAndEraseAccount(server, user.id);
  await expect(signInByPhone(server, user.phone)).rejects.toMatchObject({
    code: 'phone_suspended',
  });
});

test('an account without a profile can be deleted', async () => {
  await deleteAccount(await signInByPhone(server, NEW_PHONE));
  expect(await server.listDocuments('signUps')).toEqual([]);
  expect(await server.listDocuments('phoneLinks')).toEqual([]);
});

test.each(['driver', 'passenger'] as const)('refuses the %s of a live booking', async (role) => {
  const trip = await setUpAcceptedBooking(server);
  await expect(deleteAccount(trip[role].id)).rejects.toMatchObject({ code: 'rides_remain' });
});

test('refuses while an earning is clearing', async () => {
  const { driver, ride } = await setUpAcceptedBooking(server);
  await completeRide(server, ride);
  await expect(deleteAccount(driver.id)).rejects.toMatchObject({ code: 'rides_remain' });
});

test('refuses during a rental', async () => {
  const { owner } = await setUpRental(server, 'active');
  await expect(deleteAccount(owner.id)).rejects.toMatchObject({ code: 'rentals_remain' });
});

test('refuses while a top-up is pending', async () => {
  const { id } = await server.createUser();
  server.setBehavior('paymentGateway', 'stay_pending');
  await server.call(id, 'topUp', { amount: 1000, currency: 'NGN' });
  await expect(deleteAccount(id)).rejects.toMatchObject({ code: 'payment_remains' });
});

test('refuses a debt', async () => {
  const { id } = await server.createUser();
  await runTransaction(server, (tx) =>
    debitReversal(tx, {
      user_id: id,
      amount: 50,
      currency: 'NGN',
      ref_id: 'topUp1',
      subject: { kind: 'topup' },
    }),
  );
  await expect(deleteAccount(id)).rejects.toMatchObject({
    code: 'debt_remains',
    params: { amount: 50 },
  });
});

test('a balance that can be withdrawn cannot be given up', async () => {
  const balance = { amount: 100, currency: 'NGN' };
  await expect(deleteAccount(await createFundedUser(100), [balance])).rejects.toMatchObject({
    code: 'balance_remains',
    params: balance,
  });
});

test('a small balance is kept unless its exact amount was accepted', async () => {
  await expect(
    deleteAccount(await createFundedUser(99), [{ amount: 40, currency: 'NGN' }]),
  ).rejects.toMatchObject({ code: 'small_balance_remains', params: { amount: 99 } });
});

test('an accepted small balance is given up', async () => {
  const uid = await createFundedUser(99);
  await deleteAccount(uid, [{ amount: 99, currency: 'NGN' }]);
  expect(await server.getBalanceAmount(uid, 'NGN')).toBe(0);
});

test('nothing is given up when another currency prevents the deletion', async () => {
  const uid = await createFundedUser(99);
  await server.fundWallet(uid, 5000, 'XOF');
  await expect(deleteAccount(uid, [{ amount: 99, currency: 'NGN' }])).rejects.toMatchObject({
    code: 'balance_remains',
  });
  expect(await server.getBalanceAmount(uid, 'NGN')).toBe(99);
});
