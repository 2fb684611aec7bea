import { createApi } from '@sealpost/client';
import { visitDelivery } from '@sealpost/client/recipient';
import { routes } from '@sealpost/contract';
import { expect, test } from '../support/api-test';
import { addFamily } from '../support/verifiers';

const STORED = 'oma@xn--mller-kva.example';
const inScript = (zero: string, code: string) =>
  code.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));

test('an address with an international domain is mailed, and its code can be typed in Persian', async ({
  world,
  owner,
}) => {
  const oma = await owner.addPerson('Oma', { email: 'Oma@Müller.example' });
  await owner.activatePackage({ recipientIds: [oma.id] });
  const visit = await visitDelivery(await world.linkTo(STORED));
  expect(visit.maskedAddress).toBe('o•••@müller.example');
  const pass = await visit.enterCode(inScript('۰', await world.codeAfter(STORED, visit.requestCode)));
  expect((await visit.open(pass)).items).toHaveLength(1);
});

test('however its domain is spelt, an address is one account and one vote', async ({ world }) => {
  const owner = await world.newOwner({ email: STORED });
  const { call } = createApi({ baseUrl: world.url });
  const code = await world.codeAfter(STORED, () =>
    call(routes.requestSignInCode, { body: { email: 'oma@MÜLLER.example' } }),
  );
  const body = { email: 'oma@mu\u0308ller.example', code: inScript('٠', code) };
  expect((await call(routes.verifySignInCode, { body })).user.id).toBe(owner.vault.contents.account.id);

  const { ana, raj, leave } = await addFamily(owner);
  await owner.vault.people.update(ana, { email: 'opa@xn--mller-kva.example' });
  await leave();
  await expect(owner.vault.people.update(raj, { email: 'opa@müller.example' })).rejects.toMatchObject({
    code: 'not_ready',
  });
});
