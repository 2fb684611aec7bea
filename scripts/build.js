import { build } from './ready.js';

// With no arguments, every app. Otherwise those named: server, recipient, mobile.
await build(process.argv.length > 2 ? process.argv.slice(2) : undefined);
