import { deputiesOf, type Deputy, type Person } from '@sealpost/client';
import { MAX_DEPUTIES } from '@sealpost/contract/deputies';
import { useState } from 'react';
import {
  Avatar,
  Card,
  Column,
  confirm,
  IconButton,
  Inline,
  Row,
  SectionHeading,
  StateChip,
  Text,
  useAction,
} from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { trustLook } from '@/services/trustWords';
import { DeputySheet } from './DeputySheet';

function DeputyRow({ ward, deputy }: { ward: Person; deputy: Deputy }) {
  const { deputies } = useVault();
  const { timeZone } = useReader();
  const { person } = deputy;
  const moved = deputy.changes.find((change) => change.stage === 'done' && deputies.isGenuine(ward, change));
  const title = moved?.address ?? person.name;

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: `Remove ${title} as ${ward.name}’s deputy?`,
      message:
        'Their powers end at once, with any change of theirs that is still waiting. We don’t email them.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (agreed) await deputies.remove(ward, deputy);
  });

  return (
    <Row
      leading={<Avatar name={title} />}
      title={title}
      subtitle={moved ? `You named ${person.name}, and the role has moved here` : (person.email ?? undefined)}
      action={
        <IconButton
          icon="close"
          colour="muted"
          label={`Remove ${title} as deputy`}
          busy={remove.busy}
          onPress={() => void remove.run()}
        />
      }
    >
      <Inline>
        <StateChip {...trustLook(deputy.trust, timeZone)} />
      </Inline>
    </Row>
  );
}

/** Who looks after a person's deliveries when the owner can't. */
export function DeputiesCard({ person }: { person: Person }) {
  const contents = useContents((all) => all);
  const [naming, setNaming] = useState(false);
  const named = deputiesOf(person, contents);
  const carer = contents.peopleById.get(person.careOfId ?? '');
  const add = {
    label: 'Add',
    'aria-label': `Add a deputy for ${person.name}`,
    icon: 'add',
    onPress: () => setNaming(true),
  } as const;

  return (
    <Column gap="sm">
      <SectionHeading title="Deputies" action={named.length < MAX_DEPUTIES ? add : undefined} />
      {named.length === 0 ? (
        <Text colour="muted">
          {`A deputy can give ${person.name} a new address when you can’t, and hears if a delivery fails.${carer ? ` ${carer.name} could be one.` : ''}`}
        </Text>
      ) : (
        <>
          <Card rows>
            {named.map((deputy) => (
              <DeputyRow key={deputy.id} ward={person} deputy={deputy} />
            ))}
          </Card>
          <Text variant="small" colour="muted">
            A deputy could send a link-only package to themselves when it falls due.
          </Text>
        </>
      )}
      {naming && <DeputySheet ward={person} onClose={() => setNaming(false)} />}
    </Column>
  );
}
