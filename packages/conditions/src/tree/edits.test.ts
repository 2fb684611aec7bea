import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allOf,
  anyOf,
  combineWith,
  conditionsIn,
  conditionTreeSchema,
  duplicateCondition,
  emptyTree,
  groupsIn,
  moveToGroup,
  peopleIn,
  removeNode,
  sameConditions,
  setGroupKind,
  shiftNode,
} from '..';
import { death, every, on, turns } from '../../test/family';
import { soundCondition } from '../../test/random-trees';
import { depthOf, nodesIn } from './walk';

const [a, b, c, d] = ['2031', '2032', '2033', '2034'].map((year) => on(`${year}-01-01`));
const shape = (node) =>
  node.kind === 'date'
    ? 'abcd'[Number(node.params.date[3]) - 1]
    : `${node.kind}(${node.children.map(shape).join(' ')})`;

test('combining makes a group only where the meaning needs one', () => {
  const either = anyOf(a, b);
  expect(shape(combineWith(allOf(a), a.id, 'or', b))).toBe('or(a b)');
  expect(shape(combineWith(either, a.id, 'or', c))).toBe('or(a c b)');
  expect(shape(combineWith(either, b.id, 'and', c))).toBe('or(a and(b c))');
  expect(shape(combineWith(either, either.id, 'and', c))).toBe('and(or(a b) c)');
});

test('a group left with one member dissolves', () => {
  const tree = anyOf(a, allOf(b, c));
  expect(shape(removeNode(tree, b.id))).toBe('or(a c)');
  expect(shape(removeNode(tree, a.id))).toBe('and(b c)');
  expect(shape(moveToGroup(tree, b.id, tree.id))).toBe('or(a c b)');
  expect(shape(moveToGroup(tree, a.id, tree.children[1].id))).toBe('and(b c a)');
});

test('an edit that cannot be made returns the same tree', () => {
  const died = death();
  const deep = anyOf(a, allOf(b, anyOf(c, died)));
  expect(combineWith(deep, c.id, 'and', d)).toBe(deep);
  expect(shiftNode(deep, a.id, -1)).toBe(deep);
  expect(duplicateCondition(deep, died.id)).toBe(deep);
  expect(moveToGroup(deep, deep.children[1].id, deep.children[1].children[1].id)).toBe(deep);
});

test('no sequence of edits breaks the limits, loses a condition or changes an earlier tree', () => {
  const step = fc.record({
    edit: fc.constantFrom(
      'combine',
      'combine',
      'combine',
      'combine',
      'duplicate',
      'move',
      'shift',
      'switch',
      'remove',
    ),
    first: fc.nat(),
    second: fc.nat(),
    kind: fc.constantFrom('and' as const, 'or' as const),
    condition: soundCondition,
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      let tree = emptyTree();
      for (const { edit, first, second, kind, condition } of steps) {
        const [before, frozen] = [tree, JSON.stringify(tree)];
        const node = nodesIn(tree)[first % nodesIn(tree).length];
        const group = groupsIn(tree)[second % groupsIn(tree).length];
        tree = {
          combine: () => combineWith(tree, node.id, kind, condition),
          duplicate: () => duplicateCondition(tree, node.id),
          move: () => moveToGroup(tree, node.id, group.id),
          shift: () => shiftNode(tree, node.id, kind === 'and' ? 1 : -1),
          switch: () => setGroupKind(tree, group.id, kind),
          remove: () => removeNode(tree, node.id),
        }[edit]();

        expect(JSON.stringify(before)).toBe(frozen);
        expect(conditionTreeSchema.safeParse(tree).success).toBe(true);
        expect(depthOf(tree)).toBeLessThanOrEqual(3);
        expect(conditionsIn(tree).length).toBeLessThanOrEqual(10);
        expect(
          groupsIn(tree)
            .slice(1)
            .every(({ children }) => children.length > 1),
        ).toBe(true);
        const lost = conditionsIn(before).filter((each) => !conditionsIn(tree).includes(each));
        expect(lost).toEqual(edit === 'remove' ? conditionsIn(node) : []);
      }
    }),
    { seed: 2027, numRuns: 150 },
  );
});

test('the people in a tree are its age subjects and verifiers, each once', () => {
  const tree = anyOf(turns('maya', 25), allOf(turns('maya', 18), death('maya raj')));
  expect(peopleIn(tree)).toEqual(['maya', 'raj']);
});

test('trees are the same whatever their ids and the order of their keys', () => {
  const repeat = every('monthly', '2027-01-31');
  const reordered = {
    ...repeat,
    id: 'other',
    params: Object.fromEntries(Object.entries(repeat.params).reverse()),
  };
  expect(sameConditions(allOf(repeat), allOf(reordered))).toBe(true);
  expect(sameConditions(allOf(a, b), anyOf(a, b))).toBe(false);
});

test('the schema takes a draft with problems, and refuses what no editor could make', () => {
  const accepts = (tree) => conditionTreeSchema.safeParse(tree).success;
  let abyss = allOf(a);
  for (let level = 0; level < 100_000; level++) abyss = allOf(abyss);
  expect(accepts(allOf(on('2027-02-30', '', 'Nowhere'), death('', 5), anyOf()))).toBe(true);
  expect(accepts(abyss)).toBe(false);
  expect(accepts(allOf(...Array.from({ length: 65 }, () => on('2030-01-01'))))).toBe(false);
  expect(accepts(allOf(a, a))).toBe(false);
  expect(accepts(a)).toBe(false);
  expect(accepts(allOf({ ...a, children: [b] }))).toBe(false);
});
