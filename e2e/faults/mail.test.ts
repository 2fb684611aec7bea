import { expect, onTestFinished, test } from 'vitest';
import { newInstallation } from '../support/installation';
import { until } from '../support/programs';
import { startSmtpSink } from '../support/smtp-sink';
import { DAY, HOUR, MINUTE, START, startWorld } from '../support/world';

// A real SMTP conversation, under a clock that can be moved through the retries.
async function sendToGoodAndBad(answer, timeoutSeconds = 600) {
  const smtp = await startSmtpSink();
  const world = await startWorld({
    env: { SMTP_URL: smtp.url, SMTP_TIMEOUT_SECONDS: String(timeoutSeconds) },
  });
  onTestFinished(() => smtp.stop().then(world.close));
  const owner = await world.newOwner({ plan: 'personal' });
  const people = [];
  for (let count = 0; count < 21; count++) people.push(await owner.addPerson('Reader'));
  const [bad, ...good] = people.map(({ email }) => email);
  smtp.answers.set(bad, answer);
  await owner.activatePackage({ recipientIds: people.map(({ id }) => id) });
  const tries = () => world.mailbox.attempts.filter(({ to }) => to === bad);
  const delivery = async () =>
    (await owner.vault.deliveries.list({ recipientId: people[0].id })).deliveries[0];
  return { smtp, world, owner, bad, good, tries, delivery };
}

test('an address that hangs keeps no other waiting', async () => {
  const { smtp, good, tries } = await sendToGoodAndBad('hang');
  await until('the others’ mail', () =>
    good.every((address) => smtp.received.some(({ to }) => to === address)),
  );
  expect(tries()).toEqual([]);
});

test('a code is mailed while every connection for links hangs', async () => {
  const site = await newInstallation({ SMTP_TIMEOUT_SECONDS: '600' });
  onTestFinished(site.close);
  await site.serve();
  for (let owners = 0; owners < 4; owners++) {
    const owner = await site.newOwner();
    const people = [];
    for (let count = 0; count < 4; count++) people.push(await owner.addPerson('Reader'));
    for (const { email } of people) site.smtp.answers.set(email, 'hang');
    await owner.activatePackage({ recipientIds: people.map(({ id }) => id) });
  }
  await until(
    '16 hanging links',
    () => site.smtp.tries.filter((to) => site.smtp.answers.has(to)).length === 16,
  );

  const newcomer = await site.newOwner();
  expect(site.smtp.received.at(-1).to).toBe(newcomer.email);
});

test.each([
  [451, 'address_deferred', DAY, 5],
  [550, 'address_refused', DAY, 4],
  ['hang', 'mail_server_down', HOUR, 5],
])(
  'an answer of %s is retried 3 times in an hour, then the owner is told',
  async (answer, failReason, wait, triesByThen) => {
    const { smtp, world, owner, tries, delivery } = await sendToGoodAndBad(
      answer,
      answer === 'hang' ? 10 : 600,
    );
    const toldBefore = (await world.mailTo(owner.email)).length;
    expect(await delivery()).toMatchObject({ status: 'pending' });
    await world.advanceBy(HOUR);
    expect(tries().map(({ at }) => (at - new Date(START)) / MINUTE)).toEqual([0, 5, 20, 55]);
    expect(await delivery()).toMatchObject({ status: 'failed', failReason });
    await world.advanceBy(wait);
    expect(tries()).toHaveLength(triesByThen);
    expect((await smtp.mailTo(owner.email)).slice(toldBefore)).toHaveLength(1);
  },
);

test('a mail server that is down fails the health check, and its mail goes once it is back', async () => {
  const { smtp, world, bad, delivery } = await sendToGoodAndBad(451);
  const health = async () => (await fetch(`${world.url}/health`)).status;
  await world.settle();
  await smtp.stop();
  await world.advanceBy(2 * HOUR);
  expect(await delivery()).toMatchObject({ status: 'failed', failReason: 'mail_server_down' });
  expect(await health()).toBe(503);

  smtp.answers.clear();
  await smtp.start();
  await world.advanceBy(HOUR);
  expect(await smtp.linksTo(bad)).toHaveLength(1);
  expect(await health()).toBe(200);
});
