type Cleanup = () => unknown;

export interface Script {
  /** Aborts on Ctrl-C, SIGTERM or a closed terminal. */
  signal: AbortSignal;
  /** Registers `cleanup` to run before the process exits. The last registered runs first. */
  addCleanup: (cleanup: Cleanup) => void;
}

function reportFailure(error: unknown): void {
  console.error(`\n${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

/** Runs `main` until it settles or the process is interrupted, then runs every cleanup. */
export async function runScript(main: (script: Script) => Promise<void>): Promise<never> {
  const controller = new AbortController();
  const cleanups: Cleanup[] = [];
  const interruption = new Promise<void>((resolve) => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signalName, () => {
        process.exitCode = 130;
        resolve();
      });
    }
  });

  const script: Script = {
    signal: controller.signal,
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
  };
  await Promise.race([main(script), interruption]).catch(reportFailure);

  controller.abort();
  for (const cleanup of cleanups) {
    await Promise.resolve().then(cleanup).catch(reportFailure);
  }
  process.exit();
}
