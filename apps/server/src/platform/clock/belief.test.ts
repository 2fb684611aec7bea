import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SimulatedHost } from '../../testing/simulated-host';
import { DAY, HOUR, MINUTE } from '../time';
import { afterLeap, Belief, firstMemory, type Memory, TOLERANCE_MS } from './belief';

const YEAR = 365 * DAY;
const START = '2027-01-10T12:00:00Z';

/** A process on a host of its own, storing and leaping as `VaultClock` does, but into `vault`. */
function startProcess(vault: { memory?: Memory } = {}, host = new SimulatedHost(START)) {
  let belief: Belief;
  function store() {
    if (vault.memory) belief.follow(vault.memory);
    const memory = structuredClone(belief.read());
    vault.memory = memory.doubt && belief.doubtLeftMs(memory) === 0 ? afterLeap(memory) : memory;
    belief.follow(vault.memory);
  }
  function restart(downMs: number) {
    host.stayDown(downMs);
    belief = new Belief(host, vault.memory ?? firstMemory(host.time()));
    store();
  }
  restart(0);
  return {
    host,
    restart,
    run(milliseconds: number) {
      belief.read();
      void host.run(milliseconds);
      store();
    },
    isInDoubt: () => belief.read().doubt !== undefined,
    /** How far the believed time is ahead of the true time. */
    lead: () => belief.now() - host.trueTime,
  };
}

describe('while running', () => {
  test.each([
    ['20 years ahead', 20 * YEAR, 3 * DAY],
    ['a day ahead', DAY, 3 * DAY],
    ['a year behind', -YEAR, 3 * DAY],
    ['23 hours ahead', 23 * HOUR, 10 * MINUTE],
    ['a minute behind', -MINUTE, 10 * MINUTE],
  ])('a clock %s is believed only once it has held', (_, errorMs, holdMs) => {
    const server = startProcess();
    server.host.errorMs = errorMs;
    server.run(holdMs - 1);
    expect([server.isInDoubt(), server.lead()]).toEqual([true, 0]);
    server.run(1);
    expect([server.isInDoubt(), server.lead()]).toEqual([false, errorMs]);
  });

  test('doubt ends the moment that the clock comes back, and the next jump starts from nothing', () => {
    const server = startProcess();
    for (let round = 0; round < 3; round++) {
      server.host.errorMs = 20 * YEAR;
      server.run(2 * DAY);
      server.host.errorMs = 0;
      expect([server.isInDoubt(), server.lead()]).toEqual([false, 0]);
    }
  });

  test('steps too small to notice do not add up', () => {
    const server = startProcess();
    for (let step = 0; step < 5000; step++) {
      server.host.errorMs += 5000;
      server.run(5000);
      expect(server.lead()).toBeLessThanOrEqual(TOLERANCE_MS + 1);
    }
  });

  test('a sound clock that drifts for a year is never doubted', () => {
    const server = startProcess();
    for (let day = 0; day < 365; day++) {
      void server.host.run(DAY);
      server.host.errorMs += 4000;
      expect(server.isInDoubt()).toBe(false);
    }
  });

  test('a night’s suspension is believed after ten minutes', () => {
    const server = startProcess();
    server.host.sleep(8 * HOUR);
    expect(server.lead()).toBe(-8 * HOUR);
    server.run(10 * MINUTE);
    expect(server.lead()).toBe(0);
  });
});

describe('across restarts', () => {
  test('a gap of a day is an outage, and a longer one is doubted', () => {
    const server = startProcess();
    server.restart(DAY);
    expect(server.lead()).toBe(0);
    server.run(HOUR);
    server.restart(DAY + 1);
    expect([server.isInDoubt(), server.lead()]).toEqual([true, -DAY - 1]);
  });

  test('a start under a wrong clock, after a short outage, is over once the clock is corrected', () => {
    const server = startProcess();
    server.host.errorMs = 20 * YEAR;
    server.restart(2 * HOUR);
    server.restart(MINUTE);
    server.host.errorMs = 0;
    server.run(5000);
    expect([server.isInDoubt(), server.lead()]).toEqual([false, 0]);
  });

  test('a restart does not end a doubt', () => {
    const server = startProcess();
    server.host.errorMs = 5 * HOUR;
    server.run(MINUTE);
    server.restart(30_000);
    expect([server.isInDoubt(), server.lead()]).toEqual([true, -30_000]);
  });

  test('a crash loop whose clock gains 23 hours at each start gains them once', () => {
    const server = startProcess();
    for (let start = 0; start < 500; start++) {
      server.host.errorMs += 23 * HOUR;
      server.restart(5000);
      server.run(30_000);
      expect(server.lead()).toBeLessThanOrEqual(23 * HOUR);
    }
  });

  test('a crash loop on a right clock keeps time', () => {
    const server = startProcess();
    for (let start = 0; start < 500; start++) {
      server.restart(MINUTE);
      server.run(5000);
      expect(server.lead()).toBe(0);
    }
  });

  test('a machine that is off at night gets over a long outage', () => {
    const server = startProcess();
    server.restart(YEAR);
    for (let day = 0; day < 9; day++) {
      expect(server.isInDoubt()).toBe(true);
      server.run(8 * HOUR);
      server.restart(16 * HOUR);
    }
    server.run(10 * MINUTE);
    expect(server.lead()).toBe(0);
  });
});

describe('with two processes', () => {
  function runBoth(servers: ReturnType<typeof startProcess>[], milliseconds: number) {
    for (let left = milliseconds; left > 0; left -= 5000) for (const server of servers) server.run(5000);
  }

  test('a wrong clock is never believed while a right one runs beside it', () => {
    const vault = {};
    const [right, wrong] = [startProcess(vault), startProcess(vault)];
    wrong.host.errorMs = 2 * HOUR;
    runBoth([right, wrong], HOUR);
    expect([right.isInDoubt(), wrong.isInDoubt(), right.lead(), wrong.lead()]).toEqual([false, true, 0, 0]);
  });

  test('both come out of a long outage at the same time', () => {
    const vault = {};
    const servers = [startProcess(vault), startProcess(vault)];
    for (const server of servers) server.restart(YEAR);
    runBoth(servers, 3 * DAY);
    expect(servers.map((server) => server.lead())).toEqual([0, 0]);
  });
});

test('whatever the clock does, under three days of running it gains at most a day, and a day more every ten minutes', () => {
  const span = fc.oneof(...[MINUTE, HOUR, DAY, 30 * YEAR].map((max) => fc.integer({ min: 0, max })));
  const event = fc.record({
    jumpMs: fc.oneof(
      fc.constant(0),
      span,
      span.map((ms) => -ms),
    ),
    downMs: fc.option(span),
    runMs: fc.oneof(...[10_000, 11 * MINUTE, HOUR].map((max) => fc.integer({ min: 0, max }))),
  });
  const property = fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
    const server = startProcess();
    let [ranMs, mostErrorMs] = [0, 0];
    for (const { jumpMs, downMs, runMs } of events) {
      server.host.errorMs += jumpMs;
      if (downMs !== null) server.restart(downMs);
      server.run(runMs);
      ranMs += runMs;
      mostErrorMs = Math.max(mostErrorMs, server.host.errorMs);
      const bound = Math.min(mostErrorMs, DAY + (DAY * ranMs) / (10 * MINUTE));
      expect(server.lead()).toBeLessThanOrEqual(bound + TOLERANCE_MS);
    }
    server.host.errorMs = 0;
    server.run(3 * DAY);
    expect([server.isInDoubt(), server.lead()]).toEqual([false, 0]);
  });
  fc.assert(property, { seed: 2045, numRuns: 1000 });
});
