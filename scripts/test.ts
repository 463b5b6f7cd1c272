import { ensureEmulators } from './local/ensureEmulators';
import { getEnvironment, type Environment } from './local/environment';
import { findChromium } from './local/prerequisites';
import { runProgram } from './local/runProgram';
import { runScript, type Script } from './local/runScript';
import { serveWebExport } from './local/webExport';

interface Suite {
  name: string;
  program: string;
  args: string[];
  /** `app` is the web build with all three emulators. */
  dependency?: 'firestore' | 'app';
}

const SUITES: Suite[] = [
  { name: 'domain', program: 'vitest', args: ['run', '--project=domain'] },
  {
    name: 'functions',
    program: 'vitest',
    args: ['run', '--project=functions'],
    dependency: 'firestore',
  },
  { name: 'rules', program: 'vitest', args: ['run', '--project=rules'], dependency: 'firestore' },
  { name: 'screens', program: 'jest', args: [] },
  { name: 'e2e', program: 'playwright', args: ['test'], dependency: 'app' },
];

/** These take minutes, and run only when named. */
const LONG_SUITES: Suite[] = [
  {
    name: 'simulation',
    program: 'tsx',
    args: ['test/simulation/simulate.ts'],
    dependency: 'firestore',
  },
  {
    name: 'stress',
    program: 'vitest',
    args: ['run', '--project=stress', '--reporter=verbose'],
    dependency: 'firestore',
  },
  {
    name: 'mutation',
    program: 'vitest',
    args: ['run', '--project=mutation', '--reporter=verbose'],
    dependency: 'firestore',
  },
];

const ALL_SUITES = [...SUITES, ...LONG_SUITES];

async function runSuite(script: Script, environment: Environment, suite: Suite, args: string[]) {
  const variables: Record<string, string> = {};
  if (suite.dependency === 'app' && !process.env.AYARI_WEB_URL) {
    variables.AYARI_WEB_URL = await serveWebExport(script, environment);
  }
  await runProgram(script, suite.program, [...suite.args, ...args], { variables });
}

// Usage: test.ts [suite name [arguments for the suite's runner]]
void runScript(async (script) => {
  const [suiteName, ...runnerArgs] = process.argv.slice(2);
  const suites = suiteName ? ALL_SUITES.filter(({ name }) => name === suiteName) : SUITES;
  if (suites.length === 0) {
    const names = ALL_SUITES.map(({ name }) => name).join(', ');
    throw new Error(`Unknown suite "${suiteName}". The suites are ${names}.`);
  }

  const environment = getEnvironment('test');
  const needsApp = suites.some(({ dependency }) => dependency === 'app');
  if (needsApp) console.log(`Browser tests use ${findChromium()}.`);
  if (suites.some(({ dependency }) => dependency)) {
    await ensureEmulators(script, environment, needsApp);
  }

  const failures: string[] = [];
  for (const suite of suites) {
    await runSuite(script, environment, suite, runnerArgs).catch((error: Error) =>
      failures.push(`Suite "${suite.name}" failed: ${error.message}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
});
