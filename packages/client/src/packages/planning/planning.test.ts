import {
  ageCondition,
  allOf,
  anyOf,
  dateCondition,
  deathCondition,
  manualCondition,
  nowCondition,
  recurringCondition,
} from '@sealpost/conditions';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Item, Package, Person } from '../../vault/contents';
import { nextSends } from '../outlook';
import { packageDraftSchema } from '../actions';
import { renamed, splitByRecipient } from './handover';
import { namesOf } from './names';
import {
  newPlan,
  packagePlanSchema,
  packagesOf,
  planOfCopy,
  stepsOf,
  withAnswers,
  withItems,
  withOneEach,
  withPart,
  withPlanned,
  withRecipients,
  withTemplate,
  type PackagePlan,
} from './plan';
import { plannerOf, progressWords, shortageOfItems } from './planner';
import {
  beforeDeleting,
  beforePausing,
  beforeSendingAtOnce,
  beforeSendNow,
  sendsOnActivation,
} from './questions';
import { TEMPLATE_IDS, type TemplateId } from './templates';
import { soonestFirst, upcomingStops } from './upcoming';

const now = new Date('2027-01-10T12:00:00Z');
const TORONTO = 'America/Toronto';
const reader = { timeZone: TORONTO };

const person = (name: string, more: Partial<Person> = {}) =>
  ({
    id: name,
    name,
    email: `${name}@example.com`,
    careOfId: null,
    birthDate: null,
    timeZone: TORONTO,
    ...more,
  }) as Person;

const maya = person('Maya', { birthDate: '2020-05-17' });
const leo = person('Leo', { birthDate: '2020-02-29', timeZone: 'Australia/Sydney' });
const people = [
  maya,
  leo,
  person('Ma', { timeZone: 'Asia/Kolkata' }),
  person('Noor', { birthDate: '2001-01-10' }),
  person('Lola', { birthDate: '--02-11', timeZone: 'Asia/Manila' }),
  person('Ana', { isVerifier: true }),
  person('Raj', { isVerifier: true }),
];
const peopleById = new Map(people.map((one) => [one.id, one]));
const itemsById = new Map(['album', 'letter'].map((id) => [id, {}]));

const planFor = (template: TemplateId, ...ids: string[]) => withTemplate(newPlan(ids), template);
const made = (plan: PackagePlan, at = now) => packagesOf(plan, { people, peopleById, itemsById }, at);
const itemsIn = (plan: PackagePlan) => made(plan).map(({ itemIds }) => itemIds);

const saved = (more: Partial<Package>) =>
  ({
    ...made(planFor('manual', 'Maya'))[0],
    itemIds: ['letter'],
    sentItemIds: [],
    state: 'active',
    activatedAt: now.toISOString(),
    evaluatedUntil: null,
    manualAt: null,
    quorumAt: null,
    events: [],
    onceSent: false,
    occurrence: 0,
    ...more,
  }) as Package;
const firstSends = (plan: PackagePlan, at = now) =>
  made(plan, at).map((draft) =>
    nextSends(
      saved({ ...draft, itemIds: ['letter'], activatedAt: null }),
      peopleById,
      at,
      1,
    )[0]?.toISOString(),
  );

const on = (date: string) => dateCondition({ date, time: '09:00', timeZone: TORONTO });
const monthly = recurringCondition({
  frequency: 'monthly',
  startDate: '2027-02-01',
  time: '09:00',
  timeZone: TORONTO,
});
const mayaAt = (years: number) => ageCondition({ recipientId: 'Maya', years, timeZone: TORONTO });

describe('templates', () => {
  test('“When they grow up” makes one package a child, on their own birthday and clock', () => {
    const plan = planFor('grow-up', 'Maya', 'Leo');
    expect(made(plan).map(({ name }) => name)).toEqual(['For Maya at 18', 'For Leo at 18']);
    expect(firstSends(plan)).toEqual(['2038-05-17T13:00:00.000Z', '2038-02-27T22:00:00.000Z']);
    expect(firstSends(withAnswers(plan, { age: 21 }))[0]).toBe('2041-05-17T13:00:00.000Z');
  });

  test('a child gets their own items, then the shared ones, and never a sibling’s', () => {
    const shared = { ...planFor('grow-up', 'Maya', 'Leo'), itemIds: ['album', 'deleted'] };
    const plan = withPart(shared, 'Leo', { itemIds: ['letter', 'album'] });
    expect(made(plan).map(({ itemIds }) => itemIds)).toEqual([['album'], ['letter', 'album']]);
  });

  test('shared items stay shared while a sibling is unticked, and what is added meanwhile is not', () => {
    const alone = withRecipients(withItems(planFor('grow-up', 'Maya', 'Leo'), ['album']), ['Maya']);
    const added = withItems(alone, ['album', 'letter']);
    expect(itemsIn(added)).toEqual([['album', 'letter']]);
    const both = withRecipients(added, ['Maya', 'Leo']);
    expect(itemsIn(both)).toEqual([['album', 'letter'], ['album']]);
    expect(itemsIn(withItems(both, []))).toEqual([['letter'], []]);
  });

  test('another template keeps the items, and never shares one child’s with a sibling', () => {
    const lone = withItems(planFor('grow-up', 'Maya'), ['album', 'letter']);
    for (const template of TEMPLATE_IDS) {
      expect(itemsIn(withTemplate(lone, template))).toEqual([['album', 'letter']]);
    }
    const two = withItems(withItems(planFor('grow-up', 'Maya', 'Leo'), ['album']), ['letter'], 'Leo');
    const together = withTemplate(two, 'manual');
    expect(itemsIn(together)).toEqual([['album']]);
    expect(itemsIn(withTemplate(together, 'birthday'))).toEqual([['album'], ['letter', 'album']]);
  });

  test('a birthday surprise goes this very morning if there is still time, and otherwise next year', () => {
    const plan = planFor('birthday', 'Noor');
    expect(firstSends(plan)).toEqual(['2027-01-10T14:00:00.000Z']);
    expect(firstSends(plan, new Date('2027-01-10T14:00:00Z'))).toEqual(['2028-01-10T14:00:00.000Z']);
  });

  test('a surprise takes a time, can come every year, and needs no birth year', () => {
    const plan = withAnswers(planFor('birthday', 'Lola'), { time: '00:00' });
    expect(firstSends(plan)).toEqual(['2027-02-10T16:00:00.000Z']);
    const [yearly] = made(withAnswers(plan, { everyYear: true }));
    expect(nextSends(saved({ ...yearly, itemIds: ['letter'] }), peopleById, now, 3)).toHaveLength(3);
  });

  test('“Every birthday until…” gives each child their own ages and letters, and counts the room they need', () => {
    const plan = withPlanned(planFor('birthdays', 'Maya', 'Leo'), 'Leo', {
      itemIds: ['letter'],
      ties: { letter: 'age-10' },
    });
    const planners = made(plan).map((schedule) => ({ schedule }));
    expect(
      planners.map(({ schedule }) => progressWords(plannerOf(schedule, undefined, peopleById, now))),
    ).toEqual(['0 of 15 written', '1 of 15 written']);
    const shortageAt = (itemCount: number) =>
      shortageOfItems(planners, { plan: 'free', itemCount, people: peopleById }, now);
    expect([shortageAt(21), shortageAt(22)]).toEqual([undefined, { needed: 29, room: 28 }]);
  });

  test('“Every month” sends what is new, from the next 1st on the recipient’s clock', () => {
    const plan = planFor('monthly', 'Ma');
    expect(firstSends(plan)).toEqual(['2027-02-01T03:30:00.000Z']);
    expect(made(plan)[0]?.repeatContents).toBe('new');
  });

  test('“If I die” asks two of the verifiers and waits 14 days', () => {
    const [only] = made(planFor('death', 'Maya', 'Leo'));
    expect(only?.recipientIds).toEqual(['Maya', 'Leo']);
    expect(only?.conditionTree.children).toMatchObject([
      { kind: 'death', params: { verifierIds: ['Ana', 'Raj'], quorum: 2, waitingDays: 14 } },
    ]);
  });

  test('only the templates that need an answer ask when', () => {
    const asking = TEMPLATE_IDS.filter((id) => stepsOf(planFor(id)).includes('when'));
    expect(asking).toEqual(['death', 'anniversaries', 'day-to-come', 'open-when', 'monthly', 'blank']);
  });

  test('any template, for any people, gives each one valid draft that does not send at once', () => {
    const chosen = fc.shuffledSubarray([...peopleById.keys()]);
    fc.assert(
      fc.property(fc.constantFrom(...TEMPLATE_IDS), chosen, (template, ids) => {
        const plan = planFor(template, ...ids);
        const restored = packagePlanSchema.parse(JSON.parse(JSON.stringify(plan)));
        const drafts = made(restored);
        expect(drafts.flatMap(({ recipientIds }) => recipientIds)).toEqual(ids);
        expect(drafts.map(({ id }) => id)).toEqual(made(plan).map(({ id }) => id));
        for (const draft of drafts) {
          packageDraftSchema.parse(draft);
          // Someone already grown up is stopped by an error of its own.
          if (template !== 'grow-up') expect(sendsOnActivation(draft, peopleById, now)).toBe(false);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('one package each', () => {
  const both = saved({ recipientIds: ['Leo', 'Maya'], conditionTree: anyOf(mayaAt(18), on('2050-01-01')) });

  test('moves the birthday to each person, and leaves dates as they were', () => {
    const [first, second] = splitByRecipient(both, [leo, maya], now);
    expect(first).toMatchObject({ recipientIds: ['Maya'], conditionTree: both.conditionTree });
    expect(second?.conditionTree.children.map(({ params }) => params)).toEqual([
      { recipientId: 'Leo', years: 18, timeZone: 'Australia/Sydney' },
      { date: '2050-01-01', time: '09:00', timeZone: TORONTO },
    ]);
  });

  test('works on a plan too', () => {
    const plan = withOneEach(
      planFor('blank', 'Leo', 'Maya'),
      { ...both, name: 'For Leo and Maya' },
      peopleById,
    );
    expect(made(plan).map(({ name }) => name)).toEqual(['For Leo', 'For Maya']);
    expect(firstSends(plan)).toEqual(['2038-02-27T22:00:00.000Z', '2038-05-17T13:00:00.000Z']);
  });
});

describe('a copy for someone else', () => {
  const copyFor = (original: Package, id: string) => withRecipients(planOfCopy(original, peopleById), [id]);

  test('takes their name and their birthday', () => {
    const original = saved({ name: 'For Maya at 18', conditionTree: allOf(mayaAt(18)), itemIds: ['album'] });
    const plan = copyFor(original, 'Leo');
    expect(made(plan)).toMatchObject([{ name: 'For Leo at 18', recipientIds: ['Leo'], itemIds: ['album'] }]);
    expect(made(plan)[0]?.id).not.toBe(original.id);
    expect(firstSends(plan)).toEqual(['2038-02-27T22:00:00.000Z']);
  });

  test('of a birthday surprise takes their next birthday, whatever the year of the first', () => {
    const original = saved({ ...made(planFor('birthday', 'Noor'), new Date('2030-06-01'))[0] });
    expect(firstSends(copyFor(original, 'Lola'))).toEqual(['2027-02-11T01:00:00.000Z']);
  });

  test('keeps the birthday of someone who was never its recipient', () => {
    const original = saved({ recipientIds: ['Ana'], conditionTree: allOf(mayaAt(18)) });
    expect(firstSends(copyFor(original, 'Raj'))).toEqual(['2038-05-17T13:00:00.000Z']);
  });

  test('replaces only a whole name', () => {
    expect(renamed('Album for Al, and Al’s friends', 'Al', 'Jo')).toBe('Album for Jo, and Jo’s friends');
  });
});

describe('what is asked first', () => {
  const sendNow = (conditionTree: Package['conditionTree']) =>
    beforeSendNow(saved({ conditionTree }), { peopleById, itemsById: new Map() }, now, reader);

  test('a tap beside a repeat names the item that it uses, and is refused when none is left', () => {
    const queue = saved({ conditionTree: anyOf(monthly, manualCondition()), repeatContents: 'next' });
    const contents = { peopleById, itemsById: new Map([['letter', { title: 'Year one' } as Item]]) };
    expect(beforeSendNow(queue, contents, now, reader).question.message).toContain('This uses “Year one”');
    expect(() => beforeSendNow({ ...queue, sentItemIds: ['letter'] }, contents, now, reader)).toThrow(
      /already been sent/,
    );
  });

  test('Send now says that it sends, and to whom', () => {
    expect(sendNow(allOf(manualCondition()))).toMatchObject({
      move: 'send',
      question: { message: 'It goes to Maya straight away. An email can’t be called back.' },
    });
  });

  test('an early Send now says what is still awaited', () => {
    const { move, question } = sendNow(allOf(manualCondition(), mayaAt(18)));
    expect(move).toBe('approve');
    expect(question.message).toContain(
      'It still waits for:\n• Maya turns 18 (17 May 2038, 09:00 Toronto time)',
    );
  });

  test('with no Manual condition it offers today instead, once or as one extra send', () => {
    expect(sendNow(allOf(mayaAt(18))).question).toMatchObject({
      title: 'Send today instead of waiting?',
      message: expect.stringContaining('will not be sent again'),
    });
    expect(sendNow(allOf(monthly)).question.message).toContain('one extra send');
  });

  test('a send at once names the recipients', () => {
    const draft = saved({ recipientIds: ['Ana', 'Raj'], conditionTree: allOf(nowCondition()) });
    expect(sendsOnActivation(draft, peopleById, now)).toBe(true);
    expect(beforeSendingAtOnce('activate', [draft], peopleById).message).toContain(
      'to Ana and Raj straight away',
    );
  });

  test('pausing warns about death, and about skipped repeats where there are any', () => {
    expect(beforePausing(saved({})).message).toMatch(/holds it back after your death\.$/);
    expect(beforePausing(saved({ conditionTree: allOf(monthly) })).message).toContain('are skipped');
  });

  test('deleting says who loses what', () => {
    expect(beforeDeleting(saved({}), [], peopleById).message).toContain('Maya will never get it.');
    expect(beforeDeleting(saved({ state: 'delivered' }), [leo], peopleById).message).toMatch(
      /^The links already sent to Leo stop working\./,
    );
  });

  test('a long list of names is cut short', () => {
    expect(namesOf(people)).toBe('Maya, Leo and 5 others');
  });
});

describe('what is coming', () => {
  const afterDeath = allOf(deathCondition({ verifierIds: ['Ana'], quorum: 1, waitingDays: 14 }));
  const packages = [
    saved({ name: 'delivered', state: 'delivered' }),
    saved({ name: 'draft', state: 'draft', conditionTree: allOf(on('2027-01-11')) }),
    saved({ name: 'paused', state: 'paused', conditionTree: allOf(on('2027-01-12')) }),
    saved({ name: 'death', conditionTree: afterDeath }),
    saved({ name: 'at 18', conditionTree: allOf(mayaAt(18)) }),
    saved({ name: 'monthly', conditionTree: allOf(monthly) }),
  ];

  test('the list is soonest first, and only an active package has a date', () => {
    const names = soonestFirst(packages, peopleById).map(({ name }) => name);
    expect(names).toEqual(['monthly', 'at 18', 'death', 'paused', 'draft', 'delivered']);
  });

  test('the line of years shows a repeat’s first sends, and what has no date', () => {
    const { stops, undated } = upcomingStops(packages, peopleById, TORONTO);
    expect(stops.map(({ planned, year, goesOn }) => [planned.name, year, goesOn])).toEqual([
      ['monthly', 2027, false],
      ['monthly', 2027, false],
      ['monthly', 2027, true],
      ['at 18', 2038, false],
    ]);
    expect(undated.map(({ name }) => name)).toEqual(['paused', 'death']);
  });
});
