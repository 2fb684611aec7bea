import { build } from './ready.js';

await build();
// In this process, so that a signal meant for `npm start` reaches the server.
process.argv.splice(2, 0, 'serve');
await import('../apps/server/dist/sealpost.js');
