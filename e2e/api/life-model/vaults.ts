// Two vaults for one history: the pure stages alone, and the real server. Each has a package on an event and one on a silence.
import { allOf, eventCondition, silenceCondition } from '@sealpost/conditions';
import { changePackage, type PackageChange, type Progress } from '@sealpost/contract';
import type { CheckIn } from '@sealpost/server/features/accounts/check-in-tables';
import { heard, mailedOut, stepped } from '@sealpost/server/features/check-ins/stages';
import type { Outage } from '@sealpost/server/features/check-ins/tables';
import { confirmedEvents, inLineWith, reported } from '@sealpost/server/features/events/holds';
import type { EventReport } from '@sealpost/server/features/events/tables';
import { afterWarningTry, waitAfterLeap, waitStepped } from '@sealpost/server/features/verification/stages';
import { onLeap } from '@sealpost/server/workflows/operations/leap';
import { confirmEventAs, leaveForEvent } from '../../support/events';
import { linkIn } from '../../support/mail';
import { addressOf, scheduleFor } from '../../support/sending';
import { DAY, START, startWorld } from '../../support/world';

export interface Terms {
  holdDays: number;
  delayDays: number;
  months: number;
}

/** Moments, in milliseconds. */
export interface Seen {
  warnings: number[];
  checkIns: number[];
  eventSends: number[];
  silenceSends: number[];
}

export interface Vault {
  confirm(): Promise<unknown>;
  /** Each of these is a use of the account. */
  act(move: 'unlock' | 'stop' | 'pause' | 'resume'): Promise<unknown>;
  away(until: number): Promise<unknown>;
  setMail(isUp: boolean): void;
  runUntil(moment: number): Promise<unknown>;
  downUntil(moment: number): Promise<unknown>;
  seen(): Promise<Seen>;
  close(): Promise<unknown>;
}

/** How a server finds that it has been down. */
const leapTo = (moment: number, from: Date) => ({
  byMs: moment - Number(from),
  to: new Date(moment),
  doubtedSince: new Date(moment),
});

export async function pureVault({ holdDays, delayDays, months }: Terms): Promise<Vault> {
  let now = new Date(START);
  let mailIsUp = true;
  const outages: Outage[] = [];
  let mailWentDownAt = now;
  const seen: Seen = { warnings: [], checkIns: [], eventSends: [], silenceSends: [] };
  const event = eventCondition({ confirmerIds: ['ana'], holdDays, delayDays });
  const active = {
    state: 'active' as const,
    activatedAt: now,
    evaluatedUntil: null,
    onceSent: false,
    manualAt: null,
    quorumAt: null,
    deathConfirmed: false,
    events: [],
    silentAt: null,
    occurrence: 0,
    itemIds: ['letter'],
    sentItemIds: [],
    repeatContents: 'everything' as const,
  };
  let onEvent: Progress = { ...active, conditionTree: allOf(event) };
  let onSilence: Progress = { ...active, conditionTree: allOf(silenceCondition({ months })) };
  let report: EventReport | undefined;
  let checkIn = heard(
    { ownerId: '', months: 6, awayUntil: null, activeAt: now, quietSince: now } as CheckIn,
    now,
    now,
  );
  let awaitsMail = false;

  function change(
    planned: Progress,
    kind: PackageChange['kind'] & ('time' | 'pause' | 'resume'),
    sends: number[],
  ) {
    const { after, sentItemIds } = changePackage(planned, { kind }, {}, now);
    if (sentItemIds) sends.push(Number(now));
    return after;
  }

  /** Does all that is due, and gives the next moment at which anything is. */
  function settle(): number {
    for (let before; before !== report;) {
      before = report;
      if (report?.nextStepAt && report.nextStepAt <= now) report = waitStepped(report, now);
      if (mailIsUp && (report?.stage === 'warning' || report?.stage === 'last_reminder')) {
        seen.warnings.push(Number(now));
        report = afterWarningTry(report, { outcome: 'accepted', failures: 0, last: true, waitedMs: 0 }, now);
      }
    }
    onEvent = change(
      { ...onEvent, events: confirmedEvents(report ? [report] : []) },
      'time',
      seen.eventSends,
    );

    if (mailIsUp && checkIn.nextStepAt && checkIn.nextStepAt <= now) {
      const step = stepped(
        checkIn,
        { awaitsDeath: false, silences: onSilence.silentAt ? [] : [months] },
        outages,
        now,
      );
      [checkIn, awaitsMail] = [step.after, step.asksOwner === true];
      if (step.metMonths) onSilence = change({ ...onSilence, silentAt: now }, 'time', seen.silenceSends);
    }
    if (awaitsMail && mailIsUp) {
      seen.checkIns.push(Number(now));
      [checkIn, awaitsMail] = [mailedOut(checkIn, now), false];
    }
    const isDelayed = report?.stage === 'confirmed' && onEvent.state === 'active';
    const moments = [
      report?.nextStepAt,
      mailIsUp && checkIn.nextStepAt,
      isDelayed && Number(report?.waitingUntil) + delayDays * DAY,
    ];
    return Math.min(...moments.filter(Boolean).map(Number));
  }

  function use(choices: Partial<CheckIn> = {}) {
    [checkIn, awaitsMail] = [heard({ ...checkIn, ...choices }, now, now), false];
    settle();
  }

  return {
    async confirm() {
      const word = {
        id: '',
        ownerId: '',
        packageId: '',
        nodeId: event.id,
        confirmedBy: 'ana',
        waitingDays: holdDays,
      };
      report ??= reported(word, onEvent.state === 'active', now);
      settle();
    },
    async act(move) {
      if (move === 'stop') report = undefined;
      if (move === 'pause' || move === 'resume') {
        onEvent = change(onEvent, move, seen.eventSends);
        report &&= inLineWith(report, move === 'resume');
      }
      use();
    },
    away: async (until) => use({ awayUntil: new Date(until) }),
    setMail(isUp) {
      if (isUp) outages.push({ startedAt: mailWentDownAt, endedAt: now });
      [mailIsUp, mailWentDownAt] = [isUp, now];
    },
    async runUntil(moment) {
      for (let next = settle(); next < moment; next = settle()) now = new Date(next);
      now = new Date(moment);
      settle();
    },
    async downUntil(moment) {
      outages.push({ startedAt: now, endedAt: new Date(moment) });
      if (report?.stage !== 'confirmed') report &&= waitAfterLeap(report, leapTo(moment, now));
      now = new Date(moment);
      settle();
    },
    seen: async () => seen,
    close: async () => undefined,
  };
}

export async function realVault({ holdDays, delayDays, months }: Terms): Promise<Vault> {
  const world = await startWorld();
  const owner = await world.newOwner();
  const maya = await owner.addPerson('Maya');
  const raj = await owner.addPerson('Raj');
  const onEvent = await leaveForEvent(owner, { recipient: maya, confirmers: [raj], holdDays, delayDays });
  const { ana } = await scheduleFor(owner, allOf(silenceCondition({ months })));
  await world.settle();
  const mailed = (address: string, kind: 'hold' | 'here') =>
    world.mailbox.to(address).flatMap((mail) => (linkIn(mail, kind) ? Number(mail.sentAt) : []));
  // A send counts from its first try, whether or not the mail server was there to take it.
  const sends = (address: string) =>
    world.mailbox.attempts
      .filter(({ to }) => to === address)
      .slice(0, 1)
      .map(({ at }) => Number(at));

  return {
    confirm: () => confirmEventAs(world, raj).then(world.settle),
    async act(move) {
      const vault = await owner.signInAgain();
      const latest = await owner.latest(onEvent);
      if (move === 'stop') await vault.events.stop(latest, latest.conditionTree.children[0]?.id ?? '');
      else if (move !== 'unlock') await vault.packages[move](latest, { sendAtOnce: true });
      await world.settle();
    },
    away: async (until) =>
      (await owner.signInAgain()).events.setCheckIns({ awayUntil: new Date(until).toISOString() }),
    setMail: (isUp) => void (world.mailbox.unreachable = !isUp),
    runUntil: (moment) => world.advanceTo(new Date(moment)),
    async downUntil(moment) {
      const { context } = world;
      await context.db.transaction((tx) => onLeap(context, tx, leapTo(moment, world.clock.now())));
      await world.outageUntil(new Date(moment));
    },
    async seen() {
      await world.settle();
      const [eventSends, silenceSends] = [sends(addressOf(maya)), sends(addressOf(ana))];
      return {
        warnings: mailed(owner.email, 'hold'),
        checkIns: mailed(owner.email, 'here'),
        eventSends,
        silenceSends,
      };
    },
    close: () => world.close(),
  };
}
