import { isLive } from '@sealpost/contract';
import { deletePerson, whatKeeps, type Person } from '@sealpost/client';
import { useState } from 'react';
import { DeliveryHistory } from '@/components/deliveries/DeliveryHistory';
import { ChangeNotices } from '@/components/deputies/ChangeNotices';
import { DeputiesCard } from '@/components/deputies/DeputiesCard';
import { Button, Column, goBack, Notice, Screen, SectionHeading, Text, useAction } from '@/components/kit';
import { ExpectCards } from '@/components/packages/cards/ExpectCards';
import { KeyCards } from '@/components/packages/cards/KeyCards';
import { PackageCard } from '@/components/packages/PackageCard';
import { SealedCopyRow } from '@/components/sealed-copy/SealedCopyRow';
import { useContents } from '@/hooks/useContents';
import { openPlan } from '@/hooks/usePackagePlan';
import { useVault } from '@/hooks/useVault';
import { asking } from '@/store/prompts';
import { PersonFacts } from './PersonFacts';
import { PersonSheet } from './PersonSheet';

export function PersonDetail({ person }: { person: Person }) {
  const vault = useVault();
  const contents = useContents((all) => all);
  const [editing, setEditing] = useState(false);
  const [triedToDelete, setTriedToDelete] = useState(false);
  const kept = whatKeeps(person, contents);
  const coming = contents.packages.filter(
    ({ state, recipientIds }) => (isLive(state) || state === 'draft') && recipientIds.includes(person.id),
  );

  const remove = useAction(async () => {
    setTriedToDelete(true);
    if (!kept && (await deletePerson(asking(vault), person))) goBack();
  });

  return (
    <Screen
      back
      title={person.name}
      actions={<Button variant="text" compact label="Edit" onPress={() => setEditing(true)} />}
    >
      {person.mailStopped && (
        <Notice
          kind="error"
          title={
            person.careOfId
              ? `The adult who gets ${person.name}’s mail has stopped it`
              : `${person.name} has stopped mail from you`
          }
        >
          Nothing reaches them until they allow it again, by the link at the foot of any email from you.
        </Notice>
      )}
      <ChangeNotices person={person} />
      <PersonFacts person={person} />
      <Column gap="sm">
        <SectionHeading
          title="Coming to them"
          action={{
            label: 'New',
            'aria-label': `New package for ${person.name}`,
            icon: 'add',
            onPress: () => openPlan({ recipientId: person.id }),
          }}
        />
        {coming.length === 0 && <Text colour="muted">Nothing is planned for {person.name} yet.</Text>}
        {coming.map((one) => (
          <PackageCard key={one.id} planned={one} />
        ))}
      </Column>
      <DeputiesCard person={person} />
      <SealedCopyRow person={person} />
      <DeliveryHistory recipientId={person.id} />
      <Column gap="sm">
        <SectionHeading title="Cards to print" />
        <KeyCards recipientIds={[person.id]} />
        <ExpectCards recipientIds={[person.id]} />
      </Column>
      {triedToDelete && kept ? (
        <Notice kind="error" title={`${person.name} can’t be deleted yet`}>
          {kept}
        </Notice>
      ) : (
        <Button
          variant="dangerText"
          label="Delete person"
          busy={remove.busy}
          onPress={() => void remove.run()}
        />
      )}
      <PersonSheet person={person} visible={editing} onClose={() => setEditing(false)} />
    </Screen>
  );
}
