// What an owner is told, and asked, before each move that cannot be taken back.
import {
  describeNode,
  factsOf,
  formatDate,
  sendNowEffect,
  sendsAtOnce,
  type Reader,
} from '@sealpost/conditions';
import {
  canRunOut,
  filledOccasions,
  isLive,
  isPlanner,
  nothingNew,
  repeats,
  type Outcome,
} from '@sealpost/contract';
import type { Contents, Package, Person } from '../../vault/contents';
import { birthDatesOf, conditionContext, outcomeOf } from '../outlook';
import type { PackageDraft } from '../actions';
import { namesOf, peopleWith, titlesOf } from './names';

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
  { sentItemIds, clearsApproval, cancelsReport, clearedEventIds, ends, strandedItemIds, unties }: Outcome,
  isReported: boolean,
  { peopleById: people, itemsById }: Pick<Contents, 'peopleById' | 'itemsById'>,
): MoveQuestion | undefined {
  const sending = sentItemIds?.length ? beforeSendingAtOnce('edit', [edited], people) : undefined;
  const consequences = [
    strandedItemIds.length > 0 &&
      `${titlesOf(strandedItemIds, itemsById)} would have no day to go on, and will not be sent unless you choose one in the planner.`,
    unties &&
      'Its items no longer wait for the days that you planned them for, so they may go years earlier. Those days are forgotten.',
    clearsApproval && 'Your approval is cleared, because the tap that it was given to is gone.',
    cancelsReport &&
      isReported &&
      'The report of your death is cancelled for this package, and its verifiers are told. They would have to confirm again.',
    clearedEventIds.length > 0 &&
      'You have changed an event that someone has said has happened. Their word no longer counts for it, so it would have to be confirmed again.',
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

/** Undefined unless a corrected birth date would put some planned day behind today. */
export function beforeMovingBirthdays(
  person: Person,
  birthDate: string | null,
  { packages, peopleById, itemsById }: Pick<Contents, 'packages' | 'peopleById' | 'itemsById'>,
  now: Date,
): MoveQuestion | undefined {
  if (birthDate === null || birthDate === person.birthDate) return undefined;
  const birthDates = { ...birthDatesOf(peopleById), [person.id]: birthDate };
  const lines = packages
    .filter((one) => isLive(one.state) && isPlanner(one))
    .flatMap((one) => {
      const { strandedItemIds, ends } = outcomeOf(
        one,
        { kind: 'people', birthDates, movedIds: [] },
        peopleById,
        now,
      );
      if (strandedItemIds.length === 0) return [];
      const next = ends ? 'That package then ends for good.' : 'You can choose a later day in its planner.';
      return `With this birth date the day has passed for ${titlesOf(strandedItemIds, itemsById)}, which “${one.name}” will then not send. ${next}`;
    });
  if (lines.length === 0) return undefined;
  return {
    title: 'This skips what you planned',
    message: paragraphs(...lines),
    confirmLabel: 'Save and skip',
    cancelLabel: 'Check the date',
    danger: true,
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
    isPlanner(seen)
      ? 'What is planned for a day inside the pause is not sent, then or later. Every other day keeps what it has.'
      : repeats(seen) && 'Repeats that fall inside the pause are skipped.',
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

  function jumpsTheQueue(itemId?: string | null) {
    const next = itemsById.get(itemId ?? '');
    return (
      next !== undefined &&
      `This uses “${next.title}”, which was next in line. Each item after it then goes one send earlier.`
    );
  }

  if (outcome.effect === 'sends') {
    const { sentItemIds } = outcomeOf(seen, { kind: 'approve' }, people, now);
    if (sentItemIds?.length === 0) throw nothingNew(seen);
    const message = paragraphs(
      `${goes}. ${FINAL}`,
      canRunOut(seen) && seen.repeatContents === 'next' && jumpsTheQueue(sentItemIds?.[0]),
    );
    return { move: 'send', question: { title: 'Send it now?', message, confirmLabel: 'Send it' } };
  }
  if (outcome.effect === 'waits') {
    const awaited = outcome.awaiting.map((node) => `• ${describeNode(node, context)}`).join('\n');
    const message = paragraphs(
      `Nothing is sent yet. It still waits for:\n${awaited}`,
      'Your approval stands until then, and you can take it back.',
    );
    return { move: 'approve', question: { title: 'Approve it now?', message, confirmLabel: 'Approve' } };
  }
  const { usesPlannedItemId, ends, sentItemIds } = outcomeOf(seen, { kind: 'sendToday' }, people, now);
  const [early] = filledOccasions({ ...seen, itemIds: sentItemIds ?? [] }, birthDatesOf(people));
  if (early) {
    const day = formatDate(early.date) + (early.age === undefined ? '' : `, at age ${early.age}`);
    const message = paragraphs(
      `You planned ${titlesOf(early.itemIds, itemsById)} for ${day}. ${goes} instead. ${FINAL}`,
      'It will not go again on that day. Every other day keeps what it has.',
    );
    return { move: 'send-today', question: { title: 'Send it early?', message, confirmLabel: 'Send today' } };
  }
  const afterwards = !ends ? 'as one extra send. Its repeats carry on' : 'and will not be sent again';
  const question = {
    title: 'Send today instead of waiting?',
    message: paragraphs(`${goes}, ${afterwards}. ${FINAL}`, jumpsTheQueue(usesPlannedItemId)),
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
