import { expect, test } from 'vitest';
import { deletionOutlook } from './deletion';

const people = ['Ana', 'Ben', 'Cy', 'Di', 'Ed'];
const peopleById = new Map(people.map((name) => [name, { name }]));
const holder = (name, state, more = {}) => ({
  name,
  state,
  itemIds: ['it', 'other'],
  sentItemIds: [],
  recipientIds: ['Ana'],
  ...more,
});
const outlook = (...packages) => deletionOutlook({ id: 'it' }, { packages, peopleById });

test('an item in no package only warns that deleting is final', () => {
  expect(outlook(holder('Other', 'active', { itemIds: ['other'] }))).toEqual({
    blockedBy: undefined,
    consequences: ['This can’t be undone.'],
  });
});

test('it names who will not get the item, whose links lose it, and the drafts', () => {
  const { consequences } = outlook(
    holder('Birthday', 'paused', { recipientIds: people }),
    holder('Holiday', 'delivered', { sentItemIds: ['it'], recipientIds: ['Ana', 'Ben'] }),
    holder('Someday', 'draft'),
  );
  expect(consequences).toEqual([
    'Ana, Ben, Cy and 2 other people will not get it with “Birthday”.',
    'Ana and Ben can no longer open it from the links already sent for “Holiday”.',
    'It is taken out of “Someday”.',
    'This can’t be undone.',
  ]);
});

test('only a live package blocks deleting its last item', () => {
  const only = { itemIds: ['it'] };
  expect(outlook(holder('A', 'draft', only), holder('B', 'delivered', only)).blockedBy).toBeUndefined();
  expect(outlook(holder('C', 'active', only)).blockedBy.name).toBe('C');
});
