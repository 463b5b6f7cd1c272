import { doc, getDoc } from 'firebase/firestore/lite';

import { createListRequest } from './matrixCases';
import { buildUserFields, type RuleCase } from './ruleCase';

// Reads that depend on a document's state or on the reader's profile.

type Reader = [title: string, uid: string, userFields: object | null, isAllowed: boolean];

/** A rule can refuse a `get` and still allow a list that returns the document, so both are tried. */
function buildReadCases(collectionName: string, state: string, fields: object, readers: Reader[]) {
  const path = `${collectionName}/document1`;
  return readers.flatMap(([readerTitle, uid, userFields, isAllowed]): RuleCase[] => {
    const documents = { [path]: fields, [`users/${uid}`]: userFields };
    const base = { collectionName, uid, documents, isAllowed };
    const suffix = `by ${readerTitle} when ${state}`;
    const cases = [
      { ...base, title: `get ${suffix}`, sendRequest: (db) => getDoc(doc(db, path)) },
      { ...base, title: `list ${suffix}`, sendRequest: createListRequest(collectionName, fields) },
    ];
    if (isAllowed) return cases;
    const sendRequest = createListRequest(collectionName, {});
    return [...cases, { ...base, title: `unfiltered list ${suffix}`, sendRequest }];
  });
}

export const READ_CASES = [
  ...buildReadCases('rides', 'women-only', { driver_id: 'owner', women_only: true }, [
    ['a woman', 'stranger', buildUserFields({ gender: 'female' }), true],
    ['a man', 'stranger', buildUserFields({ gender: 'male' }), false],
    ['an undisclosed gender', 'stranger', buildUserFields({ gender: 'undisclosed' }), false],
    ['a user without a profile', 'stranger', null, false],
    ['a suspended woman', 'stranger', { gender: 'female', status: 'suspended' }, false],
    ['its driver, after a gender correction', 'owner', buildUserFields({ gender: 'male' }), true],
  ]),
  ...buildReadCases('cars', 'unlisted', { owner_id: 'owner', is_listed: false }, [
    ['its owner', 'owner', buildUserFields(), true],
    ['a stranger', 'stranger', buildUserFields(), false],
  ]),
  ...buildReadCases('ratings', 'hidden', { to_user: 'owner', is_hidden: true }, [
    ['its recipient', 'owner', buildUserFields(), false],
    ['a stranger', 'stranger', buildUserFields(), false],
  ]),
];
