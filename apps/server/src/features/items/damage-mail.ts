import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { counted } from '../../platform/operations/report';
import { defineOwnerMail } from '../accounts/owner-mail';
import { items, itemVersions } from './tables';

export const damageMail = defineOwnerMail('item-damaged', async ({ db }, ownerId) => {
  // An earlier text that only a sent link shows is nothing that the owner can see or mend.
  const damaged = db.select({ id: itemVersions.id }).from(itemVersions).where(isNotNull(itemVersions.damage));
  const count = await db.$count(items, and(eq(items.ownerId, ownerId), inArray(items.versionId, damaged)));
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
