import { ageCondition, allOf } from '@sealpost/conditions';
import { expect, test } from '../support/api-test';
import { refusal } from '../support/sending';
import { addFamily } from '../support/verifiers';

test('a birth date in the future is refused, saying why, and today’s anywhere on Earth is not', async ({
  owner,
}) => {
  await expect(owner.addPerson('Leo', { birthDate: '2027-01-12' })).rejects.toThrow(
    'That birth date is in the future.',
  );
  const newborn = await owner.addPerson('Leo', { birthDate: '2027-01-11', timeZone: 'Pacific/Auckland' });
  expect(newborn.birthDate).toBe('2027-01-11');
});

test('a birth date entered in Winnipeg is the same day in Auckland', async ({ owner }) => {
  const raj = await owner.addPerson('Raj', { birthDate: '1980-07-22', timeZone: 'America/Winnipeg' });
  await owner.vault.people.update(raj, { timeZone: 'Pacific/Auckland' });
  expect((await owner.openOnAnotherDevice()).contents.people).toMatchObject([{ birthDate: '1980-07-22' }]);
});

test('mail goes care of one of the owner’s own people who has an address, and of nobody else', async ({
  world,
  owner,
}) => {
  const [ana, raj] = [await owner.addPerson('Ana'), await owner.addPerson('Raj')];
  const leo = await owner.addPerson('Leo', { careOfId: ana.id });
  const stranger = await (await world.newOwner()).addPerson('Stranger');
  const invalid = refusal('invalid_request');
  for (const { id } of [leo, stranger])
    await expect(owner.addPerson('Mia', { careOfId: id })).rejects.toMatchObject(invalid);
  await expect(owner.vault.people.update(raj, { email: null, careOfId: raj.id })).rejects.toMatchObject(
    invalid,
  );
  await expect(owner.vault.people.update(leo, { isVerifier: true })).rejects.toThrow(
    'A verifier needs an email address',
  );

  const needed = refusal('in_use', { personIds: [leo.id] });
  await expect(owner.vault.people.update(ana, { email: null, careOfId: raj.id })).rejects.toMatchObject(
    needed,
  );
  await expect(owner.vault.people.remove(ana)).rejects.toMatchObject(needed);
});

test('a recipient, verifier or age subject cannot be deleted until their package is', async ({ owner }) => {
  const { ana, maya, leave } = await addFamily(owner);
  const leo = await owner.addPerson('Leo', { birthDate: '2020-02-29' });
  const eighteen = ageCondition({ recipientId: leo.id, years: 18, timeZone: 'UTC' });
  const will = await owner.vault.packages.pause(await leave({ tree: (death) => allOf(death, eighteen) }));
  for (const person of [ana, maya, leo]) {
    await expect(owner.vault.people.remove(person)).rejects.toMatchObject(
      refusal('in_use', { packageIds: [will.id] }),
    );
  }
  await owner.vault.packages.remove(will);
  for (const person of [ana, maya, leo]) await owner.vault.people.remove(person);
  expect(owner.vault.contents.people.map(({ name }) => name)).toEqual(['Raj', 'Sam']);
});

test('an edit from an older copy is refused, and does not bring a deleted person back', async ({ owner }) => {
  const ana = await owner.addPerson('Ana');
  const renamed = await owner.vault.people.update(ana, { name: 'Anna' });
  await expect(owner.vault.people.update(ana, { name: 'Annie' })).rejects.toMatchObject(refusal('stale'));
  await owner.vault.people.remove(renamed);
  await expect(owner.vault.people.update(renamed, { name: 'Annie' })).rejects.toMatchObject(
    refusal('not_found'),
  );
});
