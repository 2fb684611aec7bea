import { installChromiumByApt } from './chromium.js';
import { install } from './ready.js';

// Fetches what the checks need, so that those which then run side by side do not each begin to.
await Promise.all([install(), installChromiumByApt()]);
