import indexConfig from '../../firestore.indexes.json';

// The emulator runs every query, whereas production refuses one that has no index.

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** The `array-contains` field comes first, which is where Firestore's own suggestions put it. */
function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .sort((first, second) => Number(!first.arrayConfig) - Number(!second.arrayConfig))
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} ${collectionGroup} (${fieldTexts.join(', ')})`;
}

const DECLARED_INDEXES = [
  ...indexConfig.indexes,
  ...indexConfig.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  ),
].map(describeIndex);

/** Each word is a field of its own, and Firestore merges their single-field indexes. */
function isNameSearchIndex({ fields }: Index): boolean {
  return fields.every(({ fieldPath }) => /^(name_prefixes\.|__name__$)/.test(fieldPath));
}

/** The composite and collection-group indexes that the project's queries so far would need. */
async function fetchRequiredIndexes(projectId: string): Promise<Index[]> {
  const project = `projects/${projectId}`;
  const origin = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;
  const url = `${origin}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({ ...index, collectionGroup: index.name.split('/').at(-3) }));
}

/** An override of a map also covers its subfields. */
function hasDefaultIndexes(collectionName: string, fieldPath: string): boolean {
  return !indexConfig.fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionName &&
      `${fieldPath}.`.startsWith(`${override.fieldPath}.`),
  );
}

/** Compares the queries of one emulator project with firestore.indexes.json. */
export function createIndexCheck(projectId: string) {
  const queriedExemptFields = new Set<string>();

  /** The emulator's report omits queries on a single field, so they are checked here. */
  function recordQuery(collectionName: string, fieldPaths: string[]): void {
    const [fieldPath, ...otherPaths] = new Set(fieldPaths.filter((path) => path !== '__name__'));
    if (fieldPath && otherPaths.length === 0 && !hasDefaultIndexes(collectionName, fieldPath)) {
      queriedExemptFields.add(`COLLECTION ${collectionName} (${fieldPath})`);
    }
  }

  /** A `grpc.callInvocationTransformer` that records the queries of an Admin SDK client. */
  function observeCall(call) {
    const query = call.argument?.structuredQuery;
    if (query && !query.from[0].allDescendants) {
      const matches = JSON.stringify([query.where, query.orderBy]).matchAll(
        /(?<="fieldPath":")[^"]+/g,
      );
      recordQuery(
        query.from[0].collectionId,
        [...matches].map(([fieldPath]) => fieldPath),
      );
    }
    return call;
  }

  async function assertQueriesIndexed(): Promise<void> {
    const undeclaredIndexes = (await fetchRequiredIndexes(projectId))
      .filter((index) => !isNameSearchIndex(index))
      .map(describeIndex)
      .filter((description) => !DECLARED_INDEXES.includes(description));
    const missingIndexes = [...undeclaredIndexes, ...queriedExemptFields];
    if (missingIndexes.length > 0) {
      throw new Error(`firestore.indexes.json lacks or exempts: ${missingIndexes.join('; ')}`);
    }
  }

  return { recordQuery, observeCall, assertQueriesIndexed };
}
