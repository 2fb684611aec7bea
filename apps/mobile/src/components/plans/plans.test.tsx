import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { PlansSlot, Prompts } from '@/components/kit/Prompts';
import { ToastSlot } from '@/components/kit/ToastSlot';
import { Billing } from '@/contexts/billing';
import { localBilling } from '@/services/billing';
import { showPlans } from '@/store/prompts';
import { useSession } from '@/store/session';
import { press } from '../../../testing/app';
import { network } from '../../../testing/device/network';
import { startWorld } from '../../../testing/world';
import { PlansSheet } from './PlansSheet';

let world, owner;

beforeAll(async () => {
  world = await startWorld();
});

async function openPlans(trouble?) {
  owner = await world.newOwner();
  useSession.setState({ vault: owner.vault });
  const billing = localBilling(owner.vault.contents.account.id, trouble);
  const purchase = jest.spyOn(billing, 'purchase');
  showPlans();
  render(
    <Billing value={() => billing}>
      <PlansSlot value={<PlansSheet />}>
        <View>
          <ToastSlot />
          <Prompts />
        </View>
      </PlansSlot>
    </Billing>,
  );
  return { billing, purchase };
}

async function planOnServer() {
  await owner.vault.refresh();
  return owner.vault.contents.account.plan;
}

test('a slow purchase shows progress, and a second tap buys nothing more', async () => {
  const { purchase } = await openPlans({ delayMs: 300 });
  const choose = await screen.findByRole('button', { name: 'Choose Personal' });
  fireEvent.press(choose);
  fireEvent.press(choose);
  expect(screen.getByRole('button', { name: 'Choose Personal' })).toBeBusy();
  await screen.findByText('You’re on the Personal plan.');
  expect(purchase).toHaveBeenCalledTimes(1);
  expect(await planOnServer()).toBe('personal');
});

test('a failed purchase says so and grants nothing', async () => {
  const { billing } = await openPlans({ failure: 'The store is closed.' });
  await press('Choose Professional');
  await screen.findByText('The store is closed.');
  expect(await billing.currentEntitlement()).toBeNull();
  expect(await planOnServer()).toBe('free');
});

test('a purchase that could not be reported is not made again on Retry', async () => {
  const { purchase } = await openPlans();
  network.setAirplaneMode(true);
  await press('Choose Personal');
  await screen.findByText(/Can’t reach the server/);
  network.setAirplaneMode(false);
  await press('Retry');
  await screen.findByText('You’re on the Personal plan.');
  expect(purchase).toHaveBeenCalledTimes(1);
  expect(await planOnServer()).toBe('personal');
});
