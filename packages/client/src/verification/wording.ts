import { countOf, formatList, formatMoment, type Reader } from '@sealpost/conditions';
import type { DeathStanding, Verification } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';
import { peopleWith } from '../packages/planning/names';
import type { Contents } from '../vault/contents';

export const quotedNames = (named: { name: string }[]) => formatList(named.map(({ name }) => `“${name}”`));

const packagesOf = (some: { packageId: string }[], { packagesById }: Contents) =>
  [...new Set(some.map(({ packageId }) => packageId))].flatMap((id) => packagesById.get(id) ?? []);

/** Whoever was first to confirm each of these reports. */
export const reportersOf = (reports: Verification[], { peopleById }: Contents) =>
  peopleWith([...new Set(reports.flatMap(({ confirmedBy }) => confirmedBy.slice(0, 1)))], peopleById);

export function whoReported(reports: Verification[], contents: Contents): string | undefined {
  const names = reportersOf(reports, contents).map(({ name }) => name);
  return names.length > 0 ? `${formatList(names)} made the report.` : undefined;
}

export function whatHasGone(reports: Verification[], contents: Contents): string {
  const gone = packagesOf(
    reports.filter(({ sends }) => sends > 0),
    contents,
  );
  if (gone.length === 0) return 'Nothing has been sent because of it.';
  return `${quotedNames(gone)} ${gone.length === 1 ? 'has' : 'have'} already been sent.`;
}

/** The head of the notice: the reports that stand or, if none does, those that await review. */
export function describeStanding(standing: DeathStanding, contents: Contents, reader: Reader) {
  const { reports, toReview, deadlines, sent } = standing;
  const shown = reports.length > 0 ? reports : toReview;
  const [next] = deadlines;
  const summary = [
    whoReported(shown, contents),
    whatHasGone(shown, contents),
    next &&
      `The ${deadlines.length > 1 ? 'next ' : ''}wait ends on ${formatMoment(new Date(next.at), reader)}`.replace(
        /\.?$/,
        '.',
      ),
  ]
    .filter(Boolean)
    .join(' ');
  if (reports.length === 0) {
    const ending = toReview.some(({ cancelledAt }) => cancelledAt) ? 'cancelled' : 'closed';
    return {
      title: `The report of your death is ${ending}`,
      summary,
      advice: 'It will send nothing now, and your verifiers have been told.',
    };
  }
  const revoking = sent.some(({ liveLinks }) => liveLinks > 0) ? ' You can then revoke what has gone.' : '';
  return {
    title: 'Your death has been reported',
    summary,
    advice: `If this is a mistake, cancel it now. That clears every answer and tells your verifiers.${revoking} Opening the app does not cancel it.`,
  };
}

/** Where one package's report stands, as a chip and as a sentence about what happens next. */
export function reportStanding(
  report: Verification,
  paused: boolean,
  reader: Reader,
): { label: string; tone: Tone; next: string } {
  const { state, cancellable, waitingUntil, quorum, confirmedBy } = report;
  const missing = quorum - confirmedBy.length;
  if (report.sends > 0 && !cancellable) {
    const links =
      report.liveLinks > 0
        ? `${countOf(report.liveLinks, 'link')} can be revoked.`
        : 'Every link is revoked.';
    return {
      label: 'Sent',
      tone: report.liveLinks > 0 ? 'error' : 'neutral',
      next: `It went after the wait. ${links}`,
    };
  }
  if (state === 'cancelled')
    return { label: 'Cancelled', tone: 'neutral', next: 'Its answers no longer count.' };
  if (state === 'rejected')
    return { label: 'Closed', tone: 'neutral', next: 'It was taken back, or not confirmed in time.' };
  if (state === 'confirmed') {
    const next = cancellable
      ? 'The wait is over. You can still cancel whatever has not been sent.'
      : 'The wait ended without a cancel.';
    return { label: 'Confirmed', tone: 'error', next };
  }
  if (waitingUntil) {
    const next = `Unless you cancel by ${formatMoment(new Date(waitingUntil), reader)}, your death counts as confirmed.`;
    return { label: 'Waiting', tone: 'error', next };
  }
  const pending = { label: 'Pending verification', tone: 'warning' } as const;
  if (paused) return { ...pending, next: 'No wait runs while the package is paused.' };
  if (missing > 0)
    return { ...pending, next: `${countOf(missing, 'more confirmation')} would start the wait.` };
  return { ...pending, next: 'The wait begins once our warning email to you has gone.' };
}
