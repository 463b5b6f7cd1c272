import type { CallInput } from '@ayari/domain/contract';
import type { ServerHelpers } from './serverHelpers';

export const NEW_PHONE = '+2348021234567';

export function buildProfileInput(
  overrides: Partial<CallInput<'saveProfile'>> = {},
): CallInput<'saveProfile'> {
  return {
    display_name: 'Chioma Eze',
    phone: NEW_PHONE,
    gender: 'female',
    country: 'NG',
    home_town_id: '2332459',
    photo_url: null,
    language: 'en',
    ...overrides,
  };
}

export function getLatestCode(server: ServerHelpers, phone: string): string {
  const code = server.listSmsTexts(phone).at(-1)?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The latest SMS to ${phone} has no code.`);
  return code;
}

export function getIncorrectCode(code: string): string {
  return code === '111111' ? '222222' : '111111';
}

export async function requestCode(server: ServerHelpers, phone: string): Promise<string> {
  await server.call(null, 'sendSignInCode', { phone, language: 'en' });
  return getLatestCode(server, phone);
}

/** Returns the uid, which the Auth stand-in uses as the token. */
export async function signInByPhone(server: ServerHelpers, phone: string): Promise<string> {
  const code = await requestCode(server, phone);
  return (await server.call(null, 'verifySignInCode', { phone, code })).token;
}

/** Deletes the account, and runs the trigger that erases its data. */
export async function deleteAndEraseAccount(server: ServerHelpers, uid: string): Promise<void> {
  const before = await server.getDocument('users', uid);
  await server.call(uid, 'deleteAccount', { forfeits: [] });
  await server.runTriggers(`users/${uid}`, {
    before,
    after: await server.getDocument('users', uid),
  });
}
