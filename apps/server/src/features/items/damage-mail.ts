import { and, countDistinct, eq, isNotNull } from 'drizzle-orm';
import { counted } from '../../platform/operations/report';
import { defineOwnerMail } from '../accounts/owner-mail';
import { items, itemVersions } from './tables';

export const damageMail = defineOwnerMail('item-damaged', async ({ db }, ownerId) => {
  const [{ count } = { count: 0 }] = await db
    .select({ count: countDistinct(items.id) })
    .from(itemVersions)
    .innerJoin(items, eq(items.id, itemVersions.itemId))
    .where(and(eq(items.ownerId, ownerId), isNotNull(itemVersions.damage)));
  if (count === 0) return null;
  return {
    subject: 'Something in your vault needs repair',
    blocks: [
      `We check regularly that everything you keep here is whole. Our copy of ${counted(count, 'item')} of yours is missing or damaged, and cannot be opened.`,
      'Whoever runs this server can put it back from a backup. Until then, a package that holds it waits, and goes by itself afterwards.',
      'Your vault marks what is damaged. If you still have the original, you can add it again, put it in the same packages, and delete the damaged item.',
    ],
  };
});
