import type { Person } from '@sealpost/client';
import { visitTrusted } from '@sealpost/client/roles';
import { allOf, deathCondition, type ConditionNode, type ConditionTree } from '@sealpost/conditions';
import { DEATH_CONFIRMATION, type VerifierStatus } from '@sealpost/contract';
import type { Inbox } from './mail';
import type { Owner } from './owner';

type Answer = VerifierStatus['answer'];

export const answerBody = (answer: Answer) =>
  answer === 'died' ? { answer, typed: DEATH_CONFIRMATION } : { answer };

/** Follows a verifier's newest link and gets past its emailed code. */
export async function admitVerifier(mail: Inbox, { email }: Pick<Person, 'email'>) {
  const address = email ?? '';
  const visit = await visitTrusted(await mail.linkTo(address, 'v'));
  const pass = await visit.enterCode(await mail.codeAfter(address, visit.requestCode));
  return {
    status: () => visit.status(pass),
    answer: (answer: Answer) => visit.answer(pass, answerBody(answer)),
  };
}

export const answerAs = async (mail: Inbox, verifier: Person, answer: Answer) =>
  (await admitVerifier(mail, verifier)).answer(answer);

export async function confirmAs(mail: Inbox, ...verifiers: Person[]) {
  for (const verifier of verifiers) await answerAs(mail, verifier, 'died');
}

interface Will {
  name?: string;
  quorum?: number;
  waitingDays?: number;
  verifiers?: Person[];
  itemIds?: string[];
  /** Puts the death condition among others. */
  tree?: (death: ConditionNode) => ConditionTree;
}

export type Family = Awaited<ReturnType<typeof addFamily>>;

/** Three verifiers and an heir, with a way to leave the heir a package: by default on 2 of 3, after 14 days. */
export async function addFamily(owner: Owner) {
  const ana = await owner.addPerson('Ana', { isVerifier: true });
  const raj = await owner.addPerson('Raj', { isVerifier: true });
  const sam = await owner.addPerson('Sam', { isVerifier: true });
  const maya = await owner.addPerson('Maya', { birthDate: '2020-05-17' });

  function leave({
    name = 'If I die',
    quorum = 2,
    waitingDays = 14,
    verifiers = [ana, raj, sam],
    itemIds,
    tree = allOf,
  }: Will = {}) {
    const death = deathCondition({ verifierIds: verifiers.map(({ id }) => id), quorum, waitingDays });
    return owner.activatePackage({ name, itemIds, recipientIds: [maya.id], conditionTree: tree(death) });
  }
  return { ana, raj, sam, maya, leave };
}

/** The newest report for a package, as the owner's app would show it. */
export async function reportOn(owner: Owner, { id }: { id: string }) {
  await owner.vault.refresh();
  return owner.vault.contents.verifications.find(({ packageId }) => packageId === id);
}

/** What someone has been mailed, codes aside. */
export const subjectsFor = async (mail: Inbox, { email }: Pick<Person, 'email'>) =>
  (await mail.mailTo(email ?? ''))
    .map(({ subject }) => subject)
    .filter((subject) => !subject.endsWith(' code'));
