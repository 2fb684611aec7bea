import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startPostgres } from '../services/postgres';
import { clockShift } from '../support/clock-shift';
import { freePort } from '../support/free-port';
import { minuteAfter, newInstallation, treeDueAt } from '../support/installation';
import { linkIn } from '../support/mail';
import { until } from '../support/programs';
import { openAs } from '../support/recipient';

const PACKAGES = Number(process.env.FAULT_PACKAGES ?? 2000);
const KILLS = Number(process.env.FAULT_KILLS ?? 50);
const OWNERS = 4;
/** Packages fall due on this many successive minutes, so that kills also land at the moment of release. */
const WAVES = 3;
const NOT_YET_DUE = 5;
const MINUTE = 60_000;
const START_MS = 20_000;

async function addDuePackage({ owner, item }, dueAt) {
  const person = await owner.addPerson('Reader');
  const { id } = await owner.activatePackage({
    conditionTree: treeDueAt(dueAt),
    itemIds: [item.id],
    recipientIds: [person.id],
  });
  return { id, address: person.email, dueAt };
}

/** One recipient a package. A few are due next year, and must stay unsent. */
async function seed(site) {
  const vaults = [];
  for (let count = 0; count < OWNERS; count++) {
    const owner = await site.newOwner({ plan: 'personal' });
    vaults.push({ owner, item: await owner.addMessage() });
  }
  async function addToEach(count, dueAtOf) {
    const added = [];
    const fill = async (vault) => {
      for (let index = 0; index < count; index++) added.push(await addDuePackage(vault, dueAtOf(index)));
    };
    await Promise.all(vaults.map(fill));
    return added;
  }
  const later = await addToEach(NOT_YET_DUE, () => minuteAfter(400 * 1440 * MINUTE));
  const each = PACKAGES / OWNERS;
  const firstWave = minuteAfter(120 * MINUTE);
  const due = await addToEach(each, (index) => firstWave + Math.floor((index * WAVES) / each) * MINUTE);
  return { owners: vaults.map(({ owner }) => owner), later, due, firstWave };
}

async function deliveriesOf(owners) {
  const all = [];
  for (const { vault } of owners) {
    for (let cursor; cursor !== null;) {
      const page = await vault.deliveries.list({ cursor });
      all.push(...page.deliveries);
      cursor = page.nextCursor;
    }
  }
  return all;
}

/** `processes` holds each one's settings. Gives the figures, having checked what must hold. */
async function deliverThroughCrashes(site, processes, restartDatabase) {
  const seeding = await site.serve();
  const { owners, later, due, firstWave } = await seed(site);
  await seeding.stop();
  // However long the seeding took, the servers come back just before the first wave.
  const clock = clockShift(site.folder);
  const shift = firstWave - START_MS - Date.now();
  clock.set(shift);
  const now = () => Date.now() + shift;
  const serve = (index) => site.serve({ ...processes[index], ...clock.env });
  const servers = await Promise.all(processes.map((_, index) => serve(index)));
  const { smtp } = site;
  const addresses = new Set(due.map(({ address }) => address));
  const reached = () => new Set(smtp.received.map(({ to }) => to).filter((to) => addresses.has(to)));
  const waiting = () => due.filter(({ dueAt }) => dueAt <= now()).length - reached().size;
  const revive = (index) => until('a server to start', async () => (servers[index] = await serve(index)));

  let killsWithMailWaiting = 0;
  for (let kill = 0; kill < KILLS; kill++) {
    const wave = Math.floor((kill * WAVES) / KILLS);
    const wait = firstWave + wave * MINUTE - now();
    if (wait > 0) await sleep(wait + 30 + wave * 120);
    else {
      // As soon as mail is seen to flow, which is when a kill does most harm.
      const before = smtp.received.length;
      await until('mail', () => smtp.received.length > before, 1500).catch(() => undefined);
    }
    if (waiting() > 0) killsWithMailWaiting++;
    const index = kill % servers.length;
    await servers[index].stop('SIGKILL');
    if (kill === 1)
      await smtp
        .stop()
        .then(() => sleep(300))
        .then(smtp.start);
    if (kill === Math.ceil(KILLS / WAVES)) await restartDatabase?.();
    await revive(index);
  }
  await until('every link', () => reached().size === PACKAGES, 25 * MINUTE).catch(() => undefined);
  const isSettled = async () =>
    (await sleep(1000, deliveriesOf(owners))).every(({ status }) => status === 'sent');
  await until('every delivery to be recorded', isSettled, 8 * MINUTE).catch(() => undefined);

  const deliveries = await deliveriesOf(owners);
  const mails = (await smtp.mails()).filter((mail) => linkIn(mail));
  const dueAtOf = new Map([...due, ...later].map(({ address, dueAt }) => [address, dueAt]));
  const repeated = mails.find((mail, index) => mails.findIndex(({ to }) => to === mail.to) < index);

  expect(
    due.filter(({ address }) => !mails.some(({ to }) => to === address)),
    'lost',
  ).toEqual([]);
  expect(
    mails.filter(({ to, receivedAt }) => receivedAt + shift < dueAtOf.get(to)),
    'early',
  ).toEqual([]);
  expect(deliveries.map(({ packageId, status }) => `${packageId} ${status}`).sort()).toEqual(
    due.map(({ id }) => `${id} sent`).sort(),
  );
  expect(new Set(mails.map(({ messageId }) => messageId)).size, 'Message-IDs').toBe(PACKAGES);
  for (const mail of mails.filter(({ to }) => to === (repeated ?? mails[0]).to).slice(0, 2)) {
    expect((await openAs(smtp, mail.to, linkIn(mail))).items[0].text).toBe('With all my love.');
  }
  return `${PACKAGES} packages, ${KILLS} kills (${killsWithMailWaiting} with mail waiting): 0 lost, 0 early, 0 doubled, ${mails.length - PACKAGES} repeated emails`;
}

test.concurrent('two processes on PostgreSQL', async ({ onTestFinished }) => {
  const postgres = await startPostgres();
  const site = await newInstallation({ DATABASE_URL: postgres.url, LOG_LEVEL: 'error' });
  onTestFinished(() => site.close().then(postgres.close));
  const processes = [{}, { PORT: String(await freePort()) }];
  console.log(
    `PostgreSQL: ${await deliverThroughCrashes(site, processes, () => postgres.crash().then(postgres.start))}`,
  );
});

test.concurrent(
  'one process on the embedded database, which refuses a second',
  async ({ onTestFinished }) => {
    const site = await newInstallation({ LOG_LEVEL: 'error' });
    onTestFinished(() => site.close());
    console.log(`Embedded: ${await deliverThroughCrashes(site, [{}])}`);
    expect(await site.run(['serve'], { PORT: '0' })).toMatchObject({
      code: 1,
      output: expect.stringContaining('Another Sealpost process'),
    });
  },
);
