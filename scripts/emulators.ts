import { parseArgs } from 'node:util';

import { startEmulators } from './local/emulators';
import { getEnvironment } from './local/environment';
import { runScript } from './local/runScript';

void runScript(async (script) => {
  const { values } = parseArgs({ options: { 'firestore-only': { type: 'boolean' } } });
  const emulators = await startEmulators(script, getEnvironment('test'), {
    hasFunctions: !values['firestore-only'],
  });
  console.log(`Tests now reuse these emulators. Stop them with Ctrl-C or "kill ${process.pid}".`);
  await emulators.throwOnExit();
});
