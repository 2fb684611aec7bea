// What the owner and the verifiers are told, held against the model.
import type { DeathStanding, VerifierStatus } from '@sealpost/contract';
import { expect } from 'vitest';
import { DAY } from '../../support/world';
import type { ModelPackage } from './model';

interface Mail {
  sentAt: Date;
  subject: string;
  text: string;
}

export const isReported = (models: ModelPackage[]) =>
  models.some((model) => model.waitEnded || (model.isLive && model.votes.length > 0));

export const isNeeded = (models: ModelPackage[], verifier: number) =>
  models.some(
    ({ isShort, terms, votes }) => isShort && terms.named.includes(verifier) && !votes.includes(verifier),
  );

export function checkApp(standing: DeathStanding, held: { id: string; model: ModelPackage }[]) {
  const told = (some: { packageId: string }[]) => some.map(({ packageId }) => packageId).sort();
  const where = (holds: (model: ModelPackage) => boolean) =>
    held.flatMap(({ id, model }) => (holds(model) ? id : [])).sort();
  expect(told(standing.sent), 'what the app says has gone').toEqual(
    where((model) => model.reportSends.length > 0),
  );
  expect(told(standing.deadlines), 'the waits that it shows').toEqual(
    where((model) => model.isLive && model.isWaiting),
  );
  expect(told(standing.shortfalls), 'what lacks its quorum').toEqual(where((model) => model.isShort));
}

export function checkPage(status: VerifierStatus, models: ModelPackage[], verifier: number) {
  expect(
    { ...status, anyNeeded: status.confirmationsNeeded > 0, waits: status.waitingUntil !== null },
    'a verifier’s page',
  ).toMatchObject({
    anyNeeded: models.some(({ isShort }) => isShort),
    waits: models.some(({ isLive, isWaiting }) => isLive && isWaiting),
    isNeeded: isNeeded(models, verifier),
    waitEnded: models.some(({ waitEnded }) => waitEnded),
    hasSent: models.some(({ reportSends }) => reportSends.length > 0),
  });
  if (status.canConfirm) expect(status.stage !== 'quiet', 'it tells of a report').toBe(isReported(models));
}

/** For warnings since the last thing that anyone did. One in the very instant of a send may come on either side of it. */
export function checkWhatHasGone(warnings: Mail[], reportSends: number[][]) {
  for (const { sentAt, text } of warnings) {
    if (reportSends.flat().includes(sentAt.getTime())) continue;
    const gone = reportSends.filter((times) => times.some((at) => at < sentAt.getTime())).length;
    expect(text).toMatch(
      gone > 0 ? new RegExp(`${gone} packages? ha\\w+ already been sent`) : /Nothing has been sent/,
    );
  }
}

/** No mail since the quorum gave the owner longer than they had. */
export function checkDeadlines(warnings: Mail[], { quorumSince = 0, confirmedAt = 0 }: ModelPackage) {
  for (const { sentAt, text } of warnings) {
    if (sentAt.getTime() <= quorumSince || sentAt.getTime() >= confirmedAt) continue;
    const [, deadline = ''] = /Unless you cancel within .+?, by (.+? UTC)/.exec(text) ?? [];
    expect(Date.parse(deadline), 'the deadline that the owner was given').toBeLessThanOrEqual(confirmedAt);
  }
}

/**
 * A verifier who is needed has been asked, unless they came by themselves. Reminders thin out, but no silence is much
 * longer than all the time before it.
 */
export function checkAsked(
  mails: Mail[],
  since: { reported: number; needed: number; answered: number },
  now: number,
) {
  const asked = mails.filter(({ subject }) => /^(A question|We still need your answer) about/.test(subject));
  const lastAsked = Math.max(since.answered, ...asked.map(({ sentAt }) => sentAt.getTime()));
  expect(lastAsked, 'a needed verifier is asked').toBeGreaterThanOrEqual(since.reported);
  const last = Math.max(lastAsked, since.needed);
  expect(now - last, 'and reminded').toBeLessThanOrEqual(last - since.reported + 9 * DAY);
}
