import { newId, openRecord, sealRecord, type Key } from '@sealpost/sealing';
import pLimit from 'p-limit';
import * as z from 'zod';
import { mapYielding } from '../../yielding';
import type { KeptRow } from './versions';

/** Rows of text that outlast a restart and a sign-out. The tabs of a browser share them. */
export interface MemoryStore {
  /** The rows whose names start with `prefix`. */
  read(prefix?: string): Promise<Map<string, string>>;
  change(rows: [string, string][]): Promise<void>;
}

const factsSchema = z.object({
  mark: z.string(),
  progress: z.number(),
  /** The row has reached at least this edition, whatever the stamp of the remembered version says. */
  edition: z.int(),
  /** Marks of versions that the row has left behind, newest first. */
  passed: z.array(z.string()),
  gone: z.boolean(),
});

const storedSchema = factsSchema.extend({ sealedRow: z.string().optional() });

/** What a device knows of one row. `row` gives nothing once the row is gone, or if what was stored is damaged. */
export type Known = z.infer<typeof factsSchema> & { row: () => KeptRow | undefined };
export type KnownRows = ReadonlyMap<string, Known>;

/** Holds a new random value after each save, so that another tab can tell with one small read. */
const LAST_SAVE = 'last-save';

function orNothing<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/** The latest version of each row that this device has seen. Without a store it lasts until the vault locks. */
export class DeviceMemory {
  /** Replaced with each change, so a caller can hold on to what was known at one moment. */
  rows: KnownRows = new Map();

  private readonly masterKey: Key;
  private readonly store?: MemoryStore;
  private readonly unsaved = new Set<string>();
  private readonly queue = pLimit(1);
  private lastSave?: string;

  constructor(masterKey: Key, store?: MemoryStore) {
    this.masterKey = masterKey;
    this.store = store;
  }

  set(changes: readonly (readonly [string, Known])[]): void {
    if (changes.length === 0) return;
    this.rows = new Map([...this.rows, ...changes]);
    for (const [key] of changes) this.unsaved.add(key);
    // What fails stays unsaved, and goes with the next save.
    this.save().catch(() => undefined);
  }

  /** Takes in what was stored, by another tab too. */
  load = (): Promise<void> => this.queue(() => this.read());

  save = (): Promise<void> => this.queue(() => this.write());

  private async read() {
    if (!this.store || (await this.store.read(LAST_SAVE)).get(LAST_SAVE) === this.lastSave) return;
    const stored = await this.store.read();
    this.lastSave = stored.get(LAST_SAVE);
    const rows = new Map(this.rows);
    for (const [key, text] of stored) {
      const known = this.unsaved.has(key) ? undefined : orNothing(() => this.decode(key, text));
      if (known) rows.set(key, known);
    }
    this.rows = rows;
  }

  private async write() {
    if (!this.store || this.unsaved.size === 0) return;
    await this.read();
    const saving = [...this.rows].filter(([key]) => this.unsaved.has(key));
    const texts = await mapYielding(saving, ([key, known]): [string, string] => [
      key,
      this.encode(key, known),
    ]);
    const thisSave = newId();
    await this.store.change([...texts, [LAST_SAVE, thisSave]]);
    this.lastSave = thisSave;
    for (const [key, known] of saving) if (this.rows.get(key) === known) this.unsaved.delete(key);
  }

  /** The row is sealed, since it stays after a sign-out and holds birth dates and conditions. */
  private encode(key: string, { row, ...facts }: Known): string {
    const kept = row();
    return JSON.stringify({
      ...facts,
      sealedRow: kept && sealRecord(this.masterKey, 'known-row', key, kept),
    });
  }

  /** The row is opened only when it is needed, which is when another version of it turns up. */
  private decode(key: string, text: string): Known {
    const { sealedRow = '', ...facts } = storedSchema.parse(JSON.parse(text));
    const open = () => openRecord(this.masterKey, 'known-row', key, sealedRow, z.custom<KeptRow>());
    return { ...facts, row: () => orNothing(open) };
  }
}
