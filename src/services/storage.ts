import AsyncStorage from '@react-native-async-storage/async-storage';

/** The format version. A change to the shape of a stored value needs a new one and a migration. */
const ROOT_PREFIX = 'ayari:v1:';
const DEVICE_PREFIX = `${ROOT_PREFIX}device:`;
const ACCOUNTS_PREFIX = `${ROOT_PREFIX}account:`;

/** A `uid` of `null` means the device's own values, which outlive a sign-out. */
function getPrefix(uid: string | null): string {
  return uid === null ? DEVICE_PREFIX : `${ACCOUNTS_PREFIX}${uid}:`;
}

// No function here rejects: a full or damaged store must not block the start or a sign-out.

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

async function readValue(key: string): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? '');
  } catch {
    return undefined;
  }
}

/** An unreadable value is `undefined`. `multiGet` would fail for all of them. */
export async function readStoredValues(uid: string | null): Promise<Record<string, unknown>> {
  const prefix = getPrefix(uid);
  const keys = await listKeys(prefix);
  const values = await Promise.all(keys.map(readValue));
  return Object.fromEntries(keys.map((key, index) => [key.slice(prefix.length), values[index]]));
}

/** Resolves with `false` if the write failed, as it does when the phone's storage is full. */
export async function writeStoredValue(
  uid: string | null,
  name: string,
  value: unknown,
): Promise<boolean> {
  try {
    await AsyncStorage.setItem(getPrefix(uid) + name, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}

/** After a failure, the next sign-in removes what is left. */
export async function clearAccountValues(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(ACCOUNTS_PREFIX)).catch(() => undefined);
}
