import { deputiesOf, mailAddressOf, type Person } from '@sealpost/client';
import { formatDay } from '@sealpost/conditions';
import type { AddressChangeRow } from '@sealpost/contract/deputies';
import { Button, Column, confirm, Notice, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';

/** A change that a deputy has asked for or made, with what the owner can do about it. */
function ChangeNotice({ ward, change }: { ward: Person; change: AddressChangeRow }) {
  const { deputies } = useVault();
  const contents = useContents((all) => all);
  const day = formatDay(change.effectiveAt, useReader().timeZone);
  const author = deputiesOf(ward, contents).find(({ id }) => id === change.deputyId);
  const hasMoved = author?.changes.some(({ stage }) => stage === 'done');
  const by = !author ? 'A former deputy' : hasMoved ? `The deputy at ${author.address}` : author.person.name;
  const own = mailAddressOf(ward, contents.peopleById);
  const isDone = change.stage === 'done';

  const keep = useAction(async () => {
    const agreed = await confirm({
      title: `Send to ${change.address} from now on?`,
      message: `It replaces ${own} as ${ward.name}’s address.${isDone ? '' : ` Links already sent to ${own} stop working; you can resend them from Activity.`}`,
      confirmLabel: 'Use this address',
    });
    if (agreed) await deputies.keep(ward, change);
  });
  const refuse = useAction(
    (): Promise<unknown> => (isDone ? deputies.undo(ward) : deputies.stop(ward, change)),
    {
      success: isDone ? `${ward.name}’s mail goes to ${own} again.` : 'The change is stopped.',
    },
  );
  const refusing = (
    <Button
      variant="secondary"
      compact
      label={isDone ? `Go back to ${own}` : 'Stop this change'}
      busy={refuse.busy}
      disabled={keep.busy}
      onPress={() => void refuse.run()}
    />
  );

  if (!deputies.isGenuine(ward, change)) {
    return (
      <Column gap="sm">
        <Notice kind="error" title="A change that no deputy made">
          {`The server shows a move to ${change.address}, but it has no deputy’s proof. End it, and tell the person who runs your server.`}
        </Notice>
        {refusing}
      </Column>
    );
  }
  if (change.subjectId !== ward.id) {
    const what = change.forAnother ? 'hand over' : 'move their role';
    return (
      <Column gap="sm">
        <Notice kind="warning" title={`${by} wants to ${what}`}>
          {`The role goes to ${change.address} once it is accepted there${change.stage === 'waiting' ? `, on ${day} at the earliest` : ''}.`}
        </Notice>
        {refusing}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Notice kind="warning" title={`${by} ${isDone ? 'gave' : 'is giving'} ${ward.name} a new address`}>
        {isDone
          ? `Since ${day} their mail has gone to ${change.address}. Choose before you change anything else for ${ward.name}. Going back ends the links that went there.`
          : `Unless you stop it, their mail goes to ${change.address} from ${day} at the earliest.`}
      </Notice>
      <Button
        compact
        label={isDone ? 'Keep the new address' : 'Use it now'}
        busy={keep.busy}
        disabled={refuse.busy}
        onPress={() => void keep.run()}
      />
      {refusing}
    </Column>
  );
}

/** The changes that concern one person and wait for the owner's word. */
export const openChangesOf = ({ addressChanges = [], deputies = [] }: Person): AddressChangeRow[] => [
  ...addressChanges,
  ...deputies.flatMap(({ changes }) => changes.filter(({ stage }) => stage !== 'done')),
];

export function ChangeNotices({ person }: { person: Person }) {
  return openChangesOf(person).map((change) => (
    <ChangeNotice key={change.id} ward={person} change={change} />
  ));
}
