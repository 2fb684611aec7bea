import { provideChromium } from './chromium.js';
import { build } from './ready.js';
import { exitOf, launch } from './run.js';

const suites = {
  'Unit and API tests': ['npx', ['vitest', 'run']],
  'The app on iOS and Android': ['npm', ['test', '--workspace', 'apps/mobile']],
  'Browser tests': [process.execPath, ['scripts/test-e2e.js']],
};

await build();
await provideChromium();
const failed = [];
for (const [name, [command, args]] of Object.entries(suites)) {
  console.log(`\n${name}\n`);
  if ((await exitOf(launch(command, args))) !== 0) failed.push(name);
}
console.log(failed.length > 0 ? `\nFailed: ${failed.join('; ')}` : '\nEvery suite passed.');
process.exit(failed.length > 0 ? 1 : 0);
