import { savePerson } from '@sealpost/client';
import { PLAN_LIMITS } from '@sealpost/contract';
import { expect, test } from '../support/api-test';

test('a second person with the same name and address is asked about', async ({ owner }) => {
  const { vault } = owner;
  const ana = await owner.addPerson('Ana');
  const maya = await owner.addPerson('Maya', { careOfId: ana.id });
  const asked: string[] = [];
  const answering = (answer: boolean) => ({
    vault,
    confirm: async ({ title }: { title: string }) => (asked.push(title), answer),
  });

  expect(await savePerson(answering(false), undefined, { ...ana, name: 'ana' }, undefined)).toBeUndefined();
  const leo = await savePerson(answering(false), undefined, { ...maya, name: 'Leo' }, undefined);
  expect(await savePerson(answering(false), leo, maya, undefined)).toBeUndefined();
  const twin = await savePerson(answering(true), undefined, maya, undefined);
  await savePerson(answering(false), twin, { ...maya, birthDate: '2020-01-01' }, undefined);

  expect(asked).toEqual(['You already have Ana', 'You already have Maya', 'You already have Maya']);
  expect(vault.contents.people.map(({ name }) => name).sort()).toEqual(['Ana', 'Leo', 'Maya', 'Maya']);
});

test('with one place left, a new child’s new adult is refused before they take it', async ({ owner }) => {
  const { people } = owner.vault;
  for (let count = 0; count < PLAN_LIMITS.free.people - 1; count++) {
    people.checkRoomForTwo();
    await owner.addPerson(`Person ${count}`);
  }
  people.checkRoom();
  expect(people.checkRoomForTwo).toThrow('room for one more person');
});
