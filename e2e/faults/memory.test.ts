import { createApi } from '@sealpost/client';
import {
  DEFAULT_BODY_BYTES,
  LARGE_BODIES_PER_ACCOUNT,
  LARGE_BODIES_PER_SERVER,
  MAX_JSON_VALUES,
  PACKAGE_BODY_BYTES,
  routes,
  SMALL_BODIES_PER_CALLER,
} from '@sealpost/contract';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from '../support/api-test';
import { freePort } from '../support/free-port';
import { until } from '../support/programs';
import { stall } from '../support/stalled';

const MB = 2 ** 20;
/** Linux refuses the process any memory past 1 GB, whether or not it has touched it yet. */
const CAPPED = ['sh', '-c', 'ulimit -d 1048576 && exec "$@"', 'sh'];
const onLinux = test.runIf(process.platform === 'linux');

const megabytes = ({ pid }, figure: 'VmRSS' | 'VmHWM') =>
  parseInt(readFileSync(`/proc/${pid}/status`, 'utf8').split(`${figure}:`)[1]) / 1024;

const emptyObjects = (bytes: number) => Buffer.from(`{"reseals":[${'{},'.repeat(bytes / 3 - 10)}{}]}`);
const times = (count: number, make) => Array.from({ length: count }, make);
const bearing = (token: string, type = 'application/json') => ({
  authorization: `Bearer ${token}`,
  'content-type': type,
});

/** Making the database takes 900 MB for a moment, which would hide what the requests take. */
async function serveCapped(site) {
  await (await site.serve()).stop();
  return site.serve({}, CAPPED);
}

async function statusOf(url: string, init: RequestInit) {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

/** Reserves a file, and gives the address of its first chunk. */
async function uploadUrl(site, owner) {
  const api = createApi({ baseUrl: site.url, token: owner.token });
  const file = { type: 'file', title: 'A file', fileName: 'a', mimeType: '', plainBytes: 100 * MB };
  const { item } = owner.vault.items.prepare(file);
  await api.call(routes.createItem, { body: item });
  return api.urlOf(routes.uploadChunk, { params: item, query: { versionId: item.versionId, offset: 0 } });
}

async function stallAll(count: number, ...request: Parameters<typeof stall>) {
  const stalled = times(count, () => stall(...request));
  await Promise.all(stalled.map(({ sent }) => sent));
  return stalled;
}
const waiting = (stalled) => stalled.filter(({ outcome }) => outcome === undefined).length;

onLinux('huge and dense bodies are refused under a 1 GB cap, however many come at once', async ({ site }) => {
  const server = await serveCapped(site);
  const owner = await site.newOwner();
  const person = `${site.url}/people/${randomUUID()}`;
  const put = (body, more?) =>
    statusOf(person, { method: 'PUT', headers: bearing(owner.token), body, ...more });
  const huge = emptyObjects(63 * MB);

  expect(await put(huge)).toBe(413);
  const asJson = { method: 'POST', headers: bearing(owner.token), body: huge };
  expect(await statusOf(await uploadUrl(site, owner), asJson)).toBe(400);
  const dense = emptyObjects(PACKAGE_BODY_BYTES);
  expect(await put(dense)).toBe(413);
  expect(await Promise.all(times(50, () => put(dense)))).toSatisfy((all) =>
    all.every((status) => status === 413 || status === 429),
  );

  // As many bad entries as the limits let through to the schema.
  const sealing = { recipients: times(1000, () => ({})) };
  const reseals = times(Math.floor(MAX_JSON_VALUES / 2010), () => ({ sealing }));
  expect(await put(JSON.stringify({ reseals }))).toBe(400);

  const padded = (bytes: number) => Buffer.alloc(bytes, ' ');
  const large = await stallAll(200, 'PUT', person, bearing(owner.token), padded(PACKAGE_BODY_BYTES));
  await expect.poll(() => waiting(large)).toBe(LARGE_BODIES_PER_ACCOUNT);
  const nowhere = `${site.url}/no-such-route`;
  const small = await stallAll(500, 'POST', nowhere, bearing(''), padded(DEFAULT_BODY_BYTES));
  await expect.poll(() => waiting(small)).toBe(SMALL_BODIES_PER_CALLER);
  await owner.addPerson('Ana');
  console.log(`Huge bodies: at most ${megabytes(server, 'VmHWM').toFixed(0)} MB resident.`);
});

onLinux('a separate courier refuses them too', async ({ site }) => {
  const token = randomUUID();
  const port = await freePort();
  await site.start(['courier', '--new-key'], { PORT: String(port), COURIER_TOKEN: token }, CAPPED);
  const post = (body) =>
    statusOf(`http://127.0.0.1:${port}/orders`, { method: 'POST', headers: bearing(token), body });
  expect(await post(emptyObjects(63 * MB))).toBe(413);
  expect(await post(emptyObjects(DEFAULT_BODY_BYTES))).toBe(413);
  expect(await post(emptyObjects(999))).toBe(400);
});

onLinux('200 stalled uploads take a few places, and give them up to their owner', async ({ site }) => {
  const server = await serveCapped(site);
  const owner = await site.newOwner();
  const part = Buffer.alloc(8 * MB, 1);
  const headersOf = ({ token }) => bearing(token, 'application/octet-stream');
  const url = await uploadUrl(site, owner);
  const before = megabytes(server, 'VmRSS');

  const stalled = await stallAll(200, 'POST', url, headersOf(owner), part);
  await expect.poll(() => waiting(stalled)).toBe(LARGE_BODIES_PER_ACCOUNT);
  expect(stalled.map(({ outcome }) => outcome)).toContain(429);
  const growth = megabytes(server, 'VmRSS') - before;
  console.log(`Stalled uploads: ${growth.toFixed(0)} MB more resident.`);
  expect(growth).toBeLessThan(200);

  await owner.addMessage();
  const retry = () => statusOf(url, { method: 'POST', headers: headersOf(owner), body: part });
  await until('a place', async () => (await retry()) === 200, 45_000);
  expect(stalled.map(({ outcome }) => outcome)).toContain('cut off');
  for (const { abandon } of stalled) abandon();

  const crowd = [];
  for (let count = 0; count <= LARGE_BODIES_PER_SERVER; count += LARGE_BODIES_PER_ACCOUNT) {
    const other = await site.newOwner();
    const request = ['POST', await uploadUrl(site, other), headersOf(other), part] as const;
    crowd.push(...(await stallAll(LARGE_BODIES_PER_ACCOUNT, ...request)));
  }
  await expect.poll(() => waiting(crowd)).toBe(LARGE_BODIES_PER_SERVER);
  await owner.addPerson('Ana');
  console.log(`Every place taken: at most ${megabytes(server, 'VmHWM').toFixed(0)} MB resident.`);
});
