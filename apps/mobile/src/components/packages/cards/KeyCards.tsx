import { peopleWith, type Person } from '@sealpost/client';
import { useEffect, useState } from 'react';
import { Avatar, Button, Row, Sheet, Text, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import { keyCardOf, keyCardsPage } from '@/services/keyCards';
import { forgetPrintedPage, printPage } from '@/services/printPage';
import { LongCard } from '../LongCard';
import { KeyCardFace } from './KeyCardFace';

/** Each recipient's key card, to look at or print. */
export function KeyCards({ recipientIds }: { recipientIds: string[] }) {
  const vault = useVault();
  const recipients = peopleWith(
    recipientIds,
    useContents(({ peopleById }) => peopleById),
  );
  const [shown, setShown] = useState<Person>();
  const print = useAction((people: Person[]) =>
    printPage(keyCardsPage(people.map((person) => keyCardOf(vault, person)))),
  );
  useEffect(() => forgetPrintedPage, []);
  if (recipients.length === 0) return null;

  return (
    <>
      <LongCard
        entries={recipients}
        renderRow={(person) => (
          <Row
            key={person.id}
            leading={<Avatar name={person.name} />}
            title={`Key card for ${person.name}`}
            subtitle="Show or print"
            onPress={() => setShown(person)}
          />
        )}
      >
        {recipients.length > 1 && (
          <Button
            variant="text"
            compact
            icon="print-outline"
            label={`Print all ${recipients.length} cards`}
            busy={print.busy}
            onPress={() => void print.run(recipients)}
          />
        )}
      </LongCard>
      {shown && (
        <Sheet
          title="Key card"
          onClose={() => setShown(undefined)}
          footer={
            <Button
              icon="print-outline"
              label="Print"
              busy={print.busy}
              onPress={() => void print.run([shown])}
            />
          }
        >
          <KeyCardFace card={keyCardOf(vault, shown)} />
          <Text variant="small" colour="muted">
            Hand it over on paper, never by email. This one card fits all that you send {shown.name} with a
            key card, and you can print it again at any time from their page.
          </Text>
        </Sheet>
      )}
    </>
  );
}
