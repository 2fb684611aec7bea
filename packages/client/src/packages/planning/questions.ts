// What an owner is told, and asked, before each move that cannot be taken back.
import { describeNode, factsOf, sendNowEffect, sendsAtOnce, type Reader } from '@sealpost/conditions';
import { isLive, repeats, type Outcome } from '@sealpost/contract';
import type { Contents, Package, Person } from '../../vault/contents';
import { conditionContext, outcomeOf } from '../outlook';
import type { PackageDraft } from '../actions';
import { namesOf, peopleWith } from './names';

type People = Contents['peopleById'];

export interface MoveQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const MOST_NAMES = 10;
const FINAL = 'An email can’t be called back.';

export const SENT_CARRIES_ON =
  'What has already gone is not paused: its links work and its reminders go, unless you revoke them.';

const everyoneIn = (drafts: PackageDraft[], people: People) =>
  namesOf(peopleWith([...new Set(drafts.flatMap(({ recipientIds }) => recipientIds))], people), MOST_NAMES);

const paragraphs = (...all: (string | false)[]) => all.filter(Boolean).join('\n\n');

export const sendsOnActivation = (draft: PackageDraft, people: People, now: Date): boolean =>
  sendsAtOnce(draft.conditionTree, factsOf(conditionContext(people, draft.recipientIds, now)), now);

const AT_ONCE = {
  activate: { cause: 'Activating', confirmLabel: 'Activate and send', cancelLabel: 'Not yet' },
  edit: { cause: 'Saving this change', confirmLabel: 'Save and send', cancelLabel: 'Keep editing' },
  resume: {
    cause: 'Its time came while it was paused, so resuming',
    confirmLabel: 'Resume and send',
    cancelLabel: 'Keep it paused',
  },
};

export function beforeSendingAtOnce(move: keyof typeof AT_ONCE, drafts: PackageDraft[], people: People) {
  const { cause, ...labels } = AT_ONCE[move];
  const message = `${cause} sends it to ${everyoneIn(drafts, people)} straight away. ${FINAL}`;
  return { title: 'This sends at once', message, ...labels } satisfies MoveQuestion;
}

/** Undefined if saving an edit does no more than the edit says. `isReported` is whether a death report stands on it. */
export function beforeSaving(
  edited: PackageDraft,
  { sentItemIds, clearsApproval, cancelsReport, ends }: Outcome,
  isReported: boolean,
  people: People,
): MoveQuestion | undefined {
  const sending = sentItemIds?.length ? beforeSendingAtOnce('edit', [edited], people) : undefined;
  const consequences = [
    clearsApproval && 'Your approval is cleared, because the tap that it was given to is gone.',
    cancelsReport &&
      isReported &&
      'The report of your death is cancelled for this package, and its verifiers are told. They would have to confirm again.',
    ends && !sending && 'Nothing is left to send, so the package ends for good and can no longer be changed.',
  ].filter((line) => line !== false);
  if (sending) return { ...sending, message: paragraphs(sending.message, ...consequences) };
  if (consequences.length === 0) return undefined;
  return {
    title: ends ? 'End this package?' : 'Save this change?',
    message: paragraphs(...consequences),
    confirmLabel: ends ? 'Save and end it' : 'Save',
    cancelLabel: 'Keep editing',
  };
}

/** A card that was never handed over makes a package unopenable just when the owner can no longer help. */
export const beforeRequiringCards = (drafts: PackageDraft[], people: People): MoveQuestion => ({
  title: 'Have you printed the key cards?',
  message: `Without a key card, ${everyoneIn(drafts, people)} can never open this. Only you can print one, so hand it over soon, or keep it with your will.`,
  confirmLabel: 'Yes, carry on',
  cancelLabel: 'Not yet',
});

export const beforePausing = (seen: Package, isReported = false): MoveQuestion => ({
  title: 'Pause this package?',
  message: paragraphs(
    `Nothing ${seen.occurrence > 0 ? 'more ' : ''}is sent until you resume it, and only you can. A pause also holds it back after your death.`,
    seen.occurrence > 0 && SENT_CARRIES_ON,
    repeats(seen) && 'Repeats that fall inside the pause are skipped.',
    isReported &&
      !seen.deathConfirmed &&
      'The report of your death stays, but any wait on it starts afresh when you resume.',
  ),
  confirmLabel: 'Pause',
});

/** `send` and `approve` both make the Manual condition true, but only `send` may send at once. */
export function beforeSendNow(
  seen: Package,
  { peopleById: people, itemsById }: Pick<Contents, 'peopleById' | 'itemsById'>,
  now: Date,
  reader: Reader,
): { move: 'send' | 'approve' | 'send-today'; question: MoveQuestion } {
  const context = { ...conditionContext(people, seen.recipientIds, now, seen), reader };
  const outcome = sendNowEffect(seen.conditionTree, factsOf(context), now);
  const goes = `It goes to ${everyoneIn([seen], people)} straight away`;

  if (outcome.effect === 'sends') {
    const question = { title: 'Send it now?', message: `${goes}. ${FINAL}`, confirmLabel: 'Send it' };
    return { move: 'send', question };
  }
  if (outcome.effect === 'waits') {
    const awaited = outcome.awaiting.map((node) => `• ${describeNode(node, context)}`).join('\n');
    const message = paragraphs(
      `Nothing is sent yet. It still waits for:\n${awaited}`,
      'Your approval stands until then, and you can take it back.',
    );
    return { move: 'approve', question: { title: 'Approve it now?', message, confirmLabel: 'Approve' } };
  }
  const { usesPlannedItemId, ends } = outcomeOf(seen, { kind: 'sendToday' }, people, now);
  const planned = itemsById.get(usesPlannedItemId ?? '');
  const afterwards = !ends ? 'as one extra send. Its repeats carry on' : 'and will not be sent again';
  const question = {
    title: 'Send today instead of waiting?',
    message: paragraphs(
      `${goes}, ${afterwards}. ${FINAL}`,
      planned !== undefined &&
        `This uses “${planned.title}”, which was next in line. Each item after it then goes one send earlier.`,
    ),
    confirmLabel: 'Send today',
  };
  return { move: 'send-today', question };
}

/** `holders` are the people who can still open it through a link. */
export const beforeDeleting = (seen: Package, holders: Person[], people: People): MoveQuestion => ({
  title: `Delete “${seen.name}”?`,
  message: paragraphs(
    isLive(seen.state) &&
      `${everyoneIn([seen], people)} will ${seen.occurrence > 0 ? 'get nothing more from' : 'never get'} it.`,
    holders.length > 0 && `The links already sent to ${namesOf(holders, MOST_NAMES)} stop working.`,
    'Its items stay in your vault. This can’t be undone.',
  ),
  confirmLabel: 'Delete package',
  danger: true,
});
