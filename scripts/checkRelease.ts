import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { OFFLINE_VARIABLES, ROOT_DIRECTORY } from './local/environment';
import { PRODUCTION_BUNDLE_OPTIONS } from './local/functionsBundle';
import { runProgram } from './local/runProgram';
import { runScript } from './local/runScript';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/release');
const PLATFORMS = ['android', 'ios', 'web'];
const DEVELOPMENT_MODULE = /^(dev|test|bench|scripts)\//;
/** Hermes ships no bytecode compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** The modules of every bundle exported for `platform`, relative to the project root. */
function listAppModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((source) => source.replace(/^\//, ''));
}

function assertProductionModules(buildName: string, entryPoint: string, modules: string[]): void {
  // Guards against a change of path format, under which no module would match the pattern.
  if (!modules.includes(entryPoint)) {
    throw new Error(`The ${buildName} build does not list its entry point ${entryPoint}.`);
  }
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE.test(module));
  if (developmentModules.length > 0) {
    throw new Error(`The ${buildName} build contains ${developmentModules.join(', ')}.`);
  }
  console.log(`${buildName}: ${modules.length} modules, none of them development code.`);
}

void runScript(async (script) => {
  const { metafile } = await build(PRODUCTION_BUNDLE_OPTIONS);
  assertProductionModules('functions', 'functions/src/index.ts', Object.keys(metafile.inputs));

  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');
  await runProgram(script, 'expo', args, { variables: OFFLINE_VARIABLES });
  for (const platform of PLATFORMS) {
    assertProductionModules(platform, 'index.ts', listAppModules(platform));
  }
});
