// What kind of day a send falls on, for the subject of its mail. Nothing here reads a death or a silence.
import { ageIfKnown } from '../time/birth-dates';
import { DAY, type Instant, millisOf } from '../time/calendar';
import { clockAt } from '../time/zones';
import { countsYears, isOnBirthday, isRepeat, type OnBirthday, type Timed } from '../tree/kinds';
import type { ConditionOf, ConditionTree } from '../tree/schema';
import { conditionsIn, conditionsOfKind, repeatsIn } from '../tree/walk';
import { isSound } from '../problems/flaws';
import { dayOf, type Facts, trueFrom } from './facts';
import { occasionsOf } from './repeats';

export interface SendDay {
  /** Set on the recipient's own birthday. It has the age only where the owner's condition counts years. */
  birthday?: { age?: number };
  /** It is the day of `specialCondition`. */
  isSpecial?: boolean;
}

/** The one condition whose day an owner can name. With two of a kind, a name could be given to the wrong day. */
export function specialCondition(
  tree: ConditionTree,
): ConditionOf<'date' | 'event' | 'recurring'> | undefined {
  const kinds = [repeatsIn(tree), conditionsOfKind(tree, 'event'), conditionsOfKind(tree, 'date')];
  const [only, another] = kinds.find((conditions) => conditions.length > 0) ?? [];
  return another || only?.kind === 'birthdays' ? undefined : only;
}

const dateAt = ({ params }: Timed, at: Instant) => clockAt(at, params.timeZone).date;

/** A condition's first day that is not before the day of `at`, in its own zone. */
function dayFrom(condition: Timed, facts: Facts, at: Instant): string | undefined {
  const days = isRepeat(condition)
    ? occasionsOf(condition, facts.birthDates, { from: millisOf(at) - 2 * DAY, limit: 2 }).map(
        ({ date }) => date,
      )
    : [dayOf(condition, facts)];
  return days.find((day) => day !== undefined && day >= dateAt(condition, at));
}

const birthdaysOf = (tree: ConditionTree, recipientId: string) =>
  conditionsIn(tree)
    .filter(isOnBirthday)
    .filter((condition) => condition.params.recipientId === recipientId && isSound(condition));

const birthdayOn = (day: string, condition: OnBirthday, { birthDates }: Facts) => ({
  age: countsYears(condition) ? ageIfKnown(birthDates[condition.params.recipientId], day) : undefined,
});

/** A date or birthday counts only if the send was released on it and is mailed on it, so a late mail names none. */
export function dayOfSend(
  tree: ConditionTree,
  facts: Facts,
  recipientId: string,
  { releasedAt, mailedAt }: { releasedAt: Instant; mailedAt: Instant },
): SendDay {
  function isToday(condition: Timed) {
    const today = dateAt(condition, mailedAt);
    return dateAt(condition, releasedAt) === today && dayFrom(condition, facts, mailedAt) === today;
  }
  const birthday = birthdaysOf(tree, recipientId).find(isToday);
  const special = specialCondition(tree);
  return {
    birthday: birthday && birthdayOn(dateAt(birthday, mailedAt), birthday, facts),
    isSpecial:
      special?.kind === 'event'
        ? trueFrom(special, facts) <= millisOf(releasedAt)
        : special !== undefined && isSound(special) && isToday(special),
  };
}

/** What the first send from `from` on is meant for, if it goes on the day that its owner has in mind. */
export function intendedDay(tree: ConditionTree, facts: Facts, recipientId: string, from: Instant): SendDay {
  const [first] = birthdaysOf(tree, recipientId)
    .flatMap((condition) => {
      const day = dayFrom(condition, facts, from);
      return day ? [{ day, condition }] : [];
    })
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  return {
    birthday: first && birthdayOn(first.day, first.condition, facts),
    isSpecial: specialCondition(tree) !== undefined,
  };
}
