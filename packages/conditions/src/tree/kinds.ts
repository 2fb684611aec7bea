/** What several kinds of condition have in common. Ask these, rather than naming the kinds. */
import type { Condition, ConditionNode, ConditionOf } from './schema';

export type Repeat = ConditionOf<'recurring' | 'birthdays'>;
export type OnBirthday = ConditionOf<'age' | 'birthday' | 'birthdays'>;
export type Timed = ConditionOf<'date'> | Repeat | OnBirthday;

/** The time of an age that names none. */
export const BIRTHDAY_TIME = '09:00';

export const isRepeat = (node: ConditionNode): node is Repeat =>
  node.kind === 'recurring' || node.kind === 'birthdays';

/** Whether it follows the birth date of the person in `params.recipientId`. */
export const isOnBirthday = (node: ConditionNode): node is OnBirthday =>
  node.kind === 'age' || node.kind === 'birthday' || node.kind === 'birthdays';

/** Whether it is met at a time of day in some zone. */
export const isTimed = (node: ConditionNode): node is Timed =>
  node.kind === 'date' || isRepeat(node) || isOnBirthday(node);

export const clockOf = ({ params }: Timed): { time: string; timeZone: string } => ({
  time: params.time ?? BIRTHDAY_TIME,
  timeZone: params.timeZone,
});

/** Whether it counts someone's years, and so needs the year of their birth. */
export const countsYears = ({ kind, params }: Condition): boolean =>
  kind === 'age' || (kind === 'birthdays' && (params.fromAge !== undefined || params.toAge !== undefined));
