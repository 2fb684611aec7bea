import { describeDifferences } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { router } from 'expo-router';
import { Button, Column, confirm, EmptyState, ListScreen, Notice, toast, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useDifferences } from '@/hooks/useDifferences';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { DifferenceCard } from './DifferenceCard';

/** Shows where the server's vault has gone back from what this device knew, and lets the owner choose. */
export function RollbackReview() {
  const { rollback } = useVault();
  const differences = useDifferences();
  const contents = useContents((all) => all);
  const shown = describeDifferences(differences, contents, { reader: useReader(), now: useNow() });
  const restorable = shown.filter(({ canPutBack }) => canPutBack);

  const putBack = useAction(async () => {
    const leftToDo = restorable.some(({ advice }) => advice);
    const deleting = restorable.filter(({ change }) => change === 'back').length;
    if (deleting > 0 && !(await confirmDeleting(deleting))) return;
    await rollback.putBack(differences);
    const left = rollback.differences().length;
    if (left > 0) toast.info(`That is put back, apart from ${countOf(left, 'change')} still listed here.`);
    else
      toast.success(
        leftToDo ? 'That is put back. Now check that your packages are active.' : 'That is put back.',
      );
  });

  const accept = useAction(async () => {
    const agreed = await confirm({
      title: 'Take your vault as it is now?',
      message:
        'Packages will go as the server has them, with the addresses and key cards shown under “The server has”. ' +
        'This device will forget what it knew. You can then change anything as usual.',
      confirmLabel: 'Take it as it is',
      danger: true,
    });
    if (agreed) await rollback.accept(differences);
  });

  const footer = shown.length > 0 && (
    <Column gap="sm">
      {restorable.length > 0 && (
        <Button
          label={
            restorable.length < shown.length
              ? `Put back ${restorable.length} of these ${shown.length}`
              : 'Put back what this device knew'
          }
          busy={putBack.busy}
          disabled={accept.busy}
          onPress={() => void putBack.run()}
        />
      )}
      <Button
        label="Take it as it is now"
        variant={restorable.length > 0 ? 'text' : 'primary'}
        disabled={putBack.busy}
        onPress={() => void accept.run()}
      />
    </Column>
  );

  return (
    <ListScreen
      title="What differs"
      back
      footer={footer}
      header={
        shown.length > 0 && (
          <Notice kind="warning" title="Your vault has gone back to an earlier state">
            This happens when a server is restored from a backup. If nobody has told you of one, ask the
            person who runs it. Active packages will still go as the server has them. Until you choose, you
            can pause, delete and revoke, but not edit or send.
          </Notice>
        )
      }
      empty={
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="Nothing differs"
          message="Nothing that this device has seen of your vault is missing or out of date."
          action={{ label: 'See your packages', onPress: () => router.navigate('/packages') }}
        />
      }
      data={shown}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <DifferenceCard difference={item} />}
    />
  );
}

const confirmDeleting = (count: number) =>
  confirm({
    title: `Delete ${countOf(count, 'thing')} again?`,
    message: 'Putting back also deletes what had been deleted before. That can’t be undone.',
    confirmLabel: 'Delete and put back',
    danger: true,
  });
