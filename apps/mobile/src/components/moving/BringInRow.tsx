import { router } from 'expo-router';
import { Row } from '@/components/kit';
import { useContents } from '@/hooks/useContents';

export function BringInRow() {
  const stage = useContents(({ account }) => account.move?.stage);
  const isNew = useContents(({ people, packages }) => people.length + packages.length === 0);
  if (stage === 'done') return null;
  const canBegin = isNew || stage !== undefined;
  return (
    <Row
      icon="enter-outline"
      tone={canBegin ? undefined : 'neutral'}
      title={stage ? 'Finish bringing your vault in' : 'Bring a vault in'}
      subtitle={
        canBegin
          ? 'From a copy that was downloaded on any Sealpost server.'
          : 'Only a new account, with no people or packages yet, can take one.'
      }
      onPress={canBegin ? () => router.push('/bring-in') : undefined}
    />
  );
}
