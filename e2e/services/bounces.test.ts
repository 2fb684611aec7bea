import { takeBounces } from '@sealpost/server/features/deliveries/bounces';
import { readBounces } from '@sealpost/server/platform/mail/bounces';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { separateCourier } from '../support/deputies';
import { linkIn } from '../support/mail';
import { backupOf } from '../support/operator';
import { addressOf, lettersAt, newestDelivery } from '../support/sending';
import { subjectsFor } from '../support/verifiers';
import { DAY, startWorld } from '../support/world';
import { startDovecot } from './dovecot';

// As Exim passes on Gmail's answer.
const GONE = {
  status: '5.0.0',
  words: '550-5.1.1 The email account that you tried to reach does not exist.',
};
const FULL = { status: '5.2.2', words: '552 5.2.2 Mailbox full' };

/** Laid out as Postfix does it. */
const bounceOf = (
  mail,
  { status, words, action = 'failed', domain = 'example.org' },
) => `From: MAILER-DAEMON@mail.example.org
To: post@example.org
Subject: Undelivered Mail Returned to Sender
MIME-Version: 1.0
Content-Type: multipart/report; report-type=delivery-status;
\tboundary="B/mail.example.org"

--B/mail.example.org
Content-Type: text/plain

Your message could not be delivered to one or more recipients.

--B/mail.example.org
Content-Type: message/delivery-status

Reporting-MTA: dns; mail.example.org

Final-Recipient: rfc822; ${mail.to}
Action: ${action}
Status: ${status}
Diagnostic-Code: smtp; ${words}

--B/mail.example.org
Content-Type: ${status === FULL.status ? 'text/rfc822-headers' : 'message/rfc822'}

Message-ID:
 <${mail.messageId}@${domain}>
To: ${mail.to}

${mail.text}
--B/mail.example.org--
`;

test('a bounce of our own mail fails its delivery, and tells the vault no secret', async () => {
  const inbox = await startDovecot();
  onTestFinished(inbox.close);
  const world = await startWorld({ env: { IMAP_URL: inbox.url, MAIL_FROM: 'post@example.org' } });
  onTestFinished(world.close);
  onTestFinished(await separateCourier(world));
  const answers = vi.spyOn(world.context.courier, 'bounces');
  const owner = await world.newOwner();
  const people = [
    await owner.addPerson('Ana'),
    await owner.addPerson('Ben'),
    await owner.addPerson('Cleo'),
    await owner.addPerson('Dan'),
  ];
  const [gone, full, fine, reader] = people;
  await owner.activatePackage({ recipientIds: people.map(({ id }) => id) });
  const mailOf = async (person) => (await world.mailTo(addressOf(person))).findLast((mail) => linkIn(mail));
  const standing = async (person) => {
    const { status, failReason } = await newestDelivery(world, owner, person);
    return failReason ?? status;
  };
  await lettersAt(world, await world.linkTo(addressOf(reader)));

  const sound = await mailOf(fine);
  for (const mail of [
    bounceOf(await mailOf(gone), GONE),
    bounceOf(await mailOf(full), FULL),
    bounceOf(await mailOf(reader), GONE),
    bounceOf(sound, { ...FULL, action: 'delayed' }),
    bounceOf(sound, { ...GONE, domain: 'elsewhere.example' }),
    bounceOf({ ...sound, messageId: `${crypto.randomUUID()}.0.delivery` }, GONE),
    bounceOf({ ...sound, messageId: sound.messageId.replace('.0.', '.1.') }, GONE),
    `Subject: Out of office\nIn-Reply-To: <${sound.messageId}@example.org>\n\nAction: failed\n${sound.text}`,
    'Content-Type: multipart/report; boundary=x\n\n--x\nContent-Type: message/delivery-status\n\nAction: failed',
  ])
    await inbox.deliver(mail);
  await takeBounces(world.context);

  expect(await Promise.all(people.map(standing))).toEqual([
    'address_refused',
    'address_deferred',
    'sent',
    expect.stringMatching(/sent|opened/),
  ]);
  expect(await subjectsFor(world, owner)).toContain('A package could not be delivered');
  expect(await inbox.unread()).toHaveLength(9);

  // The full mailbox is tried again, and the bounce that has been read does not fail that mail too.
  await world.advanceBy(DAY);
  await takeBounces(world.context);
  expect([await standing(gone), await standing(full)]).toEqual(['address_refused', 'sent']);
  expect(await world.linksTo(addressOf(gone))).toHaveLength(1);
  expect(await world.linksTo(addressOf(full))).toHaveLength(2);

  const [token, secret] = linkIn(await mailOf(gone))
    .split('/r/')[1]
    .split('#');
  const stored = gunzipSync(readFileSync(join(await backupOf(world), 'database.jsonl.gz')));
  const heard = JSON.stringify(answers.mock.settledResults);
  expect(heard).toContain('refused');
  for (const text of [stored.toString(), world.logs.join(), heard])
    expect([text.includes(token), text.includes(secret)]).toEqual([false, false]);

  const wrong = { imapUrl: inbox.url.replace('p%40ss', 'wrong'), mailFrom: 'post@example.org' };
  expect(await readBounces(wrong)).toEqual({ status: 'unreachable', reason: 'the login was refused' });
});
