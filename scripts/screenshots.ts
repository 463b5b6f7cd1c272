import { runProgram } from './local/runProgram';
import { runScript } from './local/runScript';
import { parseOptions } from './screenshots/options';

// Usage: screenshots.ts [--language sw] [--width 320] [--height 568] [--text-scale 2] [--extremes]
void runScript(async (script) => {
  const args = process.argv.slice(2);
  // Rejects a bad option before the emulators start.
  parseOptions(args);
  await runProgram(
    script,
    'tsx',
    ['scripts/test.ts', 'e2e', '--config=scripts/screenshots/playwright.config.ts'],
    { variables: { AYARI_SCREENSHOT_ARGS: JSON.stringify(args) } },
  );
});
