// The subject of a delivery's mail. The courier writes it, and the app shows it beforehand.
import { CONDITION_LIMITS, intendedDay, type SendDay } from '@sealpost/conditions';
import * as z from 'zod';
import { isPlanner, unsentOccasions, type Stock } from './planner';
import type { BirthDates } from './progress';

/**
 * The days that a subject can name besides a birthday. It is a closed list, so no subject can speak of a death.
 * The keys are stored in records and envelopes. `whose` is "your", or a child's name in mail to their carer.
 */
const SPECIAL_DAYS = new Map<string, (whose: string) => string>([
  ['wedding', (whose) => `${whose} wedding day`],
  ['graduation', (whose) => `${whose} graduation`],
  ['school', (whose) => `${whose} first day of school`],
  ['baby', (whose) => `${whose} new baby`],
  ['home', (whose) => `${whose} new home`],
  ['anniversary', (whose) => (whose === 'your' ? 'our anniversary' : `${whose} anniversary`)],
  ['hard-day', () => 'a hard day'],
]);

/** Each key with its words. */
export const specialDays = () => [...SPECIAL_DAYS].map(([key, words]) => ({ key, words: words('your') }));

/** Empty for none. */
export const specialDaySchema = z
  .string()
  .refine((key) => key === '' || SPECIAL_DAYS.has(key), 'Choose an occasion from the list.');

/** All that the vault may tell a courier of the day. There is no text in it, so it can put no words in a subject. */
export const sendDaySchema = z.object({
  birthday: z
    .object({
      age: z
        .int()
        .min(0)
        .max(2 * CONDITION_LIMITS.age.max)
        .optional(),
    })
    .optional(),
  isSpecial: z.boolean().optional(),
}) satisfies z.ZodType<SendDay>;

const ordinal = (count: number) =>
  `${count}${(Math.floor(count / 10) % 10 !== 1 && ['th', 'st', 'nd', 'rd'][count % 10]) || 'th'}`;

interface Addressing {
  /** The owner's name, and what the recipient calls them. */
  senderName: string;
  knownAs?: string;
  /** The recipient's name, if the mail goes to an adult on their behalf. */
  child?: string;
  specialDay?: string;
}

/** "Mum" is not who the sender is to the adult who reads a child's mail. */
export const signatureOf = ({ senderName, knownAs, child }: Addressing) => (!child && knownAs) || senderName;

/** "For your 19th birthday", "For Lily’s wedding day" or "For you". */
export function dedicationOf(
  { child, specialDay = '' }: Addressing,
  { birthday, isSpecial }: SendDay,
): string {
  const whose = child ? `${child}’s` : 'your';
  const special = isSpecial ? SPECIAL_DAYS.get(specialDay) : undefined;
  if (special) return `For ${special(whose)}`;
  if (birthday) return `For ${whose} ${birthday.age ? `${ordinal(birthday.age)} ` : ''}birthday`;
  return `For ${child ?? 'you'}`;
}

export const subjectOf = (addressing: Addressing, day: SendDay) =>
  `${dedicationOf(addressing, day)}, from ${signatureOf(addressing)}`;

/** The day that a package's next send is meant for. A planner's is the next that has something written for it. */
export function nextSendDay(planned: Stock, birthDates: BirthDates, recipientId: string, now: Date): SendDay {
  const filled = isPlanner(planned)
    ? unsentOccasions(planned, birthDates).find(({ at }) => at > now)
    : undefined;
  return intendedDay(planned.conditionTree, { birthDates, activatedAt: now }, recipientId, filled?.at ?? now);
}
