import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '../../dev/localProject';

const EMULATOR_PROGRAMS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or newer, which the Firestore emulator runs on.',
};
const CHROMIUM_PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorsInstalled(): void {
  for (const [program, advice] of Object.entries(EMULATOR_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`"${program}" is not on PATH. ${advice}`);
    }
  }
}

export function findChromium(): string {
  const configuredPath = process.env.AYARI_CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : CHROMIUM_PROGRAMS;
  const programPath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!programPath) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set AYARI_CHROMIUM_PATH to its executable.`,
    );
  }
  return programPath;
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that holds it, or set AYARI_PORT_OFFSET to another multiple of 10.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
