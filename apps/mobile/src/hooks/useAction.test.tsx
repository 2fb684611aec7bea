import { Refusal } from '@sealpost/contract';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PlansSlot, Prompts } from '@/components/kit/Prompts';
import { useSession } from '@/store/session';
import { press } from '../../testing/app';
import { reportFailure } from './useAction';

function report(failure: Error) {
  render(
    <PlansSlot value={<Text>The plans</Text>}>
      <Prompts />
    </PlansSlot>,
  );
  act(() => reportFailure(failure, () => {}));
}

test('a plan limit names itself and leads to the plans', async () => {
  report(new Refusal('item_limit'));
  expect(screen.getByText('Your plan has no room for more items.')).toBeOnTheScreen();
  await press('See plans');
  expect(await screen.findByText('The plans')).toBeOnTheScreen();
});

test.each([
  ['server_error', 1],
  ['in_use', 0],
])('%s offers Retry %i times', (code, count) => {
  report(new Refusal(code));
  expect(screen.getByText(new Refusal(code).message)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Retry' })).toHaveLength(count);
});

test.each([
  ['Cancel', 0],
  ['Trust the new key', 1],
])('answering %j about a changed courier key trusts it %i times', async (answer, count) => {
  const trustCourier = jest.fn(async () => {});
  useSession.setState({ vault: { packages: { trustCourier } } });
  report(new Refusal('courier_changed'));
  await press(answer);
  await waitFor(() => expect(screen.queryByText('This server has a new courier key')).toBeNull());
  await waitFor(() => expect(trustCourier).toHaveBeenCalledTimes(count));
});
