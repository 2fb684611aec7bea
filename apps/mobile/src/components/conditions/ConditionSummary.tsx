import { type Clause, summarize, type Summary } from '@sealpost/conditions';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, radius, space, Text, useTheme } from '@/components/kit';
import { useConditionContext } from '@/hooks/useConditionContext';
import type { PlanProps } from './plan';

function Clauses({ clauses, depth = 0 }: { clauses: Clause[]; depth?: number }) {
  const { primary, neutral } = useTheme().colours.tones;
  return (
    <Column
      role="list"
      gap={depth === 0 || clauses.some((clause) => clause.clauses.length > 0) ? 'sm' : 'xs'}
    >
      {clauses.map((clause, index) => (
        <View key={index} role="listitem" style={styles.clause}>
          <Text aria-hidden style={{ color: primary.ink }}>
            {depth % 2 ? '–' : '•'}
          </Text>
          <Column gap="xs" style={styles.fill}>
            <View>
              <Text>{clause.text}</Text>
              {clause.detail ? (
                <Text variant="small" style={{ color: neutral.ink }}>
                  {clause.detail.replace('; ', '\n')}
                </Text>
              ) : null}
            </View>
            {clause.clauses.length > 0 && <Clauses clauses={clause.clauses} depth={depth + 1} />}
          </Column>
        </View>
      ))}
    </Column>
  );
}

interface SummaryProps {
  title: string;
  summary: Summary;
}

function SummaryWords({ title, summary, plain }: SummaryProps & { plain?: boolean }) {
  return (
    <Column role="status" aria-label={title} aria-live="polite" gap="sm">
      <Text variant={plain || summary.lead.length > 90 ? 'strong' : 'section'}>{summary.lead}</Text>
      {summary.clauses.length > 0 && <Clauses clauses={summary.clauses} />}
      {summary.notes.length > 0 && <Text variant="small">{summary.notes.join(' ')}</Text>}
    </Column>
  );
}

export function SummaryCard({ title, summary }: SummaryProps) {
  const { soft, ink } = useTheme().colours.tones.primary;
  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: soft }]}>
      <View style={styles.title}>
        <Icon name="paper-plane-outline" size={16} tint={ink} />
        <Text variant="overline" style={[styles.fill, { color: ink }]}>
          {title}
        </Text>
      </View>
      <SummaryWords title={title} summary={summary} />
    </Column>
  );
}

/** What a tree will do, in plain words. `plain` leaves out the card, for use inside another. */
export function ConditionSummary({ tree, recipientIds, saved, plain }: PlanProps & { plain?: boolean }) {
  const context = useConditionContext(tree, recipientIds, saved);
  const title = saved?.state === 'delivered' ? 'What was planned' : 'What will happen';
  const words = { title, summary: summarize(tree, context) };
  return plain ? <SummaryWords plain {...words} /> : <SummaryCard {...words} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  clause: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
