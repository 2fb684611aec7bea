// Notice that the server will be turned off. Nothing here turns it off: it delivers for as long as it runs.
import { formatDay } from '@sealpost/conditions';
import { arrayContains, eq } from 'drizzle-orm';
import { defineOwnerMail } from '../../features/accounts/owner-mail';
import { users } from '../../features/accounts/tables';
import { defineTrustedMail } from '../../features/trusted/mail';
import { trustedPeople } from '../../features/trusted/tables';
import type { Context, Database } from '../../platform/context';
import { readFact, writeFact } from '../../platform/operations/facts';
import { serverFacts } from '../../platform/operations/tables';
import type { Letter } from '../../platform/outbox/outbox';

/** As YYYY-MM-DD, if notice has been given. */
export const closesOn = (db: Database) => readFact(db, 'closes_on');

/** Worked out when the mail is sent, so that it is true then. */
async function notice({ db, settings }: Context, whatToDo: (ask: string) => Letter['blocks']) {
  const { publicUrl, operator } = settings;
  const host = new URL(publicUrl).host;
  const date = await closesOn(db);
  if (!date)
    return {
      subject: 'Sealpost is staying open',
      blocks: [`${host} is not closing after all. There is nothing to do.`],
    };
  const day = formatDay(`${date}T12:00:00Z`, 'UTC');
  return {
    subject: `Sealpost closes on ${day}`,
    blocks: [
      `The Sealpost server at ${host} closes on ${day}. Until then it works as before. After that it sends nothing, and its links no longer open.`,
      ...whatToDo(operator ? `${operator.name}, at ${operator.email}` : 'the person who runs it'),
    ],
  };
}

const ownerMail = defineOwnerMail('closing-to-owner', (context) =>
  notice(context, (ask) => [
    'Please take your copies before then:',
    {
      list: [
        'In Settings, choose Download everything. That copy is yours to keep, and another Sealpost server can take it in.',
        'For anyone whose letters must not depend on a server, open their page under People and choose Make a sealed copy.',
        'Ask those who have been sent something to save it.',
      ],
    },
    `If you have questions, or could take the server over, write to ${ask}.`,
  ]),
);

const deputyMail = defineTrustedMail({
  name: 'closing-to-deputy',
  lane: 'ordinary',
  write: (context, { senderName }) =>
    notice(context, (ask) => [
      `You look after what ${senderName} prepared there. Your page shows what is still to come.`,
      {
        list: [
          `If you can reach ${senderName}, ask them to take their copies. Only they can.`,
          `If ${senderName} gave you a sealed copy for someone, keep it safe. It opens without any server.`,
          'Ask those who have been sent something to save it.',
        ],
      },
      `If ${senderName} has died, whatever is due after that day arrives only if someone takes the server over. Please write to ${ask}, who has a sheet that says how.`,
    ]),
});

export const noticeReaders = async (db: Database) => ({
  owners: await db.select({ ownerId: users.id }).from(users),
  deputies: await db
    .select({ trustedId: trustedPeople.id })
    .from(trustedPeople)
    .where(arrayContains(trustedPeople.roles, ['deputy'])),
});

/** Null takes the notice back. */
export const giveNotice = (context: Context, date: string | null): Promise<void> =>
  context.db.transaction(async (tx) => {
    if (date) await writeFact(tx, 'closes_on', date);
    else await tx.delete(serverFacts).where(eq(serverFacts.name, 'closes_on'));
    const { owners, deputies } = await noticeReaders(tx);
    await ownerMail.queue(context, tx, owners);
    await deputyMail.queue(context, tx, deputies);
  });
