import { useLocalSearchParams } from 'expo-router';
import { ListAndDetail } from '@/components/navigation/ListAndDetail';
import { PeopleList } from '@/components/people/PeopleList';
import { PersonScreen } from '@/components/people/PersonScreen';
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
