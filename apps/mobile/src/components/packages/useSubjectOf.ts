import type { Package, PackageDraft, Person } from '@sealpost/client';
import { birthdayPeopleIn } from '@sealpost/conditions';
import { nextSendDay, subjectOf } from '@sealpost/contract';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';

/** Gives the subject of a package's next email to one person. */
export function useSubjectOf() {
  const senderName = useContents(({ account }) => account.displayName);
  const people = useContents(({ peopleById }) => peopleById);
  const now = useNow();
  return (
    draft: PackageDraft & Partial<Pick<Package, 'sentItemIds'>>,
    { id, name, knownAs, careOfId }: Person,
  ) => {
    const birthDates = Object.fromEntries(
      birthdayPeopleIn(draft.conditionTree).map((each) => [each, people.get(each)?.birthDate]),
    );
    return subjectOf(
      { senderName, knownAs, child: careOfId ? name : undefined, specialDay: draft.specialDay },
      nextSendDay({ sentItemIds: [], ...draft }, birthDates, id, now),
    );
  };
}
