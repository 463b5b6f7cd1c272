import { CALLABLE_NAMES, contract, type CallableName } from '@ayari/domain/contract';
import { Refusal } from '@ayari/domain/errors';
import { photoUrlSchema } from '@ayari/domain/photos/photoUrl';
import { idSchema } from '@ayari/domain/schemas';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { dispatchCall } from '../../functions/src/dispatchCall';
import { getFailureTexts } from '../../src/locales/failures';
import { createCheckpoint } from '../support/checkpoint';
import {
  describeChange,
  listInputFields,
  listInvalidValues,
  listUnusualValues,
  replaceValue,
  type InputField,
} from '../support/inputVariants';
import { createPlainImage, uploadTestPhoto } from '../support/photos';
import { buildStops, TOWN_IDS } from '../support/rides';
import { START_MS } from '../support/startTime';
import { createTestProject } from '../support/testProject';
import { prepareValidCalls } from '../support/validCalls';

/** Anyone may name a listed ride or car. Every other document id belongs to its parties. */
const LISTING_CALLABLES = ['bookRide', 'requestRental'];
const KNOWN_REFUSALS = Object.keys(getFailureTexts('en'));

const { server, writtenPaths, closeProject } = createTestProject(() => START_MS);
const validCalls = await prepareValidCalls(server);
const foreignPhotoUrl = await uploadTestPhoto(server, 'requester');
const { restoreDocuments } = await createCheckpoint(server.db, writtenPaths);
const standInWrite = vi.spyOn(server.store, 'write');

afterAll(closeProject);

/**
 * Returns `accepted`, the code of a refusal that had no effect, or a description of the fault.
 * The documents return to the checkpoint afterwards.
 */
async function getOutcome(sendCall: () => Promise<unknown>): Promise<string> {
  const countEffects = () => writtenPaths.length + standInWrite.mock.calls.length;
  const initialEffectCount = countEffects();
  try {
    await sendCall();
    return 'accepted';
  } catch (error) {
    if (!(error instanceof Refusal)) return String(error);
    return countEffects() === initialEffectCount ? error.code : `${error.code} after a write`;
  } finally {
    await restoreDocuments();
  }
}

function getCallOutcome(uid: string | null, name: CallableName, input): Promise<string> {
  return getOutcome(() => server.call(uid, name, input));
}

describe.each(CALLABLE_NAMES)('%s', (name) => {
  if (!validCalls[name]) throw new Error(`test/support/validCalls.ts has no call of ${name}.`);
  const [uid, input] = validCalls[name];
  const { kind } = contract[name];
  const fields = listInputFields(contract[name].input, input);

  /** Changes one field of the valid input at a time. */
  async function listUnexpectedOutcomes(
    listValues: (field: InputField) => unknown[],
    expectedOutcomes: string[],
  ) {
    const descriptions: string[] = [];
    for (const field of fields) {
      for (const value of listValues(field)) {
        const outcome = await getCallOutcome(uid, name, replaceValue(input, field.path, value));
        if (expectedOutcomes.includes(outcome)) continue;
        descriptions.push(`${describeChange(field.path, value)}: ${outcome}`);
      }
    }
    return descriptions;
  }

  test('accepts the valid call', async () => {
    expect(await getCallOutcome(uid, name, input)).toBe('accepted');
  });

  test('refuses each invalid value', async () => {
    expect(await listUnexpectedOutcomes(listInvalidValues, KNOWN_REFUSALS)).toEqual([]);
  });

  test('accepts or refuses each unusual value', async () => {
    expect(
      await listUnexpectedOutcomes(listUnusualValues, ['accepted', ...KNOWN_REFUSALS]),
    ).toEqual([]);
  });

  if (fields.some(({ schema }) => schema === photoUrlSchema)) {
    test('refuses another user’s photo', async () => {
      const listValues = ({ schema }) => (schema === photoUrlSchema ? [foreignPhotoUrl] : []);
      expect(await listUnexpectedOutcomes(listValues, ['photo_not_found'])).toEqual([]);
    });
  }

  const namesDocument = fields.some(
    ({ schema, path }) => schema === idSchema && !String(path[0]).startsWith('user_id'),
  );
  if (namesDocument && !LISTING_CALLABLES.includes(name)) {
    test('answers a stranger as if the document did not exist', async () => {
      expect(await getCallOutcome('stranger', name, input)).toBe('not_found');
    });
  }

  if (kind !== 'public') {
    test('refuses a signed-out caller', async () => {
      expect(await getCallOutcome(null, name, input)).toBe('unauthenticated');
    });
  }

  if (kind !== 'public' && kind !== 'account') {
    test('refuses a caller without a profile', async () => {
      expect(await getCallOutcome('newcomer', name, input)).toBe('profile_required');
    });
  }

  if (kind !== 'public' && name !== 'deleteAccount') {
    test('refuses a suspended caller', async () => {
      await server.db.doc(`users/${uid}`).update({ status: 'suspended' });
      expect(await getCallOutcome(uid, name, input)).toBe('suspended');
    });
  }
});

test.each([
  ['public', ['sendSignInCode', 'verifySignInCode']],
  ['account', ['saveProfile', 'deleteAccount', 'uploadPhoto']],
])('only the expected callables skip checks by being of kind %s', (kind, expectedNames) => {
  expect(CALLABLE_NAMES.filter((name) => contract[name].kind === kind)).toEqual(expectedNames);
});

describe('the envelope', () => {
  const [uid, input] = validCalls.topUp;

  test.each([
    ['no body', null],
    ['no request id', { input }],
    ['a request id with a slash', { input, request_id: 'a/b' }],
    ['a huge request id', { input, request_id: 'a'.repeat(2000) }],
    ['an extra field', { input, request_id: 'request1', uid: 'host' }],
  ])('is refused with %s', async (_title, body) => {
    const caller = { uid, ip: '127.0.0.1' };
    expect(await getOutcome(() => dispatchCall(server, 'topUp', caller, body))).toBe(
      'invalid_input',
    );
  });
});

// The numbers are literal so that an accidental change of LIMITS fails here.
describe('limits', () => {
  async function expectBoundary(
    name: CallableName,
    path: string,
    lastValid: unknown,
    firstInvalid: unknown,
    code = 'invalid_input',
  ) {
    const [uid, input] = validCalls[name];
    const send = (value: unknown) =>
      getCallOutcome(uid, name, replaceValue(input, path.split('.'), value));
    expect([await send(lastValid), await send(firstInvalid)]).toEqual(['accepted', code]);
  }

  test.each([
    ['saveProfile', 'display_name', 60],
    ['addTrustedContact', 'name', 60],
    ['createGroup', 'name', 60],
    ['renameGroup', 'name', 60],
    ['offerRide', 'stops.0.meeting_point', 120],
    ['offerRide', 'notes', 1000],
    ['listCar', 'listing.rules', 1000],
    ['reportUser', 'details', 1000],
    ['openDispute', 'details', 1000],
    ['rate', 'comment', 500],
  ] as const)('%s: %s holds %i characters', (name, path, maxLength) =>
    expectBoundary(name, path, 'ሰ'.repeat(maxLength), 'ሰ'.repeat(maxLength + 1)),
  );

  test.each([
    ['offerRide', 'seats_total', 1, 0],
    ['offerRide', 'seats_total', 6, 7],
    ['listCar', 'listing.daily_rate', 1, 0],
    ['listCar', 'listing.daily_rate', 1_000_000, 1_000_001],
    ['rate', 'stars', 1, 0],
    ['rate', 'stars', 5, 6],
  ] as const)('%s: %s can be %i but not %i', (name, path, lastValid, firstInvalid) =>
    expectBoundary(name, path, lastValid, firstInvalid),
  );

  const { lagos, sagamu, ore, beninCity, ibadan, cotonou, accra, nairobi } = TOWN_IDS;
  const LONGEST_ROUTE = [beninCity, ore, sagamu, ibadan, lagos, cotonou, accra];

  test.each([
    ['a price of 0', { price_per_seat: 0 }, 'invalid_input'],
    ['a price of 1', { price_per_seat: 1 }, 'accepted'],
    ['a price of 100,000', { price_per_seat: 100_000 }, 'accepted'],
    ['a price of 100,001', { price_per_seat: 100_001 }, 'invalid_input'],
    ['5 intermediate stops', { stops: buildStops(...LONGEST_ROUTE) }, 'accepted'],
    ['6 intermediate stops', { stops: buildStops(...LONGEST_ROUTE, nairobi) }, 'invalid_input'],
  ])('offerRide: a ride sold whole with %s', async (_title, overrides, expectedOutcome) => {
    const [uid, input] = validCalls.offerRide;
    expect(
      await getCallOutcome(uid, 'offerRide', { ...input, leg_prices: null, ...overrides }),
    ).toBe(expectedOutcome);
  });

  test('listCar: a car has 6 photos', () => {
    const [url] = validCalls.listCar[1].listing.photo_urls;
    return expectBoundary('listCar', 'listing.photo_urls', Array(6).fill(url), Array(7).fill(url));
  });

  test('uploadPhoto: a file holds 2 MB', async () => {
    const jpeg = await createPlainImage().jpeg().toBuffer();
    const padTo = (byteCount: number) => Buffer.concat([jpeg], byteCount).toString('base64');
    await expectBoundary(
      'uploadPhoto',
      'base64',
      padTo(2 ** 21),
      padTo(2 ** 21 + 1),
      'photo_too_large',
    );
  });

  test('uploadPhoto: a photo has 25 megapixels', async () => {
    const encodeWidth = async (width: number) =>
      (await createPlainImage(width, 5000).jpeg().toBuffer()).toString('base64');
    await expectBoundary(
      'uploadPhoto',
      'base64',
      await encodeWidth(5000),
      await encodeWidth(5001),
      'photo_too_large',
    );
  });
});
