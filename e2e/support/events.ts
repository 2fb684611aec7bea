import type { PackageDraft, Person } from '@sealpost/client';
import { visitTrusted, actAsConfirmer } from '@sealpost/client/roles';
import { allOf, eventCondition, type ConditionNode, type ConditionTree } from '@sealpost/conditions';
import { linkIn, type Inbox } from './mail';
import type { Owner } from './owner';

interface EventPlan extends Pick<Partial<PackageDraft>, 'itemIds' | 'keyCards'> {
  name?: string;
  recipient: Person;
  confirmers: Person[];
  holdDays?: number;
  delayDays?: number;
  /** Puts the event among other conditions. */
  tree?: (event: ConditionNode) => ConditionTree;
}

export function leaveForEvent(owner: Owner, plan: EventPlan) {
  const {
    name = 'The wedding day',
    recipient,
    confirmers,
    holdDays,
    delayDays,
    tree = allOf,
    ...draft
  } = plan;
  const event = eventCondition({ name, confirmerIds: confirmers.map(({ id }) => id), holdDays, delayDays });
  return owner.activatePackage({ ...draft, recipientIds: [recipient.id], conditionTree: tree(event) });
}

/** Follows a link to a trusted person's page, and gets past its emailed code. */
export async function admitTrusted(mail: Inbox, address: string, link: string) {
  const visit = await visitTrusted(link);
  return { visit, pass: await visit.enterCode(await mail.codeAfter(address, visit.requestCode)) };
}

export async function admitConfirmer(mail: Inbox, { email }: Pick<Person, 'email'>) {
  const address = email ?? '';
  const asking = (await mail.mailTo(address)).findLast(({ text }) => text.includes('See what is asked'));
  const { visit, pass } = await admitTrusted(mail, address, (asking && linkIn(asking, 'v')) ?? '');
  return actAsConfirmer(visit, pass);
}

/** "This has happened", of the first event that they are asked about. */
export async function confirmEventAs(mail: Inbox, person: Pick<Person, 'email'>, hasHappened = true) {
  const confirmer = await admitConfirmer(mail, person);
  const [event] = await confirmer.events();
  if (!event) throw new Error('They are asked about no event.');
  return confirmer.answer(event, hasHappened);
}
