// Saving and deleting a person, each with the questions that come first.
import { formatList, formatZone } from '@sealpost/conditions';
import { isRefusal, keptThroughMove, verifiersOf } from '@sealpost/contract';
import type { OpenVault } from '../open-vault';
import type { SaveOptions } from '../packages/actions';
import { isReported, type Asking } from '../packages/consent';
import { beforeMovingBirthdays } from '../packages/planning/questions';
import { packagesFollowing } from '../packages/planning/relocation';
import { mailAddressOf, type Person } from '../vault/contents';
import type { PersonDraft } from './actions';
import { likelyMeant } from './address-typos';
import { inCareOf, packagesMailedTo, packagesNeeding } from './outlook';
import { wardsOf } from '../deputies/changes';

const quoted = (named: { name: string }[]) => formatList(named.map(({ name }) => `“${name}”`));

const keepsOddAddress = (owner: Asking, email: string, meant: string) =>
  owner.confirm({
    title: 'Is this address right?',
    message: `You typed ${email}, which is one letter away from ${meant}.`,
    confirmLabel: 'It is right',
    cancelLabel: 'Change it',
  });

/** Children share an adult's address, and a family may share one, so it takes the same name too. */
function keepsNamesake(owner: Asking, seen: Person | undefined, draft: PersonDraft) {
  const { people, peopleById } = owner.vault.contents;
  const addressOf = (one: PersonDraft) => one.email ?? peopleById.get(one.careOfId ?? '')?.email;
  const isSame = (one: Person) =>
    addressOf(one) === addressOf(draft) &&
    one.name.localeCompare(draft.name, 'en', { sensitivity: 'base' }) === 0;
  const namesake = !(seen && isSame(seen)) && people.find((one) => one.id !== seen?.id && isSame(one));
  if (!namesake) return true;
  return owner.confirm({
    title: `You already have ${namesake.name}`,
    message: `Their mail goes to ${addressOf(namesake)} too. You would have two entries that look alike, each with a key card of its own.`,
    confirmLabel: 'Keep both',
    cancelLabel: 'Go back',
  });
}

function agreesToNewAddress(owner: Asking, seen: Person, draft: PersonDraft) {
  const { vault } = owner;
  const { contents } = vault;
  const before = mailAddressOf(seen, contents.peopleById);
  const after = mailAddressOf({ ...seen, ...draft }, contents.peopleById);
  const mailed = packagesMailedTo(seen.id, contents);
  const reported = packagesNeeding(seen.id, contents).filter(
    (one) => isReported(vault.contents, one) && verifiersOf(one).includes(seen.id),
  );
  const held = packagesNeeding(seen.id, contents).filter(
    ({ events }) => keptThroughMove(events, [seen.id]).length < events.length,
  );
  if (before === after || mailed.length + reported.length + held.length === 0) return true;
  return owner.confirm({
    title: `Send to ${after} from now on?`,
    message: [
      mailed.length > 0 &&
        `This holds for ${quoted(mailed)}. Links already sent to ${before} stop working; you can resend them from Activity.`,
      reported.length > 0 && `It cancels the report of your death for ${quoted(reported)}.`,
      held.length > 0 &&
        `${seen.name} has said from the old address that the day has come for ${quoted(held)}. That no longer counts, and they would have to say it again.`,
    ]
      .filter(Boolean)
      .join(' '),
    confirmLabel: 'Change address',
  });
}

function agreesToSendAtOnce(owner: Asking, packageIds: string[]) {
  const { contents } = owner.vault;
  const due = packageIds.flatMap((id) => contents.packagesById.get(id) ?? []);
  const recipientIds = new Set(due.flatMap((one) => one.recipientIds));
  const names = [...recipientIds].flatMap((id) => contents.peopleById.get(id)?.name ?? []);
  return owner.confirm({
    title: 'This sends at once',
    message: `With this birth date the day has already come, so ${quoted(due)} goes to ${formatList(names)} now. A sent email can’t be taken back.`,
    confirmLabel: 'Save and send',
    danger: true,
  });
}

/** A time keeps the zone that it was set in, so the owner is asked whether it should move with the person. */
async function conditionsOnNewClock(owner: Asking, seen: Person, timeZone: string) {
  const { vault } = owner;
  const following = packagesFollowing(seen, timeZone, vault.contents, vault.now());
  if (following.length === 0) return undefined;
  const reported = following.filter((one) => isReported(vault.contents, one.seen)).map((one) => one.seen);
  const [before, after] = [formatZone(seen.timeZone), formatZone(timeZone)];
  const agreed = await owner.confirm({
    title: `Send on ${after} too?`,
    message:
      `${quoted(following.map((one) => one.seen))} would keep the same day and hour, but on ${after} instead of ${before}.` +
      (reported.length > 0 ? ` That also cancels the report of your death for ${quoted(reported)}.` : ''),
    confirmLabel: `Use ${after}`,
    cancelLabel: `Keep ${before}`,
  });
  return agreed ? new Map(following.map((one) => [one.seen.id, one.conditionTree])) : undefined;
}

/** Gives undefined if the owner thought better of it. */
export async function savePerson(
  owner: Asking,
  seen: Person | undefined,
  draft: PersonDraft,
  onProgress: SaveOptions['onProgress'],
): Promise<Person | undefined> {
  const { vault } = owner;
  const { email } = draft;
  const meant = email !== null && email !== seen?.email && likelyMeant(email);
  if (meant && !(await keepsOddAddress(owner, email, meant))) return undefined;
  if (!(await keepsNamesake(owner, seen, draft))) return undefined;
  if (!seen) return vault.people.add(draft);
  if (!(await agreesToNewAddress(owner, seen, draft))) return undefined;
  const skipping = beforeMovingBirthdays(seen, draft.birthDate, vault.contents, vault.now());
  if (skipping && !(await owner.confirm(skipping))) return undefined;
  const conditions = await conditionsOnNewClock(owner, seen, draft.timeZone);
  try {
    return await vault.people.update(seen, draft, { onProgress, conditions });
  } catch (failure) {
    if (!isRefusal(failure, 'consent_needed')) throw failure;
    if (!(await agreesToSendAtOnce(owner, failure.details.packageIds ?? []))) return undefined;
    return vault.people.update(seen, draft, { onProgress, conditions, sendAtOnce: true });
  }
}

/** Why a person can't be deleted just now, if so. */
export function whatKeeps({ id, name }: Person, contents: OpenVault['contents']): string | undefined {
  const packages = packagesNeeding(id, contents);
  const children = inCareOf(id, contents).map((child) => child.name);
  if (packages.length > 0) {
    return `${name} is part of ${quoted(packages)}. Take ${name} out of ${packages.length > 1 ? 'those packages' : 'that package'} first.`;
  }
  if (children.length > 0)
    return `Mail for ${formatList(children)} goes care of ${name}. Give another address first.`;
  const wards = wardsOf(id, contents).map((ward) => ward.name);
  if (wards.length > 0)
    return `You named ${name} as deputy for ${formatList(wards)}. Remove that deputy first.`;
  return undefined;
}

/** Resolves to whether the person was deleted. */
export async function deletePerson(owner: Asking, person: Person): Promise<boolean> {
  const { vault } = owner;
  const holdsLinks = (await vault.deliveries.linkHolders()).some(({ id }) => id === person.id);
  const agreed = await owner.confirm({
    title: `Delete ${person.name}?`,
    message: `They are taken out of your drafts${holdsLinks ? ', and the links that they were sent stop working' : ''}. Your items stay in the vault.`,
    confirmLabel: 'Delete',
    danger: true,
  });
  if (agreed) await vault.people.remove(person);
  return agreed;
}
