import { explainProblem, type Problem } from '@sealpost/conditions';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, radius, space, Tappable, Text, useTheme } from '@/components/kit';
import type { Workbench } from './workbench';

function ProblemNote({ problem, bench }: { problem: Problem; bench: Workbench }) {
  const isError = problem.severity === 'error';
  const { soft, ink } = useTheme().colours.tones[problem.severity];
  const { message, fixes } = explainProblem(problem, bench.tree, bench.context);
  const buttons = fixes.flatMap((fix) => {
    const apply = bench.fixer(fix, problem);
    return apply ? (
      <Tappable key={fix.label} onPress={apply} style={styles.fix}>
        <Text variant="label" style={[styles.fixLabel, { color: ink }]}>
          {fix.label}
        </Text>
      </Tappable>
    ) : (
      []
    );
  });
  return (
    <View style={[styles.note, buttons.length > 0 && styles.withFixes, { backgroundColor: soft }]}>
      <Icon name={isError ? 'alert-circle' : 'warning'} tint={ink} />
      <View style={styles.words}>
        <Text variant="small" role={isError ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        <Inline gap="lg">{buttons}</Inline>
      </View>
    </View>
  );
}

/** The problems of one node, each with its one-tap fixes. */
export function ProblemNotes({ nodeId, bench }: { nodeId: string; bench: Workbench }) {
  const problems = bench.problems.filter((problem) => problem.nodeId === nodeId);
  if (problems.length === 0) return null;
  return (
    <View style={styles.notes}>
      {problems.map((problem) => (
        <ProblemNote key={`${problem.code} ${problem.personId}`} problem={problem} bench={bench} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, marginBottom: space.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: 10,
    borderRadius: radius.control,
  },
  withFixes: { paddingBottom: 0 },
  words: { flex: 1 },
  fix: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.sm },
  fixLabel: { textDecorationLine: 'underline' },
});
