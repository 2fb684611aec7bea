import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { deviceRecords as onPhone } from './deviceRecords';

// AsyncStorage is localStorage here, whose 5 MB a full vault would outgrow.
const store = createStore('sealpost-records', 'records');

export const deviceRecords: typeof onPhone = {
  read: async (prefix) =>
    new Map((await entries<string, string>(store)).filter(([name]) => name.startsWith(prefix))),
  write: (rows) => setMany(rows, store),
  remove: (names) => delMany(names, store),
};
