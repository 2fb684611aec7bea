// A longer run: DEATH_SEQUENCES=2000 npx vitest run e2e/api/death-model. DEATH_SEED picks where the seeds begin.
import { expect, test } from 'vitest';
import { DAY, startWorld } from '../../support/world';
import type { History } from './model';
import { startPlayer } from './player';
import { playFor } from './plays';

const OWNERS_A_SERVER = 10;
const SEQUENCES = Number(process.env.DEATH_SEQUENCES ?? 10);
const FIRST_SEED = Number(process.env.DEATH_SEED ?? 2);
const seeds = Array.from(
  { length: Math.ceil(SEQUENCES / OWNERS_A_SERVER) },
  (_, index) => FIRST_SEED + index,
);

const reached = { confirmed: 0, sent: 0, unsent: 0 };

test.for(seeds)(
  'random votes, cancels, edits and outages send what the rules say, and everyone is told the truth (seed %i)',
  { timeout: 600_000 },
  async (seed, { onTestFinished }) => {
    const { rounds, sequences } = playFor(seed, OWNERS_A_SERVER);
    const world = await startWorld();
    onTestFinished(() => world.close());
    const history: History = { outages: [], troubleUntil: -Infinity, mailDownFrom: [] };
    const players = [];
    for (const sequence of sequences)
      players.push({ sequence, ...(await startPlayer(world, sequence, history)) });

    // The last round is calm, and long enough for mail that was held up to leave.
    for (const [index, { mailIsDown, serverIsDown, lasts }] of [
      ...rounds,
      { mailIsDown: false, serverIsDown: false, lasts: 3 * DAY },
    ].entries()) {
      world.mailbox.unreachable = mailIsDown;
      await Promise.all(
        players.map(async ({ sequence, act }) => {
          for (const action of sequence.rounds[index] ?? []) await act(action);
        }),
      );
      const from = world.clock.now().getTime();
      // Hourly retries make a long mail outage slow to play, and it shows nothing that a short one does not.
      const to = from + (mailIsDown && !serverIsDown ? Math.min(lasts, DAY) : lasts);
      await (serverIsDown ? world.outageUntil : world.advanceTo)(new Date(to));
      if (mailIsDown) history.mailDownFrom.push(from);
      if (serverIsDown) history.outages.push([from, to]);
      if (serverIsDown || mailIsDown) history.troubleUntil = to;
      for (const { check } of players) await check(from, to, serverIsDown);
    }

    for (const { checkMail, models } of players) {
      checkMail();
      for (const { confirmedAt, sends } of models) {
        if (confirmedAt !== undefined) reached.confirmed++;
        reached[sends.length > 0 ? 'sent' : 'unsent']++;
      }
    }
  },
);

test('the runs reach confirmed deaths, sends, and packages that must stay unsent', async ({ annotate }) => {
  await annotate(JSON.stringify(reached));
  expect(Math.min(...Object.values(reached))).toBeGreaterThan(0);
});
