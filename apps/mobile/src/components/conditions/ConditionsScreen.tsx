import type { Package } from '@sealpost/client';
import { countOf, findProblems } from '@sealpost/conditions';
import { isLive } from '@sealpost/contract';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Icon, Notice, Screen, Text, useObjection } from '@/components/kit';
import { useConditionContext } from '@/hooks/useConditionContext';
import { useConditionEdit } from '@/hooks/useConditionEdit';
import { useContents } from '@/hooks/useContents';
import { useOnline } from '@/hooks/useOnline';
import { ConditionBuilder } from './builder/ConditionBuilder';

const TITLE = 'When it sends';

function ProblemCount({ errors, warnings, isDraft }: { errors: number; warnings: number; isDraft: boolean }) {
  const look =
    errors > 0
      ? ({
          icon: 'alert-circle',
          colour: 'error',
          words: `${countOf(errors, 'problem')} to fix before ${isDraft ? 'you activate' : 'you save'}`,
        } as const)
      : warnings > 0
        ? ({ icon: 'warning', colour: 'warning', words: `${countOf(warnings, 'thing')} to check` } as const)
        : ({ icon: 'checkmark-circle', colour: 'success', words: 'No problems' } as const);
  return (
    <View role="status" aria-live="polite" style={styles.count}>
      <Icon name={look.icon} size={18} colour={look.colour} />
      <Text variant="label" colour={look.colour} style={styles.words}>
        {look.words}
      </Text>
    </View>
  );
}

function EditConditions({ saved }: { saved: Package }) {
  const online = useOnline();
  const edit = useConditionEdit(saved);
  const problems = findProblems(edit.tree, useConditionContext(edit.tree, saved.recipientIds, saved));
  const errors = problems.filter(({ severity }) => severity === 'error').length;
  const isDraft = saved.state === 'draft';
  const isEmpty = edit.tree.children.length === 0;
  const isEmptied = isEmpty && !isDraft;
  const objects = useObjection(
    errors > 0 && !isDraft ? 'Not saved. Fix what is marked in red above, or undo the change.' : undefined,
  );

  const save = () => objects() || void edit.save.run();
  const footer = (
    <>
      {!online ? (
        <Text role="status" variant="small" colour="muted" centred>
          Saving conditions needs a connection. Your changes are kept on this device.
        </Text>
      ) : isEmptied ? (
        <Text role="status" variant="label" colour="error" centred>
          A package that has been activated needs a condition. Add one, or undo.
        </Text>
      ) : (
        !isEmpty && <ProblemCount errors={errors} warnings={problems.length - errors} isDraft={isDraft} />
      )}
      {online || !edit.isEdited ? (
        <Button
          label="Save"
          disabled={isEmptied}
          busy={edit.save.busy || edit.split.busy || edit.duplicate.busy}
          onPress={save}
        />
      ) : (
        <Button variant="secondary" label="Finish later" onPress={edit.leaveForLater} />
      )}
    </>
  );

  return (
    <Screen title={TITLE} back={edit.goBack} footer={footer}>
      {edit.changedElsewhere && (
        <Notice kind="warning" action={{ label: 'Drop mine and show theirs', onPress: edit.revert }}>
          These conditions were changed on another device after you began.
        </Notice>
      )}
      <ConditionBuilder
        tree={edit.tree}
        recipientIds={saved.recipientIds}
        saved={saved}
        onChange={edit.change}
        onSplit={edit.split.run}
        onDuplicate={edit.duplicate.run}
      />
    </Screen>
  );
}

export function ConditionsScreen({ packageId }: { packageId: string }) {
  const saved = useContents(({ packagesById }) => packagesById.get(packageId));
  if (saved && (saved.state === 'draft' || isLive(saved.state))) return <EditConditions saved={saved} />;
  const isDelivered = saved?.state === 'delivered' && !saved.deleted;
  return (
    <Screen title={TITLE} back>
      <EmptyState
        icon={isDelivered ? 'checkmark-done-outline' : 'help-circle-outline'}
        title={isDelivered ? 'This package is finished' : 'This package is no longer here'}
        message={
          isDelivered
            ? 'To send it again on other conditions, duplicate it.'
            : 'It may have been deleted on another device.'
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
