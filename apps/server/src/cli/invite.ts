import { emailSchema } from '@sealpost/contract';
import { eq } from 'drizzle-orm';
import { endInvitation, INVITATION_DAYS, invite } from '../features/accounts/invitations';
import { users } from '../features/accounts/tables';
import type { Context } from '../platform/context';
import type { Say } from '../platform/operations/report';
import { OperatorError } from '../platform/operator-error';

export async function inviteByEmail(
  context: Context,
  call: { email: string; withdraw: boolean },
  say: Say,
): Promise<void> {
  const { data: email, error } = emailSchema.safeParse(call.email);
  if (error) throw new OperatorError(error.issues.map(({ message }) => message).join(' '));
  if ((await context.db.$count(users, eq(users.email, email))) > 0)
    throw new OperatorError(`${email} already has an account.`);

  if (call.withdraw) {
    if (!(await endInvitation(context.db, email))) throw new OperatorError(`${email} has no invitation.`);
    return say(`The invitation of ${email} is withdrawn.`);
  }
  await invite(context, email);
  say(`${email} can create an account within ${INVITATION_DAYS} days. The server mails them the invitation.`);
}
