import { allOf } from '@sealpost/conditions';
import { deliveries, deliveryWraps } from '@sealpost/server/features/deliveries/tables';
import { checkMail } from '@sealpost/server/platform/mail/check';
import { defineMail, lanes } from '@sealpost/server/platform/outbox/outbox';
import { readSettings } from '@sealpost/server/platform/settings';
import { eq } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { addressOf, arrivals, newestDelivery, on } from '../support/sending';
import { startSmtpSink } from '../support/smtp-sink';
import { addFamily, admitVerifier, reportOn } from '../support/verifiers';
import { DAY, HOUR, MINUTE, startWorld } from '../support/world';

const problems = async (world) => (await (await fetch(`${world.url}/health`)).json()).problems;

test('a mail that cannot be prepared holds up none of its batch, and goes once it is mended', async ({
  world,
  owner,
}) => {
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  await owner.activatePackage({ recipientIds: [ana.id, raj.id], conditionTree: allOf(on('2027-01-11')) });
  world.mailbox.unreachable = true;
  await world.advanceTo('2027-01-11T09:00:00Z');
  world.mailbox.unreachable = false;
  const { db } = world.context;
  const [{ id }] = await db.select().from(deliveries).where(eq(deliveries.recipientId, ana.id));
  const its = eq(deliveryWraps.id, id);
  const [{ envelope }] = await db.select().from(deliveryWraps).where(its);
  await db.update(deliveryWraps).set({ envelope: null }).where(its);

  await world.advanceBy(11 * MINUTE);
  expect(await arrivals(world, raj)).toEqual(['2027-01-11T09:05']);
  expect(await problems(world)).toEqual([expect.stringContaining('post-links')]);
  expect(world.logs.join()).toContain(`Delivery ${id} has no envelope`);
  await db.update(deliveryWraps).set({ envelope }).where(its);
  await world.advanceBy(MINUTE);
  expect(await arrivals(world, ana)).toEqual(['2027-01-11T09:12']);
  expect(await problems(world)).toEqual([]);
});

test('a letter that crashes repeat counts once against the daily cap', async () => {
  const world = await startWorld({ env: { DAILY_MAIL_CAP: '2' } });
  onTestFinished(world.close);
  const sender = { id: (await world.newOwner()).vault.contents.account.id, name: 'Elena' };
  defineMail({
    name: 'hello',
    lane: 'ordinary',
    write: async (_context, to) => ({ to, sender, subject: 'Hello', heading: 'Hello', blocks: [] }),
  });
  for (const name of ['ana', 'ana', 'ana', 'raj', 'sam']) {
    const queued = { kind: 'hello', data: `${name}@example.com`, messageId: name, failures: 0 };
    await lanes.ordinary.run(world.context, [queued]);
  }
  const reached = () =>
    world.mailbox.mails.filter(({ subject }) => subject === 'Hello').map(({ to }) => to[0]);
  expect(reached()).toEqual(['a', 'a', 'a', 'r']);
  await world.advanceBy(DAY);
  expect(reached().at(-1)).toBe('s');
});

test('a relay that will not send for us is our fault: nothing is given up, and no wait begins', async () => {
  let isSuspended = false;
  const suspended = Object.assign(new Error('Outgoing mail has been suspended'), { responseCode: 550 });
  const smtp = await startSmtpSink({
    onRcptTo: (_to, _session, done) => done(isSuspended ? suspended : undefined),
  });
  const world = await startWorld({ env: { SMTP_URL: smtp.url } });
  onTestFinished(() => world.close().then(smtp.stop));
  const { settings } = world.context;
  const owner = await world.newOwner();
  const family = await addFamily(owner);
  const will = await family.leave({ quorum: 1 });
  const verifier = await admitVerifier(world, family.ana);

  isSuspended = true;
  await verifier.answer('died');
  await owner.activatePackage({ recipientIds: [family.maya.id] });
  await world.advanceBy(2 * HOUR);
  expect(await newestDelivery(world, owner)).toMatchObject({ failReason: 'mail_server_down' });
  expect(await reportOn(owner, will)).toMatchObject({ waitingUntil: null });
  expect(await problems(world)).not.toEqual([]);
  await expect(checkMail(settings)).rejects.toThrow('550 Outgoing mail has been suspended');

  isSuspended = false;
  await world.advanceBy(HOUR);
  expect(await smtp.linksTo(addressOf(family.maya))).toHaveLength(1);
  expect((await reportOn(owner, will)).waitingUntil).not.toBeNull();
  expect(await problems(world)).toEqual([]);
  await checkMail(settings);
  expect(await smtp.mailTo(settings.mailFrom)).toMatchObject([{ subject: 'A test mail from Sealpost' }]);
});

test('the test mail goes to CHECK_MAIL_TO, which is advised where MAIL_FROM has no mailbox', async () => {
  const smtp = await startSmtpSink();
  onTestFinished(smtp.stop);
  const env = { SMTP_URL: smtp.url, MAIL_FROM: 'post@example.org' };
  smtp.answers.set(env.MAIL_FROM, 550);
  await expect(checkMail(readSettings(env))).rejects.toThrow('set CHECK_MAIL_TO');
  await checkMail(readSettings({ ...env, CHECK_MAIL_TO: 'kim@example.com' }));
  expect(await smtp.mailTo('kim@example.com')).toHaveLength(1);
});
