import { EmptyState, Screen } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { PersonDetail } from './PersonDetail';

export function PersonScreen({ personId }: { personId: string }) {
  const person = useContents(({ peopleById }) => peopleById.get(personId));
  return person ? (
    <PersonDetail person={person} />
  ) : (
    <Screen back title="People">
      <EmptyState icon="person-outline" title="This person has been deleted" />
    </Screen>
  );
}
