import type { Contact } from '@sealpost/client';
import { useMemo, useState } from 'react';
import { FlatList, Linking, View } from 'react-native';
import { Avatar, Button, Divider, listWindow, Notice, Row, SearchField, Sheet, Text } from '@/components/kit';
import { describeFailure } from '@/hooks/useAction';
import { CONTACT_SOURCE, pickContacts } from '@/services/contacts';
import type { PersonForm } from '@/services/personForm';
import { search } from '@/services/search';

/** A contact at one of their addresses. */
type Option = Contact & { email?: string };

const optionsOf = (contact: Contact): Option[] =>
  contact.emails.length > 0 ? contact.emails.map((email) => ({ ...contact, email })) : [contact];

const SEARCH_FROM = 8;

interface ChooserProps {
  contacts: Contact[];
  onChoose: (option: Option) => void;
  onClose: () => void;
}

function Chooser({ contacts, onChoose, onClose }: ChooserProps) {
  const [query, setQuery] = useState('');
  const options = useMemo(() => contacts.flatMap(optionsOf), [contacts]);
  const title = contacts.length > 1 ? 'Who should be added?' : 'Which address?';
  const rowOf = (option: Option, key?: number) => (
    <Row
      key={key}
      leading={<Avatar name={option.name || option.email || ''} />}
      title={option.name || 'No name'}
      subtitle={option.email ?? 'No email address'}
      onPress={() => onChoose(option)}
    />
  );
  if (options.length < SEARCH_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map(rowOf)}</View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <SearchField label="Search contacts" value={query} onChangeText={setQuery} />
      <FlatList
        data={search(options, query, ({ name, email }) => `${name} ${email ?? ''}`)}
        keyboardShouldPersistTaps="handled"
        {...listWindow}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text colour="muted" centred>
            Nobody matches.
          </Text>
        }
        renderItem={({ item }) => rowOf(item)}
      />
    </Sheet>
  );
}

type Outcome =
  | { kind: 'choosing'; contacts: Contact[] }
  | { kind: 'refused' }
  | { kind: 'failed'; problem: string }
  | { kind: 'filled'; unreadBirthday?: string };

/** Fills a new person's form from an address book. Nothing is saved until the owner has looked it over. */
export function FromContacts({ onFill }: { onFill: (fields: Partial<PersonForm>) => void }) {
  const [outcome, setOutcome] = useState<Outcome>();

  // What the contact lacks is emptied, so that no birthday stays behind from one chosen before.
  function fill({ name, email = '', birthDate = '', unreadBirthday }: Option) {
    onFill({ name, email, birthDate, ...(email && { mail: 'own' }) });
    setOutcome({ kind: 'filled', unreadBirthday });
  }

  function offer(contacts: Contact[] | 'refused') {
    if (contacts === 'refused') return setOutcome({ kind: 'refused' });
    const [only, another] = contacts.flatMap(optionsOf);
    if (another) setOutcome({ kind: 'choosing', contacts });
    else if (only) fill(only);
  }

  const pick = () =>
    pickContacts().then(offer, (failure) =>
      setOutcome({ kind: 'failed', problem: describeFailure(failure) }),
    );

  return (
    <>
      <Button variant="secondary" compact {...CONTACT_SOURCE} onPress={() => void pick()} />
      {outcome?.kind === 'refused' && (
        <Notice
          kind="warning"
          title="Sealpost may not read your contacts"
          action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
        >
          It reads only the one that you choose. Allow it in Settings, or type their details below.
        </Notice>
      )}
      {outcome?.kind === 'failed' && <Notice kind="error">{outcome.problem}</Notice>}
      {outcome?.kind === 'filled' && outcome.unreadBirthday && (
        <Notice kind="warning">{`The card gives their birthday as “${outcome.unreadBirthday}”. Please enter it below.`}</Notice>
      )}
      {outcome?.kind === 'choosing' && (
        <Chooser contacts={outcome.contacts} onChoose={fill} onClose={() => setOutcome(undefined)} />
      )}
    </>
  );
}
