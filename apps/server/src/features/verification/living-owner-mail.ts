import type { Context } from '../../platform/context';
import { defineMailToOwner, type ToOwner } from '../accounts/mailboxes';
import { defineOwnerMail } from '../accounts/owner-mail';
import { isOwnerGone } from './reports';

// For news that only asks the owner to act, and would reach a bereaved family's inbox for years.
const whileAlive = async <Written>({ db }: Context, ownerId: string, write: () => Promise<Written>) =>
  (await isOwnerGone(db, ownerId)) ? null : write();

export const defineLivingOwnerMail: typeof defineOwnerMail = (name, write) =>
  defineOwnerMail(name, (context, ownerId) => whileAlive(context, ownerId, () => write(context, ownerId)));

/** The same, for a mail that carries data of its own. */
export const defineMailToLivingOwner = <Data extends ToOwner>(
  kind: Parameters<typeof defineMailToOwner<Data>>[0],
) =>
  defineMailToOwner<Data>({
    ...kind,
    write: (context, data) => whileAlive(context, data.ownerId, () => kind.write(context, data)),
  });
