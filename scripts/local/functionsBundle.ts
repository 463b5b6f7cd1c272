import type { BuildOptions } from 'esbuild';

import functionsManifest from '../../functions/package.json';
import { ROOT_DIRECTORY } from './environment';

/** Inlines everything except the packages that a deployment installs from functions/package.json. */
export function getBundleOptions(entryPoint: string, outputFile: string) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(functionsManifest.dependencies),
    // Firebase names each function after a top-level export, and the entry exports one record.
    footer: { js: 'module.exports = module.exports.default;' },
    metafile: true,
  } satisfies BuildOptions;
}

export const PRODUCTION_BUNDLE_OPTIONS = getBundleOptions(
  'functions/src/index.ts',
  'functions/lib/index.js',
);
