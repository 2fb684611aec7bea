import type { OpenVault } from '@sealpost/client';
import type { Delivery, DeliveryFilter } from '@sealpost/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useContents } from './useContents';
import { useVault } from './useVault';

const WHILE_PENDING_MS = 3000;

interface Page {
  deliveries: Delivery[];
  nextCursor: string | null;
}

/** The newest page, followed by whatever older deliveries were already on screen. */
function overlaid(fresh: Page, shown: Page | undefined): Page {
  const lastId = fresh.deliveries.at(-1)?.id;
  const at = shown?.deliveries.findIndex(({ id }) => id === lastId) ?? -1;
  if (!shown || at < 0 || fresh.nextCursor === null || at === shown.deliveries.length - 1) return fresh;
  return { ...shown, deliveries: [...fresh.deliveries, ...shown.deliveries.slice(at + 1)] };
}

async function withNextPage(vault: OpenVault, filter: DeliveryFilter, shown: Page): Promise<Page> {
  const next = await vault.deliveries.list({ ...filter, cursor: shown.nextCursor ?? undefined });
  return { ...next, deliveries: [...shown.deliveries, ...next.deliveries] };
}

/** The delivery log in pages. It is read again with each change to the vault, and often while mail is on its way. */
export function useDeliveries({ packageId, recipientId, status }: Omit<DeliveryFilter, 'cursor'>) {
  const vault = useVault();
  const focused = useIsFocused();
  const contents = useContents((all) => all);
  const filter = useMemo(() => ({ packageId, recipientId, status }), [packageId, recipientId, status]);
  const [loaded, setLoaded] = useState<{ filter: DeliveryFilter; page?: Page; failure?: unknown }>({
    filter,
  });
  const [attempt, setAttempt] = useState(0);
  const { page, failure } = loaded.filter === filter ? loaded : { page: undefined, failure: undefined };
  const reload = () => setAttempt((count) => count + 1);

  useEffect(() => {
    if (!focused) return undefined;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const keep = (next: (shown?: Page) => { page?: Page; failure?: unknown }) =>
      wanted && setLoaded((old) => ({ filter, ...next(old.filter === filter ? old.page : undefined) }));
    vault.deliveries.list(filter).then(
      (fresh) => {
        keep((shown) => ({ page: overlaid(fresh, shown) }));
        const pending = fresh.deliveries.some((delivery) => delivery.status === 'pending');
        if (wanted && pending) timer = setTimeout(reload, WHILE_PENDING_MS);
      },
      (error: unknown) => keep((shown) => ({ page: shown, failure: error })),
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [vault, filter, focused, contents, attempt]);

  return {
    /** Undefined until the first page has come. */
    deliveries: page?.deliveries,
    failure,
    reload,
    hasMore: Boolean(page?.nextCursor),
    async loadMore() {
      if (!page?.nextCursor) return;
      const longer = await withNextPage(vault, filter, page);
      setLoaded((old) => (old.filter === filter ? { filter, page: longer } : old));
    },
    replace(changed: Delivery) {
      const swap = (delivery: Delivery) => (delivery.id === changed.id ? changed : delivery);
      setLoaded((old) => ({
        ...old,
        page: old.page && { ...old.page, deliveries: old.page.deliveries.map(swap) },
      }));
      reload();
    },
  };
}

export type DeliveryLog = ReturnType<typeof useDeliveries>;
