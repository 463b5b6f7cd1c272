import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { applyPanelChange, panelChangeSchema, readPanelState } from '../../dev/panel/panelState';
import { createFileStore } from '../../dev/standIns/fileStore';
import type { Environment } from './environment';

export interface EmulatorStatus {
  hasFunctions: boolean;
  stateDirectory: string;
}

interface ControlOptions {
  host: string;
  hasFunctions: boolean;
  reloadFunctions: () => Promise<void>;
}

/**
 * Serves the dev panel and the test script. It is not a Cloud Function, because those run one at a
 * time in the emulator, and the panel polls.
 */
export async function startControlServer(
  environment: Environment,
  { host, hasFunctions, reloadFunctions }: ControlOptions,
): Promise<void> {
  const store = createFileStore(environment.standInDirectory);
  const status: EmulatorStatus = { hasFunctions, stateDirectory: environment.stateDirectory };
  const routes: Record<string, (request: IncomingMessage) => unknown> = {
    'GET /status': () => status,
    'POST /reload': reloadFunctions,
    'GET /panel': () => readPanelState(store),
    'POST /panel': async (request) => {
      applyPanelChange(store, panelChangeSchema.parse(await json(request)));
      return readPanelState(store);
    },
  };

  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const route = routes[`${request.method} ${request.url}`];
    if (!route) return response.writeHead(404).end();
    try {
      response.end(JSON.stringify(await route(request)));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(environment.ports.control, host), 'listening');
}
