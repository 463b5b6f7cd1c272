import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/localProject';
import { DEV_APP_DIRECTORY, OFFLINE_VARIABLES, type Environment } from './environment';
import { assertPortsFree } from './prerequisites';
import { runProgram } from './runProgram';
import type { Script } from './runScript';

/** A restarted app loads its bundle from the cache, as it does when hosted. */
const CACHE_LIFETIME_SECONDS = 3600;

/** Exports the dev entry for the web in production mode, serves it, and returns its URL. */
export async function serveWebExport(script: Script, environment: Environment): Promise<string> {
  const port = environment.ports.web;
  await assertPortsFree({ web: port });

  const outputDirectory = path.join(environment.stateDirectory, 'web');
  await runProgram(script, 'expo', ['export', '--platform=web', '--output-dir', outputDirectory], {
    cwd: DEV_APP_DIRECTORY,
    variables: OFFLINE_VARIABLES,
  });

  const server = createServer(
    sirv(outputDirectory, { single: true, maxAge: CACHE_LIFETIME_SECONDS }),
  );
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${port}`;
}
