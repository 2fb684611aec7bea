import { eq } from 'drizzle-orm';
import { judged, recordFindings, selectBlobs, type StoredBlob } from '../../features/items/integrity';
import { itemVersions } from '../../features/items/tables';
import type { BlobStore } from '../../platform/blobs/blob-store';
import { forEachBlob } from '../../platform/blobs/for-each-blob';
import type { Context } from '../../platform/context';
import { byteProgress, type Say } from '../../platform/operations/report';
import { copyBlob } from './copy-blob';
import type { CopiedBlob } from './format';

type Named = Pick<CopiedBlob, 'key' | 'size'>;

/** The blobs of a backup that is being written. Each is compared with its stored checksum as it is copied. */
export class BlobCopies {
  readonly #copied = new Map<string, CopiedBlob>();
  readonly #found = new Map<string, StoredBlob>();
  readonly #context: Context;
  readonly #to: BlobStore;
  readonly #say: Say;

  constructor(context: Context, to: BlobStore, say: Say) {
    this.#context = context;
    this.#to = to;
    this.#say = say;
  }

  /** Makes the copies match these blobs. False if one of them was deleted before its turn. */
  async bringUpTo(named: Named[]): Promise<boolean> {
    const sizes = new Map(named.map(({ key, size }) => [key, size]));
    for (const { key, size } of this.list()) if (sizes.get(key) !== size) await this.#drop(key);

    const wanted = named.filter(({ key, size }) => size > 0 && !this.#copied.has(key));
    const stored = new Map((await selectBlobs(this.#context.db)).map((blob) => [blob.key, blob]));
    const onBytes = byteProgress(this.#say, 'Copying blobs', wanted);
    let isWhole = true;
    await forEachBlob(wanted, async (blob) => {
      const checksum = await this.#copy(blob, onBytes);
      if (checksum === null && (await this.#wasDeleted(blob))) isWhole = false;
      else await this.#judge(blob, stored.get(blob.key), checksum);
    });
    return isWhole;
  }

  list(): CopiedBlob[] {
    return [...this.#copied.values()];
  }

  /** Gives the keys of the blobs that await repair. */
  async recordFindings(): Promise<string[]> {
    const found = [...this.#found.values()];
    await recordFindings(this.#context, found);
    return found.filter(({ damage, writtenOff }) => damage && !writtenOff).map(({ key }) => key);
  }

  /** Null if the vault's store lacks it. */
  async #copy(blob: Named, onBytes: (count: number) => void): Promise<number | null> {
    const { blobs } = this.#context;
    try {
      const { sha256, checksum } = await copyBlob(blob, blobs, this.#to, onBytes);
      this.#copied.set(blob.key, { ...blob, sha256 });
      return checksum;
    } catch (error) {
      if ((await blobs.size(blob.key)) >= blob.size) throw error;
      await this.#drop(blob.key);
      return null;
    }
  }

  async #wasDeleted({ key }: Named): Promise<boolean> {
    return (await this.#context.db.$count(itemVersions, eq(itemVersions.blobKey, key))) === 0;
  }

  async #judge(blob: Named, before: StoredBlob | undefined, checksum: number | null): Promise<void> {
    // An upload that was still under way has no verdict yet.
    if (before?.size !== blob.size) return;
    const found = judged(before, checksum);
    if (found.damage || before.damage || before.checksum === null) this.#found.set(blob.key, found);
    // Restoring a damaged copy could overwrite a sound one.
    if (found.damage && !found.writtenOff) await this.#drop(blob.key);
  }

  async #drop(key: string): Promise<void> {
    this.#copied.delete(key);
    await this.#to.remove(key);
  }
}
