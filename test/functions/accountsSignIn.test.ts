import { LIMITS } from '@ayari/domain/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { getNetworkKey } from '../../functions/src/accounts/getNetworkKey';
import {
  buildProfileInput,
  getIncorrectCode,
  NEW_PHONE,
  requestCode,
  signInByPhone,
} from '../support/accounts';
import { createTestServer, type TestServer } from '../support/testServer';

const OTHER_PHONE = '+254712345678';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const sendCode = (phone = NEW_PHONE, ip = '192.0.2.1') =>
  server.call(null, 'sendSignInCode', { phone, language: 'en' }, { ip });
const verifyCode = (code: string, phone = NEW_PHONE) =>
  server.call(null, 'verifySignInCode', { phone, code });

async function verifyPhone(uid: string, phone: string) {
  return server.call(uid, 'verifyPhone', { phone, code: await requestCode(server, phone) });
}

async function submitIncorrectCodes(code: string, count: number) {
  for (let index = 0; index < count; index += 1) {
    await expect(verifyCode(getIncorrectCode(code))).rejects.toThrow();
  }
}

async function exhaustCounter(scope: 'ip' | 'total', count: number) {
  await sendCode(OTHER_PHONE);
  const counters = await server.listDocuments('signInCounters');
  const counter = counters.find(({ id }) => id.startsWith('total') === (scope === 'total'));
  await server.updateDocument('signInCounters', counter.id, { count });
}

describe('sendSignInCode', () => {
  test('sends the code in the requested language', async () => {
    await server.call(null, 'sendSignInCode', { phone: NEW_PHONE, language: 'fr' });
    expect(server.listSmsTexts(NEW_PHONE)).toEqual([
      expect.stringMatching(/^\d{6} est votre code/),
    ]);
  });

  test('stores neither the code nor the number', async () => {
    const code = await requestCode(server, NEW_PHONE);
    const [stored] = await server.listDocuments('signInCodes');
    expect(Object.values(stored)).not.toContain(code);
    expect(JSON.stringify(stored)).not.toContain(NEW_PHONE.slice(1));
  });

  test.each(['+447911123456', '+27114567890', '08021234567'])(
    'refuses %s, which is not an African mobile in E.164',
    async (phone) => {
      await expect(sendCode(phone)).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );

  test('writes nothing without an SMS port', async () => {
    delete server.ports.smsSender;
    const counts = await server.countDocuments(() =>
      expect(sendCode()).rejects.toMatchObject({ code: 'provider_unavailable' }),
    );
    expect(counts.writeCount).toBe(0);
  });

  test('reports a failed SMS', async () => {
    server.setBehavior('smsSender', 'fail');
    await expect(sendCode()).rejects.toMatchObject({ code: 'sms_failed' });
  });

  test('refuses a sixth code until the first is an hour old', async () => {
    for (let index = 0; index < 5; index += 1) {
      await sendCode();
      server.clock.advanceTime(10 * MINUTE_MS);
    }
    await expect(sendCode()).rejects.toMatchObject({
      code: 'too_many_codes',
      params: { max: 5, minutes: 10 },
    });

    server.clock.advanceTime(10 * MINUTE_MS);
    await sendCode();
    expect(server.listSmsTexts(NEW_PHONE)).toHaveLength(6);
  });

  test('concurrent requests cannot exceed the limit of a number', async () => {
    for (let index = 0; index < 4; index += 1) await sendCode();
    await Promise.allSettled([sendCode(), sendCode(), sendCode()]);
    expect(server.listSmsTexts(NEW_PHONE)).toHaveLength(5);
  });

  test('limits one IP address for an hour, and no other', async () => {
    await exhaustCounter('ip', LIMITS.signInCodesPerIpPerHour);
    await expect(sendCode()).rejects.toMatchObject({ code: 'too_many_network_codes' });
    await expect(sendCode(NEW_PHONE, '192.0.2.2')).resolves.toEqual({});
    server.clock.advanceTime(HOUR_MS);
    await expect(sendCode()).resolves.toEqual({});
  });

  test.each([
    ['2001:db8:0:1::1', '2001:db8::1:a:b:c:d', true],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ])('%s and %s share a limit: %s', (firstIp, secondIp, isShared) => {
    expect(getNetworkKey(firstIp) === getNetworkKey(secondIp)).toBe(isShared);
  });

  test('limits the total for a day', async () => {
    await exhaustCounter('total', LIMITS.signInCodesPerDay);
    await expect(sendCode(NEW_PHONE, '192.0.2.2')).rejects.toMatchObject({
      code: 'too_many_codes_today',
    });
    server.clock.advanceTime(DAY_MS);
    await expect(sendCode()).resolves.toEqual({});
  });
});

describe('verifySignInCode', () => {
  test('a number opens the same account before and after its profile is saved', async () => {
    const uid = await signInByPhone(server, NEW_PHONE);
    expect(await signInByPhone(server, NEW_PHONE)).toBe(uid);
    await server.call(uid, 'saveProfile', buildProfileInput());
    expect(await signInByPhone(server, NEW_PHONE)).toBe(uid);
  });

  test('a suspended user can sign in', async () => {
    const user = await server.createUser({ status: 'suspended' });
    expect(await signInByPhone(server, user.phone)).toBe(user.id);
  });

  test('a code works once, also when submitted twice concurrently', async () => {
    const code = await requestCode(server, NEW_PHONE);
    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode(server, NEW_PHONE);
    server.clock.advanceTime(10 * MINUTE_MS);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('a code does not work for another number', async () => {
    const code = await requestCode(server, NEW_PHONE);
    await expect(verifyCode(code, OTHER_PHONE)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('the fifth attempt can succeed', async () => {
    const code = await requestCode(server, NEW_PHONE);
    await submitIncorrectCodes(code, 4);
    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('five incorrect attempts lock out the correct code', async () => {
    const code = await requestCode(server, NEW_PHONE);
    await submitIncorrectCodes(code, 5);
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_locked' });
  });

  test('each concurrent incorrect attempt is counted', async () => {
    const code = await requestCode(server, NEW_PHONE);
    await submitIncorrectCodes(code, 2);
    await Promise.allSettled([1, 2, 3].map(() => verifyCode(getIncorrectCode(code))));
    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_locked' });
  });

  test('a number that was only typed into a profile opens a separate account', async () => {
    await server.call('googleUser', 'saveProfile', buildProfileInput({ phone: NEW_PHONE }));
    expect(await signInByPhone(server, NEW_PHONE)).not.toBe('googleUser');
  });
});

describe('verifyPhone', () => {
  test('lets a Google user sign in by phone', async () => {
    const user = await server.createUser({ verified_phone: null });
    await verifyPhone(user.id, NEW_PHONE);
    expect(await signInByPhone(server, NEW_PHONE)).toBe(user.id);
    expect(await server.getDocument('profiles', user.id)).toMatchObject({ phone_verified: true });
  });

  test('shares its attempts with sign-in', async () => {
    const user = await server.createUser({ verified_phone: null });
    const code = getIncorrectCode(await requestCode(server, NEW_PHONE));
    await expect(
      server.call(user.id, 'verifyPhone', { phone: NEW_PHONE, code }),
    ).rejects.toMatchObject({ params: { remaining: 4 } });
    await expect(verifyCode(code)).rejects.toMatchObject({ params: { remaining: 3 } });
  });

  test('refuses a number that opens another account', async () => {
    const owner = await server.createUser();
    const user = await server.createUser({ verified_phone: null });
    await expect(verifyPhone(user.id, owner.phone)).rejects.toMatchObject({ code: 'phone_taken' });
  });

  test('takes a number over from an abandoned sign-up', async () => {
    await signInByPhone(server, NEW_PHONE);
    const user = await server.createUser({ verified_phone: null });
    await verifyPhone(user.id, NEW_PHONE);
    expect(await signInByPhone(server, NEW_PHONE)).toBe(user.id);
    expect(await server.listDocuments('signUps')).toEqual([]);
  });

  test('a replaced number no longer opens the account', async () => {
    const user = await server.createUser();
    await verifyPhone(user.id, NEW_PHONE);
    expect(await signInByPhone(server, user.phone)).not.toBe(user.id);
  });

  test('a replaced number is warned by SMS', async () => {
    const user = await server.createUser({ sms_notices: false });
    await verifyPhone(user.id, NEW_PHONE);
    expect(server.listSmsTexts(user.phone)).toEqual([
      expect.stringContaining('another phone number'),
    ]);
  });
});
