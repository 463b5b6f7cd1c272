import { on } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';

import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/localProject';
import { startControlServer } from './controlServer';
import { buildDevFunctions } from './devFunctions';
import { writeEmulatorConfig } from './emulatorConfig';
import type { Environment } from './environment';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';
import { startProgram } from './runProgram';
import type { Script } from './runScript';

interface EmulatorOptions {
  /** Whether Auth and Functions run beside Firestore. */
  hasFunctions: boolean;
  /** The interface that the app's services listen on. */
  host?: string;
  /** Where data is imported from at start and exported to at exit. */
  dataDirectory?: string;
}

const READY_LINE = /All emulators ready/;
const FUNCTIONS_LOAD_LINE = /Loaded functions definitions|Failed to load function definition/;
/** Errors, slow steps and the functions' own log, which the CLI prefixes with ">". */
const NOTABLE_LINE = /^> |error|failed|Rules updated|download|Export complete/i;
const ROUTINE_LINE = /verification passed|Debugger listening|inspector/;

function getCliArguments(environment: Environment, options: EmulatorOptions): string[] {
  const args = ['emulators:start', '--project', PROJECT_ID];
  if (options.hasFunctions) {
    // With the inspector, all functions share one process instead of starting one each.
    args.push('--only=auth,firestore,functions');
    args.push(`--inspect-functions=${environment.ports.inspector}`);
  } else {
    args.push('--only=firestore');
  }
  if (options.dataDirectory) {
    args.push(`--export-on-exit=${options.dataDirectory}`);
    if (existsSync(options.dataDirectory)) args.push(`--import=${options.dataDirectory}`);
  }
  return args;
}

/** Starts the emulators and their control server, which stop when `script` ends. */
export async function startEmulators(
  script: Script,
  environment: Environment,
  options: EmulatorOptions,
) {
  const { hasFunctions, host = LOOPBACK_HOST } = options;
  const { web, ...emulatorPorts } = environment.ports;
  assertEmulatorsInstalled();
  await assertPortsFree(emulatorPorts);

  console.log(`Starting the emulators. Their logs are in ${environment.stateDirectory}.`);
  const functions = hasFunctions ? await buildDevFunctions(environment) : undefined;
  const { child, exit } = startProgram(script, 'firebase', getCliArguments(environment, options), {
    cwd: environment.stateDirectory,
    variables: await writeEmulatorConfig(environment, host),
    stdio: ['ignore', 'pipe', 'inherit'],
    // Keeps the terminal's Ctrl-C from the CLI: after a second signal it abandons the data export.
    detached: true,
  });
  const output = new PassThrough();
  child.stdout?.pipe(output);
  const lines = createInterface(output).on('line', (line) => {
    const text = stripVTControlCharacters(line);
    if (NOTABLE_LINE.test(text) && !ROUTINE_LINE.test(text)) console.log(line);
  });

  async function throwOnExit(): Promise<never> {
    await exit;
    throw new Error(`The emulators stopped. Their logs are in ${environment.stateDirectory}.`);
  }

  async function findLine(pattern: RegExp): Promise<string | undefined> {
    for await (const [line] of on(lines, 'line')) {
      if (pattern.test(String(line))) return String(line);
    }
  }

  async function waitForFunctionsLoad(): Promise<void> {
    const line = await findLine(FUNCTIONS_LOAD_LINE);
    if (line?.includes('Failed')) throw new Error(line);
  }

  async function reloadFunctions(): Promise<void> {
    const result = await functions?.rebuildBundle();
    if (result?.hasChanged) await waitForFunctionsLoad();
  }

  await Promise.race([
    Promise.all([findLine(READY_LINE), functions && waitForFunctionsLoad()]),
    throwOnExit(),
  ]);
  await startControlServer(environment, { host, hasFunctions, reloadFunctions });
  return { throwOnExit, watchFunctions: () => functions?.watchSources() };
}
