import { formatSize } from '@sealpost/contract';
import { sumBy } from 'es-toolkit';

/** Tells the operator one line. */
export type Say = (line: string) => void;

const EVERY_MS = 1000;

/** Says how far some work has got, at most once a second, so that quick work says nothing. */
export function progress(say: Say): Say {
  let saidAt = performance.now();
  return (line) => {
    if (performance.now() - saidAt < EVERY_MS) return;
    saidAt = performance.now();
    say(`${line}…`);
  };
}

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** Gives a function to call with each further count of bytes done. */
export function byteProgress(say: Say, doing: string, blobs: { size: number }[]) {
  const total = sumBy(blobs, ({ size }) => size);
  const tell = progress(say);
  let done = 0;
  return (count: number) => tell(`${doing}: ${formatSize((done += count))} of ${formatSize(total)}`);
}

const LISTED = 20;

/** The first few names, each on a line of its own. */
export const listed = (names: string[]) =>
  [...names.slice(0, LISTED), ...(names.length > LISTED ? [`and ${names.length - LISTED} more`] : [])]
    .map((name) => `\n        ${name}`)
    .join('');
