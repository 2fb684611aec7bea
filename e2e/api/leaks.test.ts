import { visitDelivery } from '@sealpost/client/recipient';
import { keyFromText, parseFragment } from '@sealpost/sealing';
import { randomBytes } from 'node:crypto';
import { expect, test } from '../support/api-test';
import { databaseDump, storedBlobs } from '../support/stored';

/** Base64 spells the same bytes three ways, by where they fall in the text around them. */
function spellings(secret) {
  const bytes = Buffer.from(secret);
  const base64 = [0, 1, 2].flatMap((skip) => {
    const whole = bytes.subarray(skip, bytes.length - ((bytes.length - skip) % 3));
    return [whole.toString('base64'), whole.toString('base64url')];
  });
  return [bytes, ...[bytes.toString('hex'), ...base64].map((text) => Buffer.from(text))];
}

const holds = (places, secret) =>
  places.some((place) => spellings(secret).some((form) => place.includes(form)));

test('the search finds a text in raw, hex and base64 form, wherever it starts', () => {
  for (const before of ['', 'x', 'xy']) {
    for (const encoding of ['utf8', 'hex', 'base64', 'base64url']) {
      const place = Buffer.from(Buffer.from(`${before}a needle to find, and more`).toString(encoding));
      expect(holds([place], 'a needle to find')).toBe(true);
    }
  }
});

test('after a whole delivery, no secret is in the database, the blobs or the logs', async ({
  world,
  owner,
}) => {
  const typed = {
    title: 'The lighthouse letter',
    content: 'The key to the boathouse is under the third slate.',
    fileName: 'lighthouse-at-dawn.jpg',
    packageName: 'For your eighteenth birthday',
    note: 'Read the letter before the photo.',
    greeting: 'Happy birthday, little wren',
    recipientName: 'Wilhelmina Oyelaran',
  };
  const photo = randomBytes(300_000);
  const person = await owner.addPerson(typed.recipientName, { email: 'mina@example.com' });
  const items = [
    await owner.addMessage(typed.title, typed.content),
    await owner.addFile(typed.fileName, photo),
  ];
  await owner.activatePackage({
    name: typed.packageName,
    note: typed.note,
    greeting: typed.greeting,
    itemIds: items.map(({ id }) => id),
    recipientIds: [person.id],
  });

  const link = await world.linkTo(person.email);
  const [path, fragment] = link.split('#');
  await fetch(`${path}%23${fragment}`);
  const delivery = await visitDelivery(link);
  const pass = await delivery.enterCode(await world.codeAfter(person.email, () => delivery.requestCode()));
  const opened = await delivery.open(pass);
  expect(await opened.items[0].text()).toBe(typed.content);
  expect(photo.equals(await opened.items[1].bytes())).toBe(true);
  await world.settle();

  const dump = Object.values(await databaseDump(world));
  const places = [
    ...[...dump, world.logs.join('\n')].map((text) => Buffer.from(text)),
    ...(await storedBlobs(world)),
  ];
  const secrets = {
    ...typed,
    photo: photo.subarray(1000, 1048),
    passphrase: owner.passphrase,
    password: owner.password,
    recoveryWords: owner.recoveryWords.slice(0, 4).join(' '),
    masterKey: keyFromText(owner.vault.deviceKey()),
    linkSecret: parseFragment(fragment),
    fragment,
    linkToken: path.split('/').at(-1),
    sessionToken: owner.token,
    pass,
  };

  expect(world.logs.length).toBeGreaterThan(10);
  expect(holds(places, person.email)).toBe(true);
  expect(Object.keys(secrets).filter((name) => holds(places, secrets[name]))).toEqual([]);
});
