import { Refusal } from '@sealpost/contract';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PlansSlot, Prompts } from '@/components/kit/Prompts';
import { ToastSlot } from '@/components/kit/ToastSlot';
import { usePrompts } from '@/store/prompts';
import { useSession } from '@/store/session';
import { press } from '../../testing/app';
import { reportFailure, useAction } from './useAction';
import { useObjection } from './useObjection';

function report(failure: Error) {
  render(
    <PlansSlot value={<Text>The plans</Text>}>
      <ToastSlot />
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

const shownToast = () => usePrompts.getState().toast?.text;

test('Retry goes with the form that it would save', async () => {
  const form = renderHook(() => useAction(() => Promise.reject(new Error('No answer.'))));
  await form.result.current.run();
  expect(shownToast()).toBe('No answer.');
  form.unmount();
  expect(shownToast()).toBeUndefined();
});

test('an objection goes once its reason is mended', () => {
  const form = renderHook(useObjection, { initialProps: 'Give it a name.' });
  expect(form.result.current()).toBe(true);
  expect(shownToast()).toBe('Give it a name.');
  form.rerender(undefined);
  expect(shownToast()).toBeUndefined();
  expect(form.result.current()).toBe(false);
});
