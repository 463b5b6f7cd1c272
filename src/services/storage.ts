import AsyncStorage from '@react-native-async-storage/async-storage';

/** The format version. A change to the shape of a stored value needs a new one and a migration. */
const ROOT_PREFIX = 'ayari:v1:';
const DEVICE_PREFIX = `${ROOT_PREFIX}device:`;
const ACCOUNTS_PREFIX = `${ROOT_PREFIX}account:`;

/** A `uid` of `null` means the device's own values, which outlive a sign-out. */
function getPrefix(uid: string | null): string {
  return uid === null ? DEVICE_PREFIX : `${ACCOUNTS_PREFIX}${uid}:`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readStoredValues(uid: string | null): Promise<Record<string, unknown>> {
  const prefix = getPrefix(uid);
  const pairs = await AsyncStorage.multiGet(await listKeys(prefix));
  return Object.fromEntries(
    pairs.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json ?? 'null') as unknown]),
  );
}

export function writeStoredValue(uid: string | null, name: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(getPrefix(uid) + name, JSON.stringify(value));
}

export async function clearAccountValues(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(ACCOUNTS_PREFIX));
}
