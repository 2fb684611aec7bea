import { createStore, delMany, promisifyRequest, setMany } from 'idb-keyval';
import type { deviceRecords as onPhone } from './deviceRecords';

// AsyncStorage is localStorage here, whose 5 MB a full vault would outgrow.
const store = createStore('sealpost-records', 'records');

export const deviceRecords: typeof onPhone = {
  read: (prefix) =>
    store('readonly', async (records) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [names, texts] = await Promise.all([
        promisifyRequest(records.getAllKeys(range)),
        promisifyRequest(records.getAll(range)),
      ]);
      return new Map(names.map((name, at) => [name as string, texts[at] as string]));
    }),
  write: (rows) => setMany(rows, store),
  remove: (names) => delMany(names, store),
};
