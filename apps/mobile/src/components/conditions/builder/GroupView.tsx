import { type ConditionGroup, isGroup, setGroupKind } from '@sealpost/conditions';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, size, space, Tappable, Text, useTheme } from '@/components/kit';
import { GROUP_TONES, groupMeaning } from '../kinds';
import { ConditionCard } from './ConditionCard';
import { NodeMenu } from './NodeMenu';
import { ProblemNotes } from './ProblemNotes';
import type { Workbench } from './workbench';

interface GroupProps {
  group: ConditionGroup;
  bench: Workbench;
}

/** The word between two cards. A tap switches the whole group. */
function JoinPill({ group, bench }: GroupProps) {
  const { colours } = useTheme();
  const { soft, ink } = colours.tones[GROUP_TONES[group.kind]];
  const other = group.kind === 'or' ? 'and' : 'or';
  return (
    <Tappable
      aria-label={`${group.kind}. Switch to: ${groupMeaning({ ...group, kind: other })}`}
      onPress={() => bench.change(setGroupKind(bench.tree, group.id, other))}
      style={styles.join}
    >
      <View style={[styles.thread, { backgroundColor: colours.border }]} />
      <View style={[styles.pill, { backgroundColor: soft }]}>
        <Text variant="label" style={{ color: ink }}>
          {group.kind}
        </Text>
        <Icon name="swap-horizontal" size={14} tint={ink} />
      </View>
      <View style={[styles.thread, { backgroundColor: colours.border }]} />
    </Tappable>
  );
}

/** A lone condition shows no logic. A group within another stands behind a labelled rail. */
export function GroupView({ group, bench }: GroupProps) {
  const { ink } = useTheme().colours.tones[GROUP_TONES[group.kind]];
  const isNested = group !== bench.tree;
  const showsLogic = isNested || group.children.length > 1;
  return (
    <View
      {...(showsLogic && { role: 'group', 'aria-label': groupMeaning(group) })}
      style={isNested && styles.nested}
    >
      {isNested && <View style={[styles.rail, { backgroundColor: ink }]} />}
      {showsLogic && (
        <View style={[styles.heading, !isNested && styles.rootHeading]}>
          <Text variant="label" style={[styles.meaning, { color: ink }]}>
            {groupMeaning(group)}
          </Text>
          {isNested && <NodeMenu node={group} bench={bench} />}
        </View>
      )}
      <ProblemNotes nodeId={group.id} bench={bench} />
      {group.children.map((child, index) => (
        <Fragment key={child.id}>
          {index > 0 && <JoinPill group={group} bench={bench} />}
          {isGroup(child) ? (
            <GroupView group={child} bench={bench} />
          ) : (
            <ConditionCard condition={child} bench={bench} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  nested: { paddingLeft: 14 },
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, borderRadius: radius.pill },
  heading: { flexDirection: 'row', alignItems: 'center' },
  rootHeading: { marginBottom: space.xs },
  meaning: { flex: 1, paddingVertical: space.xs },
  join: { alignSelf: 'flex-start', alignItems: 'center', minWidth: size.target + space.md },
  thread: { flexGrow: 1, width: 2, minHeight: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
