import { defineOwnerMail } from '../accounts/owner-mail';
import { isOwnerGone } from './reports';

/** For news that only asks the owner to act, and would reach a bereaved family's inbox for years. */
export const defineLivingOwnerMail: typeof defineOwnerMail = (name, write) =>
  defineOwnerMail(name, async (context, ownerId) =>
    (await isOwnerGone(context.db, ownerId)) ? null : write(context, ownerId),
  );
