import { build } from './ready.js';
import { exitOf, launch } from './run.js';

// Builds, then runs a TypeScript file with the arguments that follow it.
await build();
const child = launch(process.execPath, ['--import', 'tsx', ...process.argv.slice(2)]);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
process.exit(await exitOf(child));
