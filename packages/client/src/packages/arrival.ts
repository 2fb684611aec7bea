// "Will it arrive?": what could still stop a package that waits a long time. None of it stops an activation.
import { ageIfKnown, clockAt, conditionsOfKind, DAY, needs } from '@sealpost/conditions';
import { confirmersOf, verifiersOf } from '@sealpost/contract';
import { deputiesOf } from '../deputies/changes';
import { copyRisks } from '../moving/risks';
import type { Contents, Package, Person } from '../vault/contents';
import { nextSends } from './outlook';
import { peopleWith } from './planning/names';

const YEAR = 365 * DAY;
const UNCHECKED_YEARS = 3;
const ADULT_AGE = 18;
/** Enough of a weekly repeat to pass a year. */
const SENDS_LOOKED_AT = 55;

export type RiskFix =
  | { kind: 'person' | 'confirm-address' | 'sealed-copy'; personId: string }
  | { kind: 'conditions' }
  | { kind: 'check-ins' | 'vault-copy' };

export interface Risk {
  /** The same for one cause in several packages, so that it is counted once. */
  key: string;
  message: string;
  fixLabel: string;
  fix: RiskFix;
}

type Known = Pick<Contents, 'peopleById' | 'account'>;

/** It waits on a death, a silence or an event, or has a send over a year away. */
export function waitsLong(planned: Package, { peopleById }: Known, now: Date): boolean {
  const { state, conditionTree } = planned;
  if (state === 'delivered' || state === 'cancelled') return false;
  const kinds = ['death', 'silence', 'event'] as const;
  if (kinds.some((kind) => conditionsOfKind(conditionTree, kind).length > 0)) return true;
  return nextSends(planned, peopleById, now, SENDS_LOOKED_AT).some((at) => Number(at) - Number(now) > YEAR);
}

const aboutPerson = (cause: string, { id }: Person, message: string, fixLabel: string): Risk => ({
  key: `${cause} ${id}`,
  message,
  fixLabel,
  fix: { kind: cause === 'address' ? 'confirm-address' : 'person', personId: id },
});

function withoutDeputy(person: Person, known: Known, now: Date): Risk[] {
  const age = ageIfKnown(person.birthDate, clockAt(now, person.timeZone).date);
  const isChild = person.careOfId !== null || (age ?? ADULT_AGE) < ADULT_AGE;
  if (!isChild || deputiesOf(person, known).length > 0) return [];
  const message = `${person.name} has no deputy, so nobody but you can ever give a new address for them.`;
  return [aboutPerson('deputy', person, message, 'Name a deputy')];
}

/** Someone with no `trust` has not been asked yet, which happens at activation. */
function unaccepted(person: Person): Risk[] {
  const { name, trust } = person;
  if (!trust || (trust.answer === 'accepted' && trust.mail !== 'failed')) return [];
  const message =
    trust.mail === 'failed'
      ? `Our email to ${name} could not be delivered, so they may not know what you have asked.`
      : trust.answer === 'declined'
        ? `${name} has said that they would rather not do what you have asked.`
        : `${name} has not yet accepted what you have asked. A word from you may help.`;
  return [aboutPerson('answer', person, message, `See ${name}`)];
}

function uncheckedAddress(person: Person, now: Date): Risk[] {
  const checkedAt = Math.max(
    ...[person.createdAt, person.checkedAt, person.trust?.answeredAt].map((at) => (at ? Date.parse(at) : 0)),
  );
  const years = Math.floor((Number(now) - checkedAt) / YEAR);
  if (years < UNCHECKED_YEARS || !person.email) return [];
  const message = `You last checked ${person.name}’s address, ${person.email}, over ${years} years ago.`;
  return [aboutPerson('address', person, message, 'It is still right')];
}

function inConditions({ id, conditionTree, events, deathConfirmed }: Package, { account }: Known): Risk[] {
  const risks: Risk[] = [];
  const add = (cause: string, message: string, fixLabel: string) =>
    risks.push({ key: `${cause} ${id}`, message, fixLabel, fix: { kind: 'conditions' } });
  const death = deathConfirmed ? undefined : conditionsOfKind(conditionTree, 'death')[0]?.params;
  if (death && death.quorum === death.verifierIds.length) {
    const who = death.quorum === 1 ? 'Only one person can' : `All ${death.quorum} verifiers must`;
    add(
      'quorum',
      `${who} confirm your death. If one is gone by then, it is never confirmed.`,
      'Add a verifier',
    );
  }
  if (needs(conditionTree, 'event') && events.length === 0)
    add(
      'fallback',
      'If the day never comes, or nobody says that it has, this is never sent.',
      'Add a fallback',
    );
  if (death && account.checkIns.months === null && conditionsOfKind(conditionTree, 'silence').length === 0) {
    const message =
      'Check-ins are off, so nobody is prompted if you die and your verifiers don’t hear of it.';
    risks.push({ key: 'check-ins', message, fixLabel: 'Turn on check-ins', fix: { kind: 'check-ins' } });
  }
  return risks;
}

export function risksOf(planned: Package, known: Contents, now: Date): Risk[] {
  if (!waitsLong(planned, known, now)) return [];
  const people = (ids: string[]) => peopleWith([...new Set(ids)], known.peopleById);
  const recipients = people(planned.recipientIds);
  const deputyIds = recipients.flatMap((one) => deputiesOf(one, known).map(({ person }) => person.id));
  const trusted = people([...verifiersOf(planned), ...confirmersOf(planned), ...deputyIds]);
  const mailed = people([...recipients, ...trusted].map(({ id, careOfId }) => careOfId ?? id));
  return [
    ...recipients.flatMap((person) => withoutDeputy(person, known, now)),
    ...inConditions(planned, known),
    ...trusted.flatMap(unaccepted),
    ...mailed.flatMap((person) => uncheckedAddress(person, now)),
    ...copyRisks(planned, known),
  ];
}

/** Over all active packages, each cause once, with the first package that it touches. */
export function arrivalOutlook(contents: Contents, now: Date) {
  const waiting = contents.packages.filter(({ state }) => state === 'active');
  const found = waiting.flatMap((planned) =>
    risksOf(planned, contents, now).map((risk) => ({ planned, risk })),
  );
  const seen = new Set<string>();
  return found.filter(({ risk: { key } }) => !seen.has(key) && seen.add(key));
}
