import { useLocalSearchParams } from 'expo-router';
import { EmptyState, Screen } from '@/components/kit';
import { PersonDetail } from '@/components/people/PersonDetail';
import { useContents } from '@/hooks/useContents';

export default function PersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useContents(({ peopleById }) => peopleById.get(id));
  return person ? (
    <PersonDetail person={person} />
  ) : (
    <Screen back title="People">
      <EmptyState icon="person-outline" title="This person has been deleted" />
    </Screen>
  );
}
