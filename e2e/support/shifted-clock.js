// Preloaded into a child process and its threads: `Date` is off by the milliseconds in the file at CLOCK_SHIFT_FILE.
import { readFileSync } from 'node:fs';

const trueNow = Date.now;
let shift = 0;
let readAt = -Infinity;

function now() {
  if (performance.now() - readAt > 20) {
    shift = Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'));
    readAt = performance.now();
  }
  return trueNow() + shift;
}

Date.now = now;
globalThis.Date = new Proxy(Date, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
});
