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

export const megabytes = (bytes: number) =>
  `${(bytes / 2 ** 20).toLocaleString('en', { maximumFractionDigits: 1 })} MB`;

/** Gives a function to call with each further count of bytes done. */
export function byteProgress(say: Say, doing: string, blobs: { size: number }[]) {
  const total = blobs.reduce((sum, { size }) => sum + size, 0);
  const tell = progress(say);
  let done = 0;
  return (count: number) => tell(`${doing}: ${megabytes((done += count))} of ${megabytes(total)}`);
}
