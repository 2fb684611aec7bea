import { deputiesOf, type Person } from '@sealpost/client';
import { useState } from 'react';
import { Button, Notice, ProgressBar, Sheet, Text, toast, useAction } from '@/components/kit';
import { PersonChoices } from '@/components/people/PersonChoices';
import { PersonSheet } from '@/components/people/PersonSheet';
import { useAddingPerson } from '@/hooks/useAddingPerson';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';

/** Chooses a deputy for a person. A child's carer is chosen to begin with. */
export function DeputySheet({ ward, onClose }: { ward: Person; onClose: () => void }) {
  const vault = useVault();
  const contents = useContents((all) => all);
  const adding = useAddingPerson();
  const taken = [ward.id, ...deputiesOf(ward, contents).map(({ person }) => person.id)];
  const candidates = contents.people.filter(({ id, email }) => email !== null && !taken.includes(id));
  const [chosenId, setChosenId] = useState(ward.careOfId);
  const [progress, setProgress] = useState(0);
  const chosen = candidates.find(({ id }) => id === chosenId);

  const name = useAction(async (deputy: Person) => {
    await vault.deputies.name(ward, deputy, setProgress);
    toast.success(`We are asking ${deputy.name} by email.`);
    onClose();
  });

  return (
    <Sheet
      title={`A deputy for ${ward.name}`}
      onClose={onClose}
      footer={
        <Button
          label={chosen ? `Ask ${chosen.name}` : 'Choose someone'}
          disabled={!chosen}
          busy={name.busy}
          onPress={() => chosen && void name.run(chosen)}
        />
      }
    >
      <Text colour="muted">
        {`They learn ${ward.name}’s name and address and when each delivery is due, but not what it holds. They can give ${ward.name} a new address, which you have 7 days to stop.`}
      </Text>
      <Notice kind="warning">
        A deputy could send a link-only package to themselves when it falls due; a key card keeps it shut.
      </Notice>
      <PersonChoices
        single
        label="Deputy"
        people={candidates}
        selectedIds={chosen ? [chosen.id] : []}
        onChange={([id]) => setChosenId(id ?? null)}
      />
      <Button
        variant="secondary"
        compact
        icon="person-add-outline"
        label="Add a person"
        onPress={adding.open}
      />
      {name.busy && <ProgressBar label="Sealing their packages again" value={progress} />}
      <PersonSheet visible={adding.visible} onClose={adding.close} onSaved={({ id }) => setChosenId(id)} />
    </Sheet>
  );
}
