import { namesOf, peopleWith, type Package } from '@sealpost/client';
import { conditionsOfKind, formatDay, formatMoment, type ConditionOf } from '@sealpost/conditions';
import { isLive, needsTap } from '@sealpost/contract';
import { router } from 'expo-router';
import { confirm, Notice, toast, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';

const titleOf = ({ params }: ConditionOf<'event'>) => params.name || 'The event';

function EventNotice({ planned, event }: { planned: Package; event: ConditionOf<'event'> }) {
  const vault = useVault();
  const reader = useReader();
  const people = useContents(({ peopleById }) => peopleById);
  const stop = useAction(async () => {
    const isSure = await confirm({
      title: 'Has it not happened?',
      message: 'The package goes back to waiting. Someone will have to tell us again when the day comes.',
      confirmLabel: 'Stop it',
    });
    if (!isSure) return;
    await vault.events.stop(planned, event.id);
    toast.success('Stopped. It waits for the day again.');
  });

  const confirmed = planned.events.find(({ nodeId }) => nodeId === event.id);
  if (!confirmed) {
    const confirmers = namesOf(peopleWith(event.params.confirmerIds, people));
    return needsTap(planned) ? (
      <Notice
        title={titleOf(event)}
      >{`We ask ${confirmers} about this only once you have tapped Send now.`}</Notice>
    ) : null;
  }
  const { confirmedBy, confirmedAt, holdEndsAt, isMet } = confirmed;
  const said = `${people.get(confirmedBy)?.name ?? 'Someone'} said on ${formatDay(new Date(confirmedAt), reader.timeZone)} that this has happened.`;
  const next = isMet
    ? 'It now counts.'
    : holdEndsAt
      ? `Unless you stop it, it counts from ${formatMoment(new Date(holdEndsAt), reader)}.`
      : `Your time to stop it begins when ${planned.state === 'paused' ? 'you resume' : 'our email to you has gone'}.`;
  return (
    <Notice
      kind={isMet ? 'info' : 'warning'}
      icon="flag"
      title={titleOf(event)}
      action={{ label: 'Not yet: stop it', disabled: stop.busy, onPress: () => void stop.run() }}
    >
      {`${said} ${next}`}
    </Notice>
  );
}

/** What has been said of a package's events, with the way to stop each. */
export const PackageEvents = ({ planned }: { planned: Package }) =>
  isLive(planned.state) &&
  conditionsOfKind(planned.conditionTree, 'event').map((event) => (
    <EventNotice key={event.id} planned={planned} event={event} />
  ));

/** For the list of packages: each one whose hold is running. */
export function HeldEvents() {
  const packages = useContents((contents) => contents.packages);
  return packages
    .filter(({ state, events }) => state === 'active' && events.some(({ isMet }) => !isMet))
    .map(({ id, name }) => (
      <Notice
        key={id}
        kind="warning"
        icon="flag"
        action={{ label: 'Check it', onPress: () => router.push(`/package/${id}`) }}
      >
        {`Someone says that the day for “${name}” has come. You can still stop it.`}
      </Notice>
    ));
}
