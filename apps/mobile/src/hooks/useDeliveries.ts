import type { Delivery, DeliveryFilter } from '@sealpost/contract';
import { infiniteQueryOptions, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useVault } from './useVault';

const WHILE_PENDING_MS = 3000;

/** The delivery log in pages. It is read again with each change to the vault, and often while mail is on its way. */
export function useDeliveries(filter: Omit<DeliveryFilter, 'cursor'>) {
  const vault = useVault();
  const queries = useQueryClient();
  const options = infiniteQueryOptions({
    queryKey: ['deliveries', filter],
    queryFn: ({ pageParam }) => vault.deliveries.list({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.deliveries.some(({ status }) => status === 'pending') && WHILE_PENDING_MS,
  });
  const focused = useIsFocused();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    enabled: focused,
  });
  useEffect(() => (focused ? vault.subscribe(() => void refetch()) : undefined), [vault, focused, refetch]);

  return {
    /** Undefined until the first page has come. */
    deliveries: data?.pages.flatMap((page) => page.deliveries),
    failure: error ?? undefined,
    reload: () => void refetch(),
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage(),
    replace(changed: Delivery) {
      const swap = (delivery: Delivery) => (delivery.id === changed.id ? changed : delivery);
      queries.setQueryData(
        options.queryKey,
        (old) =>
          old && {
            ...old,
            pages: old.pages.map((page) => ({ ...page, deliveries: page.deliveries.map(swap) })),
          },
      );
      void refetch();
    },
  };
}

export type DeliveryLog = ReturnType<typeof useDeliveries>;
