import { Redirect, useLocalSearchParams } from 'expo-router';
import { SealedCopy } from '@/components/sealed-copy/SealedCopy';
import { useContents } from '@/hooks/useContents';

export default function SealedCopyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useContents(({ peopleById }) => peopleById.get(id));
  return person ? <SealedCopy person={person} /> : <Redirect href={`/person/${id}`} />;
}
