import { z } from 'zod';
import { isBirthDate } from '../time/birth-dates';
import { FIRST_DATE, isCalendarDate, LAST_DATE } from '../time/calendar';
import { isTimeZone } from '../time/zones';

export const CONDITION_LIMITS = {
  /** Levels of groups, the root included. */
  depth: 3,
  conditions: 10,
  verifiers: 50,
  age: { min: 1, max: 120 },
  waitingDays: { min: 1, max: 90, usual: 14 },
  delayDays: { min: 0, max: 3650 },
  confirmers: 50,
  eventName: 80,
  holdDays: { min: 0, max: 30, usual: 3 },
  silentMonths: { min: 3, max: 24 },
  /** After a silence, the days in which someone can still say that the owner is alive. */
  lookInDays: 30,
} as const;

export const calendarDateSchema = z
  .string()
  .refine(
    isCalendarDate,
    `Enter a real date between ${FIRST_DATE.slice(0, 4)} and ${LAST_DATE.slice(0, 4)}.`,
  );

export const birthDateSchema = z
  .string()
  .refine(
    isBirthDate,
    `Enter a real day and month, and a year from ${FIRST_DATE.slice(0, 4)} if you know it.`,
  );

export const timeZoneSchema = z.string().refine(isTimeZone, 'Choose a time zone from the list.');

// The schema checks shape alone, so that a draft with problems can be saved and explained.
// These wider bounds only turn away what no editor could have made.
const MOST_LEVELS = 6;
const MOST_NODES = 64;

const id = z.string().min(1).max(64);
const text = z.string().max(64);
const count = z.number().int().min(-1000).max(100_000);
const noParams = z.object({});

const conditionOf = <Kind extends string, Params extends z.ZodType>(kind: Kind, params: Params) =>
  z.object({ id, kind: z.literal(kind), params, children: z.array(z.never()) });

const conditionSchemas = [
  conditionOf('now', noParams),
  conditionOf('manual', noParams),
  conditionOf('date', z.object({ date: text, time: text, timeZone: text })),
  conditionOf('age', z.object({ recipientId: text, years: count, time: text.optional(), timeZone: text })),
  conditionOf('birthday', z.object({ recipientId: text, year: count, time: text, timeZone: text })),
  conditionOf(
    'birthdays',
    z.object({
      recipientId: text,
      time: text,
      timeZone: text,
      fromAge: count.optional(),
      toAge: count.optional(),
    }),
  ),
  conditionOf(
    'death',
    z.object({
      verifierIds: z.array(id).max(CONDITION_LIMITS.verifiers),
      quorum: count,
      waitingDays: count,
      delayDays: count.optional(),
    }),
  ),
  conditionOf(
    'event',
    z.object({
      /** Private, so only the owner's devices have it here. It is stored in the package's record. */
      name: z.string().max(CONDITION_LIMITS.eventName).optional(),
      confirmerIds: z.array(id).max(CONDITION_LIMITS.confirmers),
      holdDays: count.optional(),
      delayDays: count.optional(),
    }),
  ),
  conditionOf('silence', z.object({ months: count })),
  conditionOf(
    'recurring',
    z.object({
      frequency: z.enum(['weekly', 'monthly', 'yearly']),
      startDate: text,
      time: text,
      timeZone: text,
      endDate: text.optional(),
      lastDayOfMonth: z.boolean().optional(),
    }),
  ),
] as const;

export type Condition = z.infer<(typeof conditionSchemas)[number]>;
export type ConditionKind = Condition['kind'];
export type ConditionOf<Kind extends ConditionKind> = Extract<Condition, { kind: Kind }>;
export type GroupKind = 'and' | 'or';

export interface ConditionGroup {
  id: string;
  kind: GroupKind;
  params: Record<string, never>;
  children: ConditionNode[];
}

export type ConditionNode = Condition | ConditionGroup;
export type ConditionTree = ConditionGroup;

// Unrolled, not recursive: a deeply nested input is refused without walking down it.
function groupSchema(
  levels: number,
): z.ZodType<ConditionGroup, ConditionGroup> & z.core.$ZodTypeDiscriminable {
  const child: z.ZodType<ConditionNode, ConditionNode> = z.discriminatedUnion(
    'kind',
    levels > 1 ? [...conditionSchemas, groupSchema(levels - 1)] : conditionSchemas,
  );
  return z.object({
    id,
    kind: z.enum(['and', 'or']),
    params: noParams,
    children: z.array(child).max(MOST_NODES),
  });
}

const idsIn = (node: ConditionNode): string[] => [node.id, ...node.children.flatMap(idsIn)];

export const conditionTreeSchema: z.ZodType<ConditionTree, ConditionTree> = groupSchema(
  MOST_LEVELS,
).superRefine((tree, context) => {
  const ids = idsIn(tree);
  if (ids.length > MOST_NODES) context.addIssue(`A tree holds at most ${MOST_NODES} nodes.`);
  else if (new Set(ids).size < ids.length) context.addIssue('Every node needs an id of its own.');
});
