import { cores, runSideBySide } from './steps.js';

// Each argument is a command. Most keep more than one core busy.
await runSideBySide(process.argv.slice(2), Math.ceil(cores / 2) + 1);
