import { allOf, anyOf, ageCondition, deathCondition, manualCondition } from '@sealpost/conditions';
import { isRefusal, refusalSchema, routes } from '@sealpost/contract';
import { SealingError } from '@sealpost/sealing';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { packageRecipients } from '@sealpost/server/features/packages/tables';
import { visitDelivery } from '@sealpost/client/recipient';
import fc from 'fast-check';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from '../support/api-test';
import { sampleRequests, sendRaw } from '../support/sample-requests';
import { every, on, sentToAna } from '../support/sending';
import { storedBlobs } from '../support/stored';
import { DAY } from '../support/world';

const awkward = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    'a\0b',
    '\ud800',
    '..',
    '%',
    "' or 1=1 --",
    '__proto__',
    'A'.repeat(9000),
    [],
    {},
    true,
  ),
  fc.constantFrom(
    -1,
    0,
    1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    '0000-00-00',
    '9999-12-31',
    '2027-02-29',
    '24:00',
    'Mars/Olympus',
  ),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const isBranch = (value) => typeof value === 'object' && value !== null && !(value instanceof Uint8Array);
const pathsIn = (value) =>
  isBranch(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];
const replaced = (value, [key, ...rest], by) =>
  key === undefined
    ? by
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, by),
      });

/** Copies of a well-formed value, each with one part replaced, so that most get past the first check. */
const mutationsOf = (value, count, seed) =>
  fc
    .sample(fc.tuple(fc.constantFrom(...pathsIn(value)), awkward), { seed, numRuns: count })
    .map(([path, by]) => replaced(value, path, by));

function expectCleanAnswer(name, request, { status, text }) {
  if (status < 400) return;
  const sent = `${name} ${JSON.stringify(request).slice(0, 600)}`;
  expect(status, sent).toBeLessThan(500);
  // Node itself turns away a URL of over 16 kB.
  if (status !== 431) expect(refusalSchema.safeParse(JSON.parse(text)).success, sent).toBe(true);
}

/** A URL holds only well-formed text. */
const forUrl = (values) =>
  isBranch(values)
    ? Object.fromEntries(
        Object.entries(values).map(([key, value]) => [
          key,
          (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed(),
        ]),
      )
    : undefined;

async function passFor(world, owner, { path }, { params }) {
  const [ask, enter] = path.startsWith('/r/')
    ? [routes.requestLinkCode, routes.enterLinkCode]
    : [routes.requestVerifierCode, routes.enterVerifierCode];
  const code = await world.codeAfter(owner.vault.contents.people[0].email, () =>
    sendRaw(world.url, ask, { params }),
  );
  return JSON.parse((await sendRaw(world.url, enter, { params, body: { code } })).text).pass;
}

test('generated malformed requests get a clean answer from every route', async ({ world }) => {
  let sent = 0;
  for (const [seed, [name, route]] of Object.entries(routes).entries()) {
    const owner = await world.newOwner();
    const sample = JSON.parse(JSON.stringify((await sampleRequests(world, owner))[name]));
    const token = route.access === 'pass' ? await passFor(world, owner, route, sample) : owner.token;
    if (route.body === 'bytes') sample.body = randomBytes(16);
    for (const request of mutationsOf(
      { query: { extra: '' }, ...(route.method !== 'GET' && { body: undefined }), ...sample },
      150,
      seed,
    )) {
      const raw = { body: request.body, params: forUrl(request.params), query: forUrl(request.query) };
      expectCleanAnswer(name, raw, await sendRaw(world.url, route, raw, token));
      sent++;
    }
  }
  // Whatever was accepted must not trip the work that follows from it.
  await world.advanceBy(400 * DAY);
  console.log(`${sent} malformed requests to ${Object.keys(routes).length} routes`);
});

test('a mutated tree is refused, or else is scheduled without a fault', async ({ world }) => {
  const owner = await world.newOwner();
  const { id } = await owner.addPerson('Ana', { isVerifier: true, birthDate: '2012-02-29' });
  const holding = { recipientIds: [id], itemIds: [(await owner.addMessage()).id] };
  const tree = anyOf(
    allOf(on('2027-06-01'), manualCondition()),
    ageCondition({ recipientId: id, years: 16, timeZone: 'Europe/Rome' }),
    deathCondition({ verifierIds: [id], quorum: 1, waitingDays: 14 }),
    every('yearly', '2027-03-31', { endDate: '2030-01-01' }),
  );
  const { sealing } = (await sampleRequests(world, await world.newOwner())).activatePackage.body;
  const draft = await owner.addPackage({ ...holding, conditionTree: tree });
  sealing.items[0].itemId = holding.itemIds[0];
  Object.assign(sealing.recipients[0], { recipientId: id, address: owner.vault.contents.people[0].email });
  const active = await owner.vault.packages.activate(
    await owner.addPackage({ ...holding, conditionTree: tree }),
  );
  [{ envelope: sealing.recipients[0].envelope }] = (
    await world.context.db.select().from(packageRecipients)
  ).filter(({ packageId }) => packageId === active.id);

  let activated = 0;
  for (const conditionTree of mutationsOf(tree, 1000, 1)) {
    const params = { id: randomUUID() };
    const send = async (name, body) => {
      const answer = await sendRaw(world.url, routes[name], { params, body }, owner.token);
      expectCleanAnswer(name, conditionTree, answer);
      return answer.status === 200 && JSON.parse(answer.text);
    };
    const saved = await send('savePackage', { revision: 0, fields: { ...draft, conditionTree } });
    if (saved && (await send('activatePackage', { revision: saved.revision, sealing, sendAtOnce: true })))
      activated++;
  }
  expect(activated).toBeGreaterThan(0);
  await world.advanceBy(800 * DAY);
  expect(world.logs.filter((line) => line.includes('"level":"error"'))).toEqual([]);
  console.log(`1000 mutated trees, of which ${activated} were still valid`);
});

const flipped = (bytes, bit) =>
  bytes.map((byte, index) => (index === (bit >> 3) % bytes.length ? byte ^ (1 << (bit % 8)) : byte));

test('a stored file with any bit flipped fails visibly for its recipient', async ({ world, owner }) => {
  const ana = await owner.addPerson('Ana');
  const file = await owner.addFile('scan.pdf', randomBytes(600_000));
  await owner.activatePackage({ recipientIds: [ana.id], itemIds: [file.id] });
  const visit = await visitDelivery(await world.linkTo(ana.email));
  const { items } = await visit.open(
    await visit.enterCode(await world.codeAfter(ana.email, visit.requestCode)),
  );
  const [{ blobKey }] = await world.context.db.select().from(itemVersions);
  const [stored] = await storedBlobs(world);

  for (const bit of fc.sample(fc.oneof(fc.nat(400), fc.nat(stored.length * 8)), { seed: 2, numRuns: 200 })) {
    await world.context.blobs.append(blobKey, 0, flipped(stored, bit));
    await expect(items[0].bytes()).rejects.toSatisfy(
      (error) => error instanceof SealingError || isRefusal(error),
    );
  }
  await world.context.blobs.append(blobKey, 0, stored);
  expect(await items[0].bytes()).toHaveLength(600_000);
});

test('the courier mails nothing for an envelope that was altered or cut', async ({ world, owner }) => {
  const { courier } = world.context;
  const post = courier.post;
  let order;
  courier.post = (given) => post((order = given));
  await sentToAna(world, owner);
  const envelope = Buffer.from(order.envelope, 'base64url');
  const mailed = world.mailbox.mails.length;

  for (const at of fc.sample(fc.nat(envelope.length * 8 - 1), { seed: 3, numRuns: 250 })) {
    for (const damaged of [flipped(envelope, at), envelope.subarray(0, at >> 3)]) {
      expect((await post({ ...order, envelope: damaged.toString('base64url') })).outcome).toMatch(
        /^(unusable|held)$/,
      );
    }
  }
  expect(world.mailbox.mails).toHaveLength(mailed);
  expect(await post(order)).toEqual({ outcome: 'accepted' });
});
