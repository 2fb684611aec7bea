import {
  formatSize,
  limitPassed,
  PLAN_LIMITS,
  planNames,
  PLANS,
  Refusal,
  type Usage,
} from '@sealpost/contract';
import type { Contents } from '../vault/contents';
import type { Upload } from './upload';

type Growth = Partial<Pick<Usage, 'items' | 'storageBytes'>>;

const total = (items: { sizeBytes: number }[]) => items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

export const growthBy = (items: { sizeBytes: number }[]) => ({
  items: items.length,
  storageBytes: total(items),
});

/** An edit takes no place of its own, and only as much storage as the message grows by. */
export function growthOf({ item, edit }: Upload, { itemsById }: Contents): Growth {
  if (!edit) return growthBy([item]);
  const more = item.sizeBytes - (itemsById.get(item.id)?.sizeBytes ?? item.sizeBytes);
  return more > 0 ? { storageBytes: more } : {};
}

/** What the vault will hold once the server has heard of these uploads and cancellations. */
export function usageAfter({ usage, itemsById }: Contents, uploads: Upload[], cancelledIds: string[]): Usage {
  const coming = uploads.flatMap(({ item, edit }) => (edit || itemsById.has(item.id) ? [] : item));
  const going = cancelledIds.flatMap((id) => itemsById.get(id) ?? []);
  return {
    ...usage,
    items: usage.items + coming.length - going.length,
    storageBytes: usage.storageBytes + total(coming) - total(going),
  };
}

/** Names the limit that `more` would pass, how much would fit, and the first plan that has room for all of it. */
export function lackOfRoom({ account: { plan } }: Contents, used: Usage, more: Growth): Refusal | undefined {
  const code = limitPassed(plan, used, more);
  if (!code) return undefined;
  const limits = PLAN_LIMITS[plan];
  const places = limits.items - used.items;
  const free = Math.max(0, limits.storageBytes - used.storageBytes);
  const several = (more.items ?? 1) > 1;
  const holds =
    code === 'item_limit'
      ? `${limits.items.toLocaleString('en')} items, ` +
        (places > 0 ? `so there is room for ${places} of these ${more.items}` : 'and has no room for more')
      : `${formatSize(limits.storageBytes)}, of which ${formatSize(free)} is free. ` +
        `${several ? 'These need' : 'This needs'} ${formatSize(more.storageBytes ?? 0)}`;
  const larger = PLANS.find((other) => !limitPassed(other, used, more));
  const wayOut = larger ? `The ${planNames[larger]} plan has enough room.` : 'Delete something to make room.';
  return new Refusal(code, {}, `The ${planNames[plan]} plan holds ${holds}. ${wayOut}`);
}
