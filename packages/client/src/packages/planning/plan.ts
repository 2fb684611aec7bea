// What an owner has chosen so far on the way to one or more new packages.
import { birthdayPeopleIn, conditionTreeSchema, type ConditionTree } from '@sealpost/conditions';
import { REPEAT_CONTENTS, TEXT_LIMITS, tiesOf, tiesSchema } from '@sealpost/contract';
import { newId } from '@sealpost/sealing';
import * as z from 'zod';
import type { Contents, Package, Person } from '../../vault/contents';
import type { PackageDraft } from '../actions';
import { automaticName } from './automatic-names';
import { onBirthdaysOf, renamed } from './handover';
import { namesOf, peopleWith } from './names';
import { TEMPLATE_IDS, TEMPLATES, type Occasion, type TemplateId } from './templates';

const PLAN_STEPS = ['template', 'who', 'what', 'when', 'review'] as const;
export type PlanStep = (typeof PLAN_STEPS)[number];

const ids = z.array(z.string());

/** What sets one package of a plan apart. Whatever is left out follows the template. */
const partSchema = z.object({
  /** Chosen early, so that saving twice never makes two packages. */
  packageId: z.string(),
  itemIds: ids,
  /** How its own and the shared items were arranged while it was the only package. */
  order: ids.optional(),
  ties: tiesSchema.optional(),
  name: z.string().optional(),
  conditionTree: conditionTreeSchema.optional(),
});

export const packagePlanSchema = z.object({
  step: z.enum(PLAN_STEPS),
  /** A step opened from the review leads straight back to it. */
  reviewed: z.boolean().optional(),
  /** Whose conditions the `when` step shows, when there are several packages. */
  whenPart: z.string().optional(),
  /** Whose items were last being chosen: a letter that a lock cut short must not go to another child. */
  pickingPart: z.string().optional(),
  template: z.enum(TEMPLATE_IDS),
  /** Takes the template's place, when the plan starts from other conditions. */
  source: z
    .object({
      name: z.string(),
      /** Who the name was written for. */
      madeFor: z.string(),
      conditionTree: conditionTreeSchema,
      /** Whose birthdays become each recipient's own. */
      birthdayIds: ids,
    })
    .optional(),
  recipientIds: ids,
  age: z.number(),
  time: z.string().optional(),
  everyYear: z.boolean().optional(),
  onlyAfterDeath: z.boolean().optional(),
  /** The items in every package. */
  itemIds: ids,
  ties: tiesSchema.optional(),
  note: z.string(),
  greeting: z.string(),
  specialDay: z.string().optional(),
  repeatContents: z.enum(REPEAT_CONTENTS),
  keyCards: z.boolean(),
  openingChosen: z.boolean().optional(),
  /** By person, and under `TOGETHER` for the one package that all recipients share. */
  parts: z.record(z.string(), partSchema),
});

export type PackagePlan = z.infer<typeof packagePlanSchema>;
type Part = z.infer<typeof partSchema>;

/** One of the packages that a plan makes. */
export interface PlannedPackage extends PackageDraft {
  id: string;
  /** Its key in the plan's parts. */
  part: string;
}

const TOGETHER = 'together';
const COMING_OF_AGE = 18;

const newPart = (): Part => ({ packageId: newId(), itemIds: [] });

export const withRecipients = (plan: PackagePlan, recipientIds: string[]): PackagePlan => ({
  ...plan,
  recipientIds,
  parts: {
    ...Object.fromEntries([TOGETHER, ...recipientIds].map((key) => [key, plan.parts[key] ?? newPart()])),
    // Someone who is unticked and ticked again still has what was chosen for them.
    ...plan.parts,
  },
});

export const withPart = (plan: PackagePlan, key: string, changes: Partial<Part>): PackagePlan => ({
  ...plan,
  parts: { ...plan.parts, [key]: { ...(plan.parts[key] ?? newPart()), ...changes } },
});

const withEveryPart = (plan: PackagePlan, changes: Partial<Part>): PackagePlan => ({
  ...plan,
  parts: Object.fromEntries(Object.entries(plan.parts).map(([key, part]) => [key, { ...part, ...changes }])),
});

const withoutOwnConditions = (plan: PackagePlan) => withEveryPart(plan, { conditionTree: undefined });

const itemsOf = (plan: PackagePlan, part?: Part) => [
  ...new Set([...(part?.order ?? []), ...(part?.itemIds ?? []), ...plan.itemIds]),
];

/** Whose package it is, when a plan of one each has a single recipient. */
const loneRecipientOf = (plan: PackagePlan) =>
  makesOneEach(plan) && plan.recipientIds.length === 1 ? plan.recipientIds[0] : undefined;

/** Sets the items of one part or, with none named, those that every package holds. */
export function withItems(plan: PackagePlan, itemIds: string[], key?: string): PackagePlan {
  const unarranged = withEveryPart(plan, { order: undefined });
  if (key) return withPart(unarranged, key, { itemIds });
  const lone = loneRecipientOf(plan);
  if (!lone) return { ...unarranged, itemIds };
  // What was shared stays shared. What is added for a lone child stays theirs alone when a sibling joins.
  const shared = itemIds.filter((id) => plan.itemIds.includes(id));
  const own = itemIds.filter((id) => !shared.includes(id));
  return withPart({ ...unarranged, itemIds: shared }, lone, { itemIds: own, order: itemIds });
}

/** Sets all that one planner holds. What it shared with the others becomes their own, so that they keep it. */
export function withPlanned(
  plan: PackagePlan,
  key: string,
  { itemIds, ties }: Pick<Part, 'itemIds' | 'ties'>,
): PackagePlan {
  const tied = withPart(plan, key, { ties });
  if (key === TOGETHER) return withItems(tied, itemIds);
  const parts = Object.entries(tied.parts).map(([other, part]): [string, Part] => [
    other,
    plan.recipientIds.includes(other) ? { ...part, itemIds: itemsOf(plan, part) } : part,
  ]);
  return withItems({ ...tied, itemIds: [], parts: Object.fromEntries(parts) }, itemIds, key);
}

/** What a template asks besides who it is for. The conditions follow, in place of any that were edited. */
export const withAnswers = (
  plan: PackagePlan,
  answers: Partial<Pick<PackagePlan, 'age' | 'time' | 'everyYear' | 'onlyAfterDeath'>>,
): PackagePlan => ({ ...withoutOwnConditions(plan), ...answers });

export function withTemplate(plan: PackagePlan, template: TemplateId): PackagePlan {
  if (template === plan.template) return plan;
  const { repeatContents = 'everything', age = plan.age } = TEMPLATES[template];
  const changed = {
    ...withoutOwnConditions(plan),
    template,
    repeatContents,
    age,
    source: undefined,
    specialDay: undefined,
  };
  const lone = loneRecipientOf(plan);
  if (!lone || makesOneEach(changed)) return changed;
  // It is still their one package. With siblings, a child's own items are kept out of a package for all.
  return withItems(withItems(changed, [], lone), itemsOf(plan, plan.parts[lone]));
}

export const newPlan = (recipientIds: string[] = [], itemIds: string[] = []): PackagePlan =>
  withRecipients(
    {
      step: 'template',
      template: 'blank',
      recipientIds: [],
      age: COMING_OF_AGE,
      itemIds,
      note: '',
      greeting: '',
      repeatContents: 'everything',
      keyCards: false,
      parts: {},
    },
    recipientIds,
  );

/** The same package for someone else, who is still to be chosen. */
export function planOfCopy(original: Package, people: Contents['peopleById']): PackagePlan {
  const { name, conditionTree, itemIds, note, greeting, repeatContents, recipientIds } = original;
  const { ties, specialDay, keyCards, openingChosen } = original;
  const source = {
    name,
    madeFor: namesOf(peopleWith(recipientIds, people)),
    conditionTree,
    birthdayIds: birthdayPeopleIn(conditionTree).filter((id) => recipientIds.includes(id)),
  };
  return {
    ...newPlan(),
    step: 'who',
    source,
    itemIds,
    ties,
    note,
    greeting,
    specialDay,
    repeatContents,
    keyCards,
    openingChosen,
  };
}

/** Turns a plan's one package into one for each recipient, on their own birthday. */
export function withOneEach(plan: PackagePlan, together: PackageDraft, people: Contents['peopleById']) {
  const { name, conditionTree, recipientIds } = together;
  const madeFor = namesOf(peopleWith(recipientIds, people));
  const source = { name, madeFor, conditionTree, birthdayIds: birthdayPeopleIn(conditionTree) };
  return { ...withoutOwnConditions(plan), source, ties: together.ties } satisfies PackagePlan;
}

export const makesOneEach = ({ source, template }: PackagePlan): boolean =>
  source ? source.birthdayIds.length > 0 : TEMPLATES[template].onBirthdays === true;

/** The steps after the choice of a template. Any plan can still be sent to `when` from its review. */
export const stepsOf = ({ source, template }: PackagePlan): PlanStep[] =>
  source || TEMPLATES[template].settled ? ['who', 'what', 'review'] : ['who', 'what', 'when', 'review'];

function suggestionFor({ source, template }: PackagePlan, occasion: Occasion, chosen?: ConditionTree) {
  const { name, tree } = TEMPLATES[template];
  if (!source) {
    const conditionTree = chosen ?? tree(occasion);
    return { name: automaticName(name, namesOf(occasion.recipients), conditionTree), conditionTree };
  }
  return {
    name: source.madeFor ? renamed(source.name, source.madeFor, namesOf(occasion.recipients)) : source.name,
    conditionTree: onBirthdaysOf(
      occasion.recipients[0],
      source.conditionTree,
      source.birthdayIds,
      occasion.now,
    ),
  };
}

/** The packages that a plan makes: none until someone is chosen. */
export function packagesOf(
  plan: PackagePlan,
  {
    people,
    peopleById,
    itemsById,
  }: Pick<Contents, 'people' | 'peopleById'> & { itemsById: ReadonlyMap<string, unknown> },
  now: Date,
): PlannedPackage[] {
  const { age, time, everyYear, onlyAfterDeath, note, greeting, repeatContents, keyCards, openingChosen } =
    plan;
  const [first, ...others] = peopleWith(plan.recipientIds, peopleById);
  if (!first) return [];

  function planned(key: string, recipients: [Person, ...Person[]]): PlannedPackage {
    const part = plan.parts[key] ?? newPart();
    const occasion = { recipients, people, age, time, everyYear, onlyAfterDeath, now };
    const suggested = suggestionFor(plan, occasion, part.conditionTree);
    const itemIds = itemsOf(plan, part).filter((id) => itemsById.has(id));
    return {
      id: part.packageId,
      part: key,
      name: part.name ?? [...suggested.name].slice(0, TEXT_LIMITS.title).join(''),
      conditionTree: part.conditionTree ?? suggested.conditionTree,
      recipientIds: recipients.map(({ id }) => id),
      itemIds,
      ties: tiesOf({ itemIds, repeatContents, ties: { ...plan.ties, ...part.ties } }),
      note,
      greeting,
      specialDay: plan.specialDay,
      repeatContents,
      keyCards,
      openingChosen,
    };
  }

  return makesOneEach(plan)
    ? [first, ...others].map((person) => planned(person.id, [person]))
    : [planned(TOGETHER, [first, ...others])];
}
