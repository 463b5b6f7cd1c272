import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { StandInStore, StoreKey } from './store';

/** A store that outlives a function reload, and that the panel and browser tests can share. */
export function createFileStore(directory: string): StandInStore {
  const getFilePath = (key: StoreKey<unknown>) => path.join(directory, `${key.name}.json`);
  return {
    read<Value>(key: StoreKey<Value>) {
      const filePath = getFilePath(key);
      return existsSync(filePath)
        ? (JSON.parse(readFileSync(filePath, 'utf8')) as Value)
        : key.initialValue;
    },
    write(key, value) {
      // A rename is atomic, so another process never reads a partly written file.
      const temporaryPath = `${getFilePath(key)}.${process.pid}`;
      mkdirSync(directory, { recursive: true });
      writeFileSync(temporaryPath, JSON.stringify(value));
      renameSync(temporaryPath, getFilePath(key));
    },
  };
}
