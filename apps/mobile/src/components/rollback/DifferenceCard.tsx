import type { DifferenceWords } from '@sealpost/client';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Divider, IconTile, space, Text, type IconName } from '@/components/kit';

const KINDS: Record<DifferenceWords['kind'], { icon: IconName; label: string }> = {
  trusted: { icon: 'shield-outline', label: 'Security' },
  person: { icon: 'person-outline', label: 'Person' },
  package: { icon: 'gift-outline', label: 'Package' },
  item: { icon: 'document-text-outline', label: 'Item' },
};

function Side({ whose, value }: { whose: string; value: string }) {
  return (
    <View style={styles.side}>
      <Text variant="caption" colour="muted">
        {whose}
      </Text>
      <Text variant="small">{value}</Text>
    </View>
  );
}

export function DifferenceCard({ difference }: { difference: DifferenceWords }) {
  const { kind, title, what, details, advice } = difference;
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile name={KINDS[kind].icon} tone="warning" />
        <View style={styles.fill}>
          <Text level={2} variant="strong">
            {title}
          </Text>
          <Text variant="small" colour="muted">
            {KINDS[kind].label}. {what}
          </Text>
        </View>
      </View>
      {details.map(({ label, was, now }) => (
        <Column key={label} gap="sm">
          <Divider />
          <Text variant="label">{label}</Text>
          <View style={styles.sides}>
            <Side whose="This device knew" value={was} />
            <Side whose="The server has" value={now} />
          </View>
        </Column>
      ))}
      {advice ? <Text variant="small">{advice}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
