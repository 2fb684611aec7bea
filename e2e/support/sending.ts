import type { PackageDraft, Person } from '@sealpost/client';
import {
  type ConditionOf,
  type ConditionTree,
  dateCondition,
  recurringCondition,
} from '@sealpost/conditions';
import type { RefusalCode, RefusalDetails } from '@sealpost/contract';
import { linkIn } from './mail';
import type { Owner } from './owner';
import { openDelivery } from './recipient';
import type { World } from './world';

/** 09:00 UTC on a date. */
export const on = (date: string) => dateCondition({ date, time: '09:00', timeZone: 'UTC' });

type Repeat = ConditionOf<'recurring'>['params'];

/** A repeat at 09:00 UTC, unless told otherwise. */
export const every = (frequency: Repeat['frequency'], startDate: string, more: Partial<Repeat> = {}) =>
  recurringCondition({ frequency, startDate, time: '09:00', timeZone: 'UTC', ...more });

/** For `rejects.toMatchObject`. */
export const refusal = (code: RefusalCode, details: RefusalDetails = {}) => ({ code, details });

export const addressOf = (person: Person) => person.email ?? '';

/** When each delivery first reached a person, to the minute. Reminders and codes are left out. */
export async function arrivals(world: World, person: Person): Promise<string[]> {
  await world.settle();
  return world.mailbox
    .to(addressOf(person))
    .filter((mail) => linkIn(mail) && mail.messageId?.endsWith('.delivery'))
    .map(({ sentAt }) => sentAt.toISOString().slice(0, 16));
}

/** What a link shows once it is opened, as "title: text". */
export async function lettersAt(world: World, link: string): Promise<string[]> {
  return (await openDelivery(world, link)).items.map(({ title, text }) => `${title}: ${text}`);
}

/** The newest line of the owner's Activity, once all that is due has been done. */
export async function newestDelivery(world: World, owner: Owner, of?: Person) {
  await world.settle();
  const [newest] = (await owner.vault.deliveries.list(of && { recipientId: of.id })).deliveries;
  if (!newest) throw new Error('Nothing has been delivered.');
  return newest;
}

/** A package of one letter that has just been mailed to Ana. */
export async function sentToAna(world: World, owner: Owner) {
  const ana = await owner.addPerson('Ana');
  const sent = await owner.activatePackage({ recipientIds: [ana.id] });
  return { ana, sent, link: await world.linkTo(addressOf(ana)) };
}

/** An active package of one letter for a new person, Ana. */
export async function scheduleFor(
  owner: Owner,
  conditionTree: ConditionTree,
  more: Partial<PackageDraft> = {},
) {
  const ana = await owner.addPerson('Ana');
  return { ana, active: await owner.activatePackage({ recipientIds: [ana.id], conditionTree, ...more }) };
}
