import { routes, type ItemRow } from '@sealpost/contract';
import { openThumbnail, sealThumbnail, type Bytes } from '@sealpost/sealing';
import { itemKeyOf, type Item } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { sealFirstLine } from './first-lines';

type Version = Pick<ItemRow, 'id' | 'versionId'>;

/** What lists show of an item's content: a small picture, or a message's first line. Adding one is no edit. */
export function thumbnailActions(session: VaultSession) {
  const keyOf = (item: Item) => itemKeyOf(session.masterKey, item);

  const note = ({ id, versionId }: Version, added: Pick<ItemRow, 'hasThumbnail' | 'encFirstLine'>) =>
    session.apply((sealedVault) => ({
      ...sealedVault,
      items: sealedVault.items.map((row) =>
        row.id === id && row.versionId === versionId ? { ...row, ...added } : row,
      ),
    }));

  const open = (item: Item, encThumbnail: string): Bytes => openThumbnail(keyOf(item), item.id, encThumbnail);

  async function store(item: Version, encThumbnail: string) {
    await session.call(routes.setThumbnail, { params: { id: item.id }, body: { encThumbnail } });
    note(item, { hasThumbnail: true });
  }

  return {
    open,
    store,

    async read(item: Item, signal?: AbortSignal): Promise<Bytes> {
      const { encThumbnail } = await session.call(
        routes.getThumbnail,
        { params: { id: item.id } },
        { signal },
      );
      return open(item, encThumbnail);
    },

    add: (item: Item, jpeg: Bytes) => store(item, sealThumbnail(keyOf(item), item.id, jpeg)),

    /** `text` is that of the version which `item` names. */
    async addFirstLine(item: Item, text: string) {
      const { id, versionId } = item;
      const encFirstLine = sealFirstLine(keyOf(item), versionId, text);
      await session.call(routes.setFirstLine, { params: { id }, body: { versionId, encFirstLine } });
      note(item, { encFirstLine });
    },
  };
}
