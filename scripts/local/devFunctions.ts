import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type Plugin } from 'esbuild';

import devManifest from '../../dev/functions/package.json';
import devConfig from '../../firebase.dev.json';
import { ROOT_DIRECTORY, type Environment } from './environment';
import { getBundleOptions } from './functionsBundle';

/** Not under .local: the Functions emulator does not watch hidden directories. */
export function getDevFunctionsDirectory(environment: Environment): string {
  return path.join(ROOT_DIRECTORY, devConfig.functions.source, 'lib', environment.name);
}

/** Bundles the dev server entry into the directory that the emulator of `environment` loads. */
export async function buildDevFunctions(environment: Environment) {
  const directory = getDevFunctionsDirectory(environment);
  const outputFile = path.join(directory, devManifest.main);
  await mkdir(path.dirname(outputFile), { recursive: true });
  await writeFile(path.join(directory, 'package.json'), JSON.stringify(devManifest));

  // Each write restarts the functions' process, so an unchanged bundle is not written.
  let writtenHash: string | undefined;
  const writeChangedBundle: Plugin = {
    name: 'write-changed-bundle',
    setup: (build) =>
      build.onEnd(async ({ outputFiles }) => {
        const bundle = outputFiles?.[0];
        if (bundle && bundle.hash !== writtenHash) {
          await writeFile(outputFile, bundle.contents);
          writtenHash = bundle.hash;
        }
      }),
  };
  const bundler = await context({
    ...getBundleOptions(path.join(devConfig.functions.source, 'index.ts'), outputFile),
    // The CLI passes no variables to the process in which it discovers the functions.
    define: {
      'process.env.AYARI_FUNCTIONS_URL': JSON.stringify(environment.functionsUrl),
      'process.env.AYARI_STAND_IN_DIRECTORY': JSON.stringify(environment.standInDirectory),
    },
    write: false,
    plugins: [writeChangedBundle],
  });
  await bundler.rebuild();

  return {
    watchSources: () => bundler.watch(),
    async rebuildBundle(): Promise<{ hasChanged: boolean }> {
      const previousHash = writtenHash;
      await bundler.rebuild();
      return { hasChanged: writtenHash !== previousHash };
    },
  };
}
