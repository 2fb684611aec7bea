import fc from 'fast-check';
import { DAY, HOUR } from '../../support/world';
import { SHAPES } from './model';

const ROUNDS = 8;

const verifier = fc.nat(2);
const which = fc.nat(2);
const terms = fc
  .tuple(
    fc.subarray([0, 1, 2], { minLength: 1 }),
    fc.constantFrom(1, 1, 2, 2, 3),
    fc.constantFrom(1, 2, 5, 14, 30),
  )
  .map(([named, quorum, waitingDays]) => ({ named, quorum: Math.min(quorum, named.length), waitingDays }));

const act = <Kind extends string>(weight: number, kind: Kind) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), verifier, which, terms }),
});

const action = fc.oneof(
  act(18, 'confirm'),
  act(3, 'withdraw'),
  act(2, 'deny'),
  act(1, 'cancel in the app'),
  act(1, 'cancel by link'),
  act(1, 'edit the terms'),
  act(1, 'edit the note'),
  act(1, 'change an address'),
  act(3, 'pause or resume'),
  act(3, 'tap or take back'),
);

const plan = fc.record({ shape: fc.constantFrom(...SHAPES), day: fc.integer({ min: 1, max: 60 }), terms });

/** One owner's sequence: three packages, and what people do in each round. */
const sequence = fc.record({
  plans: fc.tuple(plan, plan, plan),
  rounds: fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), {
    minLength: ROUNDS,
    maxLength: ROUNDS,
  }),
});

const round = fc.record({
  mailIsDown: fc.nat(7).map((roll) => roll === 0),
  serverIsDown: fc.nat(3).map((roll) => roll === 0),
  lasts: fc.constantFrom(
    5 * HOUR,
    13 * HOUR,
    23 * HOUR,
    DAY,
    2 * DAY,
    4 * DAY + 7 * HOUR,
    13 * DAY + 2 * HOUR,
    20 * DAY,
    60 * DAY,
  ),
});

/** Owners who share one server, and so its clock and its outages. */
export function playFor(seed: number, owners: number) {
  return {
    rounds: fc.sample(fc.noBias(round), { seed, numRuns: ROUNDS }),
    sequences: fc.sample(fc.noBias(sequence), { seed, numRuns: owners }),
  };
}

export type Sequence = ReturnType<typeof playFor>['sequences'][number];
export type Action = Sequence['rounds'][number][number];
