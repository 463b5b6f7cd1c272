import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './environment';
import type { Script } from './runScript';

interface ProgramOptions extends Omit<SpawnOptions, 'env'> {
  /** Added to the variables of this process. */
  variables?: Record<string, string>;
}

/** Starts `program`, which is interrupted and awaited when `script` ends. */
export function startProgram(
  script: Script,
  program: string,
  args: string[],
  { variables, ...options }: ProgramOptions,
): { child: ChildProcess; exit: Promise<unknown> } {
  script.signal.throwIfAborted();
  const child = spawn(program, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...variables },
    ...options,
  });
  const exit = once(child, 'exit');
  script.addCleanup(() => {
    child.kill('SIGINT');
    return exit;
  });
  return { child, exit };
}

/** Runs `program` to its end, and throws unless its exit code is 0. */
export async function runProgram(
  script: Script,
  program: string,
  args: string[],
  options: ProgramOptions,
): Promise<void> {
  const { child, exit } = startProgram(script, program, args, options);
  await exit;
  if (child.exitCode !== 0) {
    throw new Error(
      `"${[program, ...args].join(' ')}" exited with ${child.exitCode ?? child.signalCode}.`,
    );
  }
}
