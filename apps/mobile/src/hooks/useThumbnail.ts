import type { HeldFile, Item } from '@sealpost/client';
import { openThumbnail, type Bytes } from '@sealpost/sealing';
import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { drawThumbnail } from '@/services/thumbnails/drawing';
import { pictureKindOf } from '@/services/thumbnails/fitting';
import { queries } from '@/services/queries';
import { useUploadOf } from './useItems';
import { useOnline } from './useOnline';
import { useVault } from './useVault';

/** Leaves a browser's other connections to uploads. A row that scrolls away while it waits is never asked for. */
const fetching = pLimit(3);
const KEPT_MS = 10 * 60_000;

const dataUri = (jpeg: Bytes) =>
  `data:image/jpeg;base64,${btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(''))}`;

const keptAs = (itemId: string) => ({
  queryKey: ['thumbnail', itemId],
  // Having none is not kept, since another device may yet make one.
  staleTime: ({ state }: { state: { data?: string | null } }) => (state.data ? Infinity : 0),
  gcTime: KEPT_MS,
});

/** An item's thumbnail, from the server or from its upload. It is only ever in memory, until the vault locks. */
export function useThumbnail(item: Item, wanted: boolean): string | undefined {
  const { thumbnails } = useVault();
  const online = useOnline();
  const queued = useUploadOf(item.id)?.thumbnail;
  const query = {
    ...keptAs(item.id),
    enabled: wanted && (item.hasThumbnail ? online : queued !== undefined),
    async queryFn({ signal }: { signal: AbortSignal }) {
      if (item.hasThumbnail)
        return fetching(async () => (signal.aborted ? null : dataUri(await thumbnails.read(item, signal))));
      const sealed = await queued;
      return sealed ? dataUri(thumbnails.open(item, sealed)) : null;
    },
  };
  return useQuery(query, queries).data ?? undefined;
}

export function usePickedThumbnail({
  thumbnail,
  binding: { itemId, itemKey },
}: HeldFile): string | undefined {
  const queryFn = async () => {
    const sealed = await thumbnail;
    return sealed ? dataUri(openThumbnail(itemKey, itemId, sealed)) : null;
  };
  return useQuery({ ...keptAs(itemId), queryFn }, queries).data ?? undefined;
}

// An item that came without what lists show of it gains that once it is open. If this fails, the next opening tries again.

export function useAddThumbnail(item: Item, uri: string | undefined) {
  const { thumbnails } = useVault();
  const add = useLatestCallback(async (from: string) => {
    const kind = pictureKindOf(item.meta);
    const jpeg = kind && !item.hasThumbnail && (await drawThumbnail(kind, from));
    if (jpeg) await thumbnails.add(item, jpeg);
  });
  useEffect(() => {
    if (uri) add(uri).catch(() => undefined);
  }, [uri, add]);
}

export function useAddFirstLine(item: Item, text: string | undefined) {
  const { thumbnails } = useVault();
  const add = useLatestCallback(async (from: string) => {
    if (item.type === 'message' && !item.firstLine) await thumbnails.addFirstLine(item, from);
  });
  useEffect(() => {
    if (text) add(text).catch(() => undefined);
  }, [text, add]);
}
