import { NeedsReview } from '@sealpost/client';
import { isRefusal } from '@sealpost/contract';
import { useEffect, useRef, useState } from 'react';
import { confirm, promptUpgrade, toast } from '@/store/prompts';
import { useSession } from '@/store/session';

/** The client's errors carry a sentence written for the owner. */
export const describeFailure = (failure: unknown) =>
  failure instanceof Error && failure.message ? failure.message : 'Something went wrong. Please try again.';

export async function askAboutCourier() {
  const trusted = await confirm({
    title: 'This server has a new courier key',
    message:
      'The courier holds the key to the links in your deliveries, and this is not the key that your vault knows. ' +
      'Whoever holds it could open packages sent by link only. Go on only if the person who runs your server has told you of the change.',
    confirmLabel: 'Trust the new key',
    danger: true,
  });
  if (!trusted) return;
  try {
    await useSession.getState().vault?.packages.trustCourier();
    // Resealing changed every live package, so an action that led here must be repeated on the fresh ones.
    toast.success('Your packages are now sealed to the new key. You can carry on.');
  } catch (failure) {
    reportFailure(failure, askAboutCourier);
  }
}

/** Shows a plan limit as the upgrade prompt, and anything else as a toast, with Retry where that could help. */
export function reportFailure(failure: unknown, retry?: () => void) {
  // Welcome says so itself.
  if (isRefusal(failure, 'signed_out')) return;
  if (isRefusal(failure, 'courier_changed')) return void askAboutCourier();
  if (isRefusal(failure) && failure.status === 402) return void promptUpgrade(failure.message);
  const final = failure instanceof NeedsReview || (isRefusal(failure) && failure.status < 500);
  toast.failure(describeFailure(failure), retry && !final ? { label: 'Retry', onPress: retry } : undefined);
}

interface ActionOptions {
  /** A toast for when the action finishes. */
  success?: string;
  /** Return true if you showed the failure yourself, such as beside a field. */
  onError?: (failure: unknown) => boolean | void;
}

/** Runs one async action at a time. `run` never rejects: it gives undefined after a failure or a double tap. */
export function useAction<Args extends unknown[], Result>(
  action: (...args: Args) => Result | Promise<Result>,
  { success, onError }: ActionOptions = {},
) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const retry = useRef<() => void>(undefined);
  // Retry must not save what was in a form that has been given up.
  useEffect(() => () => toast.hideIf((shown) => shown.action && shown.action.onPress === retry.current), []);

  async function run(...args: Args): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    // An earlier failure's Retry must not be left to repeat what this run does.
    toast.hideIf(({ kind }) => kind === 'error');
    try {
      const result = await action(...args);
      if (success) toast.success(success);
      return result;
    } catch (failure) {
      retry.current = () => void run(...args);
      if (!onError?.(failure)) reportFailure(failure, retry.current);
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
