import { provideChromium } from './chromium.js';
import { build } from './ready.js';
import { run } from './run.js';

await build();
await provideChromium();
await run('npx', ['playwright', 'test', '--config', 'e2e/playwright.config.ts', ...process.argv.slice(2)]);
