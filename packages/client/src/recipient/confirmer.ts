import { type AskedEvent, eventRoutes } from '@sealpost/contract/events';
import { openEventNames, parseFragments, SealingError, type Key } from '@sealpost/sealing';
import type { TrustedVisit } from './visits';

export interface NamedEvent extends AskedEvent {
  /** Undefined if this link lacks the confirmer's secret, and empty if the owner gave the event no name. */
  name: string | undefined;
}

function nameOf({ packageId, nodeId, encNames }: AskedEvent, secrets: Key[]): string | undefined {
  for (const secret of secrets) {
    try {
      return new Map(openEventNames(secret, packageId, encNames)).get(nodeId) ?? '';
    } catch (error) {
      if (!(error instanceof SealingError)) throw error;
    }
  }
  return undefined;
}

export function actAsConfirmer(visit: TrustedVisit, pass: string) {
  const secrets = parseFragments(visit.fragment);
  const named = ({ events }: { events: AskedEvent[] }): NamedEvent[] =>
    events.map((event) => ({ ...event, name: nameOf(event, secrets) }));
  return {
    events: () => visit.call(eventRoutes.listAskedEvents, pass, {}).then(named),
    answer: ({ packageId, nodeId }: AskedEvent, hasHappened: boolean) =>
      visit.call(eventRoutes.answerEvent, pass, { body: { packageId, nodeId, hasHappened } }).then(named),
    mailLink: () => visit.call(eventRoutes.mailEventLink, pass, {}),
  };
}
