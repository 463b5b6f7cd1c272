/**
 * A field named `*_at` is a Firestore timestamp in storage, where moderators and TTL policies read
 * it, and epoch milliseconds in code, where it has to survive Redux, JSON and callables.
 */

function isPlainObject(value: unknown): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null) return false;
  const prototype: unknown = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

function isTimestamp(value: unknown): value is { toMillis: () => number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

type LeafMapper = (value: unknown, key: string) => unknown;

function mapValue(value: unknown, key: string, mapLeaf: LeafMapper): unknown {
  if (Array.isArray(value)) return value.map((item) => mapValue(item, key, mapLeaf));
  return isPlainObject(value) ? mapFields(value, mapLeaf) : mapLeaf(value, key);
}

function mapFields(fields: object, mapLeaf: LeafMapper): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, mapValue(value, key, mapLeaf)]),
  );
}

export function encodeTimestamps(fields: object): Record<string, unknown> {
  return mapFields(fields, (value, key) =>
    key.endsWith('_at') && typeof value === 'number' ? new Date(value) : value,
  );
}

export function decodeTimestamps(fields: object): Record<string, unknown> {
  return mapFields(fields, (value) => (isTimestamp(value) ? Math.floor(value.toMillis()) : value));
}

/** A converter for `withConverter`, in the shape that the web SDK and the Admin SDK share. */
export function createConverter<Document extends { id: string }>() {
  return {
    toFirestore: (document: object) => encodeTimestamps(document),
    fromFirestore: (snapshot: { id: string; data: () => object }) =>
      ({ ...decodeTimestamps(snapshot.data()), id: snapshot.id }) as Document,
  };
}
