import type { Role, TrustedPage } from '@sealpost/contract/trusted';
import { withOwner } from '../../features/accounts/owner-lock';
import { holdersOf, recordAcceptance, trustOf } from '../../features/trusted/roles';
import { trustedWithPass } from '../../features/trusted/visits';
import { defineLivingOwnerMail } from '../../features/verification/living-owner-mail';
import { isOwnerGone } from '../../features/verification/reports';
import type { Context } from '../../platform/context';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { arrangementsOf } from '../../features/deputies/rows';

type Visit = { params: { token: string }; pass: string };

const declinedMail = defineLivingOwnerMail('trusted-declined', async ({ db }, ownerId) => {
  const declined = (await holdersOf(db, ownerId)).filter(({ answer }) => answer === 'declined');
  if (declined.length === 0) return null;
  return {
    subject: 'Someone you named would rather not',
    blocks: [
      'You asked for help with your packages, and have had a no from:',
      { list: declined.map(({ address, roles }) => `${address} (${roles.join(', ')})`) },
      'They stay named until you choose someone else, so that nothing is left with nobody.',
    ],
  };
});

export async function trustedPage(context: Context, { params, pass }: Visit): Promise<TrustedPage> {
  const trusted = await trustedWithPass(context, params.token, pass);
  const { roles, ownerId, address } = trusted;
  const isOnlyOffered =
    roles.every((role) => role === 'deputy') &&
    (await arrangementsOf(context.db, ownerId)).deputiesAt(address).length === 0;
  return { ...trustOf(trusted), isOnlyOffered, isOwnerGone: await isOwnerGone(context.db, trusted.ownerId) };
}

export async function answerAsTrusted(
  context: Context,
  visit: Visit,
  { answer, roles }: { answer: 'accepted' | 'declined'; roles: Role[] },
): Promise<TrustedPage> {
  const trusted = await trustedWithPass(context, visit.params.token, visit.pass);
  await withOwner(context, trusted.ownerId, async (tx) => {
    const before = await recordAcceptance(context, tx, trusted, answer, roles);
    if (!before || answer !== 'declined' || before.answer === 'declined') return;
    const { count } = await countUse(context, `declined:${trusted.id}`, DAY, tx);
    if (count === 1) await declinedMail.queue(context, tx, [trusted]);
  });
  return trustedPage(context, visit);
}
