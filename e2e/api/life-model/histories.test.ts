// Seeded histories of confirmations, holds, pauses, check-ins, absences and outages, judged by the rules as an owner is told them.
import { monthsAfter } from '@sealpost/conditions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, START } from '../../support/world';
import { pureVault, realVault, type Terms, type Vault } from './vaults';

const { LIFE_RUNS = '60', LIFE_SERVER_RUNS = '1' } = process.env;

const MOVES = [
  'confirm',
  'confirm',
  'stop',
  'pause',
  'unlock',
  'away',
  'hours',
  'days',
  'days',
  'days',
  'outage',
  'short-outage',
  'mail-down',
] as const;
const terms = fc.record({
  holdDays: fc.constantFrom(0, 1, 3, 30),
  delayDays: fc.constantFrom(0, 20),
  months: fc.constantFrom(3, 4),
});
const history = fc.array(
  fc.record({ move: fc.constantFrom(...MOVES), size: fc.integer({ min: 1, max: 60 }) }),
  { minLength: 8, maxLength: 20, size: 'max' },
);
type History = { move: (typeof MOVES)[number]; size: number }[];

async function play(vault: Vault, { holdDays, delayDays, months }: Terms, moves: History) {
  let now = Date.parse(START);
  let [heardAt, awayUntil, isPaused, isEventSent, isSilenceSent] = [now, 0, false, false, false];
  /** When the standing confirmation was given, and from when its hold could run. */
  let word: { at: number; heldFrom: number } | undefined;
  const downtime: [from: number, until: number][] = [];
  const upBetween = (from: number, until: number) =>
    downtime.reduce((up, [a, b]) => up - Math.max(0, Math.min(b, until) - Math.max(a, from)), until - from);

  async function judge() {
    const { warnings, checkIns, eventSends, silenceSends } = await vault.seen();
    expect([eventSends.length, silenceSends.length].every((count) => count <= 1)).toBe(true);
    const [[eventAt], [silenceAt]] = [eventSends, silenceSends];
    if (eventAt !== undefined && !isEventSent) {
      isEventSent = true;
      expect({ isConfirmed: word !== undefined, isPaused }).toEqual({ isConfirmed: true, isPaused: false });
      const { at, heldFrom } = word ?? { at: Infinity, heldFrom: Infinity };
      // A pause after the hold has ended brings no new warning. One before it does, and the hold counts from that.
      const own = warnings.filter((moment) => moment >= at);
      const warnedAt = holdDays === 0 ? at : (own.find((moment) => moment >= heldFrom) ?? own[0] ?? Infinity);
      expect(eventAt).toBeGreaterThanOrEqual(warnedAt + (holdDays + delayDays) * DAY);
      if (holdDays > 0) expect(eventAt).toBeGreaterThanOrEqual(Math.max(...own) + DAY);
    }
    if (silenceAt !== undefined && !isSilenceSent) {
      isSilenceSent = true;
      const since = new Date(Math.max(heardAt, awayUntil)).toISOString();
      const monthsEnd = Date.parse(monthsAfter(since.slice(0, 10), months) + since.slice(10));
      const asked = checkIns.filter((moment) => moment > heardAt);
      expect(asked).toHaveLength(4);
      expect(Math.min(...asked)).toBeGreaterThan(awayUntil);
      expect(upBetween(Math.max(monthsEnd, ...asked), silenceAt)).toBeGreaterThanOrEqual(30 * DAY);
      expect(upBetween(Date.parse(since), silenceAt)).toBeGreaterThanOrEqual(
        monthsEnd - Date.parse(since) + 30 * DAY,
      );
      expect(upBetween(Math.min(...asked), silenceAt)).toBeGreaterThanOrEqual(60 * DAY);
    }
  }

  async function act(move: 'unlock' | 'stop' | 'pause' | 'resume') {
    heardAt = now;
    await vault.act(isEventSent ? 'unlock' : move);
    if (move === 'stop' && !isEventSent) word = undefined;
    if (move === 'pause' || move === 'resume') isPaused = move === 'pause' && !isEventSent;
    if (move === 'resume' && word) word.heldFrom = now;
    await judge();
  }

  for (const { move, size } of moves) {
    // Moves never share a moment, so that the order of mails and moves is plain from their times.
    await vault.runUntil((now += HOUR));
    await judge();
    if (move === 'confirm' && !isEventSent) {
      word ??= { at: now, heldFrom: now };
      await vault.confirm();
    }
    if (move === 'stop' || move === 'unlock') await act(move);
    if (move === 'pause') await act(isPaused ? 'resume' : 'pause');
    if (move === 'away') await vault.away((awayUntil = (heardAt = now) + size * 3 * DAY));
    if (move === 'hours' || move === 'days')
      await vault.runUntil((now += size * (move === 'days' ? DAY : HOUR)));
    if (move === 'outage' || move === 'short-outage') {
      downtime.push([now, (now += move === 'outage' ? size * DAY + HOUR : size * 20 * MINUTE)]);
      await vault.downUntil(now);
    }
    if (move === 'mail-down') {
      downtime.push([now, (now += size * HOUR)]);
      vault.setMail(false);
      await vault.runUntil(now);
      vault.setMail(true);
    }
    await judge();
  }

  if (isPaused) await act('resume');
  await vault.runUntil(Math.max(now, awayUntil) + (months + 3) * 31 * DAY);
  await judge();
  expect({ isEventSent, isSilenceSent }, 'Nothing is lost').toEqual({
    isEventSent: word !== undefined,
    isSilenceSent: true,
  });
}

test.each([
  ['the pure stages', pureVault, LIFE_RUNS],
  ['the real server', realVault, LIFE_SERVER_RUNS],
])('nothing goes early and nothing is lost, on %s', (_name, open, runs) =>
  fc.assert(
    fc.asyncProperty(terms, history, async (chosen, moves) => {
      const vault = await open(chosen);
      await play(vault, chosen, moves).finally(() => vault.close());
    }),
    { numRuns: Number(runs), seed: 2027, endOnFailure: open === realVault },
  ),
);
