import pLimit from 'p-limit';
import { deviceRecords } from './deviceRecords';

/** One after another, so that a slow save never lands on top of a later one or of a sign-out. */
const queued = pLimit(1);

/** A named set of rows on the device, belonging to one account. */
export function deviceStore(name: string, accountId: string) {
  const prefix = `sealpost.${name}.v1.${accountId}.`;

  async function read(nameStart = '') {
    const rows = await deviceRecords.read(prefix + nameStart);
    return new Map([...rows].map(([key, text]) => [key.slice(prefix.length), text]));
  }

  async function change(rows: [string, string | undefined][]) {
    const gone = rows.flatMap(([key, text]) => (text === undefined ? [prefix + key] : []));
    const fresh = rows.flatMap<[string, string]>(([key, text]) =>
      text === undefined ? [] : [[prefix + key, text]],
    );
    if (gone.length > 0) await deviceRecords.remove(gone);
    if (fresh.length > 0) await deviceRecords.write(fresh);
  }

  /** Makes the store hold exactly `rows`, writing only what differs. */
  const replace = (rows: Map<string, string>) =>
    queued(async () => {
      const held = await read();
      const keys = [...new Set([...held.keys(), ...rows.keys()])];
      await change(keys.filter((key) => held.get(key) !== rows.get(key)).map((key) => [key, rows.get(key)]));
    });

  return {
    read: (nameStart?: string) => queued(() => read(nameStart)),
    /** A row given as undefined is removed. */
    change: (rows: [string, string | undefined][]) => queued(() => change(rows)),
    replace,
    clear: () => replace(new Map()),
  };
}
