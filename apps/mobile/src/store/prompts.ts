import type { Asking, OpenVault } from '@sealpost/client';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface ToastMessage {
  kind: 'success' | 'info' | 'error';
  text: string;
  action?: { label: string; onPress: () => void };
  /** About something done on the screen in front, and so gone when that is left. */
  ofScreen: boolean;
  /** By `performance.now`, so that moving to another screen does not give it more time. */
  shownAt: number;
}

interface Prompts {
  questions: (Question & { answer: (yes: boolean) => void })[];
  toast: ToastMessage | null;
  /** Open sheets, oldest first. Questions are drawn in the last, where they can be seen and reached. */
  layers: string[];
  /** Set while the Plans sheet is open, with the sheet that it was opened over. */
  plans: { over?: string } | null;
  /** Hides everything while the app is out of sight. */
  covered: boolean;
}

export const usePrompts = create<Prompts>(() => ({
  questions: [],
  toast: null,
  layers: [],
  plans: null,
  covered: false,
}));

/** Asks a yes-or-no question above whatever is on screen. Closing it, or a lock, answers no. */
export function confirm(question: Question): Promise<boolean> {
  // “It’s on its way”, of an earlier send, would read as part of the question.
  toast.hideIf(({ kind }) => kind === 'success');
  return new Promise((resolve) => {
    const asked = {
      ...question,
      answer(yes: boolean) {
        usePrompts.setState(({ questions }) => ({ questions: questions.filter((other) => other !== asked) }));
        resolve(yes);
      },
    };
    usePrompts.setState(({ questions }) => ({ questions: [...questions, asked] }));
  });
}

/** For the client's flows that ask before they act. */
export const asking = (vault: OpenVault): Asking => ({ vault, confirm });

const show =
  (kind: ToastMessage['kind'], ofScreen = false) =>
  (text: string, action?: ToastMessage['action']) =>
    usePrompts.setState({ toast: { kind, text, action, ofScreen, shownAt: performance.now() } });

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
  failure: show('error', true),
  hide: () => usePrompts.setState({ toast: null }),
  hideIf(isOver: (shown: ToastMessage) => boolean | undefined) {
    const shown = usePrompts.getState().toast;
    if (shown && isOver(shown)) usePrompts.setState({ toast: null });
  },
};

export const showPlans = () => usePrompts.setState(({ layers }) => ({ plans: { over: layers.at(-1) } }));
export const hidePlans = () => usePrompts.setState({ plans: null });

/** Says which limit was reached and offers the Plans sheet. Resolves to whether that was opened. */
export async function promptUpgrade(reason: string): Promise<boolean> {
  const wanted = await confirm({
    title: 'Upgrade to add more',
    message: reason,
    confirmLabel: 'See plans',
    cancelLabel: 'Not now',
  });
  if (wanted) showPlans();
  return wanted;
}

/** Prompts can name items and people, so none outlives a lock. */
export function dismissPrompts() {
  for (const question of usePrompts.getState().questions) question.answer(false);
  usePrompts.setState({ toast: null, plans: null });
}
