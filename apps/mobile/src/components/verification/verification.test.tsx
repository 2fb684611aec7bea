import { allOf, deathCondition } from '@sealpost/conditions';
import { screen, waitFor } from '@testing-library/react-native';
import { localPush } from '@/services/push';
import { confirmAs, reportOn } from '../../../../../e2e/support/verifiers';
import { openVault, press } from '../../../testing/app';
import { startWorld } from '../../../testing/world';

let world;
let owner;
let will;
beforeAll(async () => {
  world = await startWorld();
  owner = await world.newOwner();
  const raj = await owner.addPerson('Raj', { isVerifier: true });
  const death = deathCondition({ verifierIds: [raj.id], quorum: 1, waitingDays: 14 });
  will = await owner.activatePackage({ conditionTree: allOf(death) });
  await confirmAs(world, raj);
});

test('the local push service hands on each of the server’s notices once, and emits test ones', async () => {
  const kinds = [];
  const asked = jest.fn(owner.vault.account.notices);
  const push = localPush('an-account', asked);
  push.onMessage(({ kind }) => kinds.push(kind));
  const unregister = push.register();
  await waitFor(() => expect(kinds).toEqual(['death_reported', 'death_wait_began']));
  unregister();

  const unregisterAgain = push.register();
  await waitFor(() => expect(asked).toHaveBeenCalledTimes(2));
  expect(await asked.mock.results[1].value).toEqual([]);
  unregisterAgain();
  push.emitTestNotification({ kind: 'death_reminder', packageId: null });
  expect(kinds.slice(2)).toEqual(['death_reminder']);
});

test('the notice follows unlock, cancels the report, and offers to replace a lone verifier', async () => {
  await openVault(world, owner, 'Your death has been reported');
  await press('I’m alive: cancel this');
  await screen.findByText('Replace Raj as a verifier?');
  await press('Keep');
  await screen.findByText('Your items');
  expect((await reportOn(owner, will)).state).toBe('cancelled');
});
