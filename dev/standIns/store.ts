/** Names one JSON value of a stand-in's state. */
export interface StoreKey<Value> {
  name: string;
  initialValue: Value;
}

/** Holds stand-ins' state outside Firestore, as a real provider does. */
export interface StandInStore {
  read<Value>(key: StoreKey<Value>): Value;
  write<Value>(key: StoreKey<Value>, value: Value): void;
}

export function createMemoryStore(): StandInStore {
  const values = new Map<string, unknown>();
  return {
    read: <Value>(key: StoreKey<Value>) =>
      values.has(key.name) ? (values.get(key.name) as Value) : key.initialValue,
    write: (key, value) => void values.set(key.name, value),
  };
}
