import { backend, subscribeToBackend, writeDocuments } from './backend';

// Answers from `backend.documents`, with no rules or indexes: rules tests run the real queries.

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '!=': (actual, expected) => actual !== expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual?.includes(expected),
  'array-contains-any': (actual, expected) => expected.some((value) => actual?.includes(value)),
};

function getField(snapshot, fieldPath: string) {
  return fieldPath.split('.').reduce((value, key) => value?.[key], snapshot.data());
}

function compareValues(first, second): number {
  return Number(first > second) - Number(first < second);
}

const findIndexAfter = (docs, cursor) => docs.findIndex(({ id }) => id === cursor.id) + 1;

function createReference(type: string, parent, ...segments: string[]) {
  const names = [parent.path ?? '', ...segments].join('/').split('/').filter(Boolean);
  const reference = {
    type,
    path: names.join('/'),
    id: names.at(-1),
    constraints: [],
    withConverter: () => reference,
  };
  return reference;
}

const getMetadata = () => ({ fromCache: !backend.isOnline, hasPendingWrites: false });

function readDocument({ path }) {
  const id = path.split('/').at(-1);
  const fields = backend.documents[path];
  return {
    id,
    fields,
    metadata: getMetadata(),
    exists: () => fields !== undefined,
    data: () => fields && { ...fields, id },
  };
}

function listChanges(previousDocs, docs) {
  const isIn = (list, doc) => list.some(({ id, fields }) => id === doc.id && fields === doc.fields);
  const removals = previousDocs.map((doc, oldIndex) => ({ type: 'removed', doc, oldIndex }));
  const additions = docs.map((doc, newIndex) => ({ type: 'added', doc, newIndex }));
  return [
    ...removals.filter(({ doc }) => !isIn(docs, doc)).reverse(),
    ...additions.filter(({ doc }) => !isIn(previousDocs, doc)),
  ];
}

function readQuery({ path, constraints }, previousDocs: unknown[] = []) {
  const comparators = constraints.flatMap(({ compare }) => compare ?? []);
  let docs = Object.keys(backend.documents)
    .filter((documentPath) => documentPath.slice(0, documentPath.lastIndexOf('/')) === path)
    .map((documentPath) => readDocument({ path: documentPath }))
    .filter((snapshot) => snapshot.exists())
    .sort(
      (first, second) => comparators.map((compare) => compare(first, second)).find(Boolean) ?? 0,
    );
  for (const { select } of constraints) docs = select?.(docs) ?? docs;
  return {
    docs,
    size: docs.length,
    empty: docs.length === 0,
    metadata: getMetadata(),
    docChanges: () => listChanges(previousDocs, docs),
  };
}

function onSnapshot(target, ...args) {
  const onNext = args.find((arg) => typeof arg === 'function');
  let previousDocs: unknown[] = [];
  return subscribeToBackend('documents', () => {
    if (target.type === 'document') return onNext(readDocument(target));
    const snapshot = readQuery(target, previousDocs);
    previousDocs = snapshot.docs;
    onNext(snapshot);
  });
}

function requireOnline(operation) {
  return jest.fn(async (...args) => {
    if (!backend.isOnline)
      throw Object.assign(new Error('The client is offline.'), { code: 'unavailable' });
    return operation(...args);
  });
}

const transaction = {
  get: async (reference) => readDocument(reference),
  set: ({ path }, fields) => writeDocuments({ [path]: fields }),
  update: ({ path }, fields) =>
    writeDocuments({ [path]: { ...backend.documents[path], ...fields } }),
  delete: ({ path }) => writeDocuments({ [path]: undefined }),
};

export const firestoreMock = {
  collection: (parent, ...segments) => createReference('collection', parent, ...segments),
  doc: (parent, ...segments) => createReference('document', parent, ...segments),
  query: (base, ...constraints) => ({
    ...base,
    constraints: [...base.constraints, ...constraints],
  }),
  where: (field, operator, expected) => ({
    select: (docs) => docs.filter((doc) => OPERATORS[operator](getField(doc, field), expected)),
  }),
  orderBy: (field, direction) => ({
    compare: (first, second) =>
      compareValues(getField(first, field), getField(second, field)) *
      (direction === 'desc' ? -1 : 1),
  }),
  limit: (count) => ({ select: (docs) => docs.slice(0, count) }),
  startAfter: (cursor) => ({ select: (docs) => docs.slice(findIndexAfter(docs, cursor)) }),
  endAt: (cursor) => ({ select: (docs) => docs.slice(0, findIndexAfter(docs, cursor)) }),
  FieldPath: jest.fn(),
  serverTimestamp: () => Date.now(),
  onSnapshot,
  getDocFromServer: requireOnline(readDocument),
  getDocsFromServer: requireOnline(readQuery),
  setDoc: requireOnline(transaction.set),
  updateDoc: requireOnline(() => {}),
  deleteDoc: requireOnline(transaction.delete),
  runTransaction: requireOnline((_db, operation) => operation(transaction)),
};
