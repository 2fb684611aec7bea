import { formatList } from '@sealpost/conditions';
import { isLive } from '@sealpost/contract';
import type { Contents, Item, Package } from '../vault/contents';

const MOST_NAMED = 4;

function few(names: string[], others: string) {
  const distinct = [...new Set(names)];
  if (distinct.length <= MOST_NAMED) return formatList(distinct);
  return formatList([
    ...distinct.slice(0, MOST_NAMED - 1),
    `${distinct.length - MOST_NAMED + 1} other ${others}`,
  ]);
}

const quoted = (packages: Package[]) =>
  few(
    packages.map(({ name }) => `“${name}”`),
    'packages',
  );

/** What deleting an item would do to packages and to the people they are for. */
export function deletionOutlook(
  { id }: Pick<Item, 'id'>,
  { packages, peopleById }: Pick<Contents, 'packages' | 'peopleById'>,
) {
  const holders = packages.filter(({ itemIds }) => itemIds.includes(id));
  const live = holders.filter(({ state }) => isLive(state));
  const drafts = holders.filter(({ state }) => state === 'draft');
  const sent = packages.filter(({ sentItemIds }) => sentItemIds.includes(id));
  const recipientsOf = (some: Package[]) =>
    few(
      some.flatMap(({ recipientIds }) =>
        recipientIds.flatMap((personId) => peopleById.get(personId)?.name ?? []),
      ),
      'people',
    ) || 'Its recipients';

  return {
    /** A live package cannot be left empty. */
    blockedBy: live.find(({ itemIds }) => itemIds.length === 1),
    consequences: [
      live.length > 0 && `${recipientsOf(live)} will not get it with ${quoted(live)}.`,
      sent.length > 0 &&
        `${recipientsOf(sent)} can no longer open it from the links already sent for ${quoted(sent)}.`,
      drafts.length > 0 && `It is taken out of ${quoted(drafts)}.`,
      'This can’t be undone.',
    ].filter((sentence) => sentence !== false),
  };
}
