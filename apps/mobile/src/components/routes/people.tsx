import { Redirect, useLocalSearchParams } from 'expo-router';
import { ListAndDetail } from '@/components/navigation/ListAndDetail';
import { PeopleList } from '@/components/people/PeopleList';
import { PersonScreen } from '@/components/people/PersonScreen';
import { SealedCopy } from '@/components/sealed-copy/SealedCopy';
import { useContents } from '@/hooks/useContents';

export function PeopleRoute() {
  const empty = useContents(({ people }) => people.length === 0);
  return (
    <ListAndDetail kind="person" empty={empty} detailOf={(id) => <PersonScreen personId={id} />}>
      <PeopleList />
    </ListAndDetail>
  );
}

export function PersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen personId={id} />;
}

export function SealedCopyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useContents(({ peopleById }) => peopleById.get(id));
  return person ? <SealedCopy person={person} /> : <Redirect href={`/person/${id}`} />;
}
