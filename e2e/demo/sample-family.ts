import {
  ageCondition,
  allOf,
  anyOf,
  birthdaysCondition,
  clockAt,
  daysAfter,
  deathCondition,
  eventCondition,
  manualCondition,
  recurringCondition,
  yearsAfter,
} from '@sealpost/conditions';
import { readFile } from 'node:fs/promises';
import type { World } from '../support/world';

const HOME = 'America/Toronto';

const LETTER = `Dear Maya,

You are asleep down the hall as I write this, with one sock on. Today you told me that the lake is "too big to have only one name".

By the time you read this you will be eighteen, and you will have opinions about everything. Keep them. Keep asking for more names for things, too.

This is the view from the dock, the summer you learned to swim.

All my love,
Mum`;

const BIRTHDAY_LETTERS = [
  [
    11,
    'You are 11',
    'Your great-grandmother crossed an ocean with one suitcase and a jar of yeast. We still bake with it.',
  ],
  [
    12,
    'You are 12',
    'I once broke a window and let my brother take the blame. Owning up took a week, and was worth it.',
  ],
  [
    13,
    'A teenager!',
    'At thirteen I was sure that everyone was looking at me. They were all thinking the same.',
  ],
  [16, 'You are 16', 'Be kind to whoever you fall for, and to yourself afterwards.'],
  [21, 'The last of these', 'I have loved every age that you have been.'],
] as const;

/** Sample data, dated from the world's clock so that Maya's 18th birthday is always the first delivery. */
export async function addSampleFamily(world: World) {
  const owner = await world.newOwner({
    name: 'Elena Rossi',
    email: 'elena@example.com',
    password: 'sealpost demo',
    passphrase: 'letters for later',
  });
  const today = clockAt(world.clock.now(), HOME).date;
  const born = (years: number, days: number) => daysAfter(yearsAfter(today, -years), -days);

  const jo = await owner.addPerson('Jo', { email: 'jo@example.com', isVerifier: true });
  const raj = await owner.addPerson('Raj', {
    email: 'raj@example.com',
    isVerifier: true,
    timeZone: 'Asia/Kolkata',
  });
  const maya = await owner.addPerson('Maya', {
    email: 'maya@example.com',
    knownAs: 'Mum',
    birthDate: born(7, 126),
  });
  const leo = await owner.addPerson('Leo', { careOfId: jo.id, knownAs: 'Mum', birthDate: born(0, 40) });

  await owner.vault.deputies.name(leo, jo);

  const letter = await owner.addMessage('On your 18th birthday', LETTER);
  const photo = await owner.addFile(
    'The lake.jpg',
    await readFile(new URL('../support/lake.jpg', import.meta.url)),
    'image/jpeg',
  );
  const forLeo = await owner.addMessage(
    'Your first weeks',
    'Dear Leo,\n\nYou came three weeks early, and have not waited for anyone since.',
  );
  const papers = await owner.addMessage(
    'Where the papers are',
    'The will is with the notary. The deeds are in the blue folder.',
  );

  const turns = ({ id }: { id: string }, years: number) =>
    ageCondition({ recipientId: id, years, timeZone: HOME });
  const death = () => deathCondition({ verifierIds: [jo.id, raj.id], quorum: 2, waitingDays: 14 });
  const anniversary = recurringCondition({
    frequency: 'yearly',
    startDate: `${yearsAfter(today, -12).slice(0, 4)}-06-14`,
    time: '09:00',
    timeZone: HOME,
  });

  await owner.activatePackage({
    name: 'For Maya at 18',
    greeting: 'Happy birthday, my little otter. Socks on, please.',
    itemIds: [letter.id, photo.id],
    recipientIds: [maya.id],
    conditionTree: allOf(turns(maya, 18)),
  });
  await owner.activatePackage({
    name: 'For Leo, when he is grown',
    itemIds: [forLeo.id, photo.id],
    recipientIds: [leo.id],
    conditionTree: anyOf(turns(leo, 25), allOf(turns(leo, 18), death())),
  });
  await owner.activatePackage({
    name: 'Our anniversary',
    itemIds: [photo.id],
    recipientIds: [jo.id],
    conditionTree: allOf(death(), anniversary),
  });
  await owner.activatePackage({
    name: 'Family papers',
    itemIds: [papers.id],
    recipientIds: [jo.id, raj.id],
    conditionTree: anyOf(death(), manualCondition()),
  });
  const forWedding = await owner.addMessage(
    'On your wedding day',
    'Dear Maya,\n\nEat something before the speeches, and dance with your brother.\n\nMum',
  );
  await owner.activatePackage({
    name: 'For Maya’s wedding',
    specialDay: 'wedding',
    itemIds: [forWedding.id],
    recipientIds: [maya.id],
    conditionTree: anyOf(
      eventCondition({ name: 'Maya’s wedding day', confirmerIds: [raj.id, maya.id] }),
      turns(maya, 35),
    ),
  });
  const ties: Record<string, string> = {};
  for (const [age, title, text] of BIRTHDAY_LETTERS)
    ties[(await owner.addMessage(title, `Dear Leo,\n\n${text}\n\nMum`)).id] = `age-${age}`;
  await owner.activatePackage({
    name: 'Birthday letters for Leo',
    itemIds: Object.keys(ties),
    ties,
    repeatContents: 'planned',
    recipientIds: [leo.id],
    conditionTree: allOf(
      birthdaysCondition({ recipientId: leo.id, time: '09:00', timeZone: HOME, fromAge: 11, toAge: 21 }),
    ),
  });
  await world.settle();
  return owner;
}
