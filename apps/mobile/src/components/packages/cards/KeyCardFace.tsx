import { colours } from '@sealpost/contract/colours';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { radius, space, Text } from '@/components/kit';
import { useCrowded } from '@/hooks/useCrowded';
import type { KeyCard } from '@/services/keyCards';

// Paper in both themes: it stands for the printed card, and a camera needs dark on light.
const paper = colours.light;
const CODE_SIZE = 168;

export function KeyCardFace({ card }: { card: KeyCard }) {
  const crowded = useCrowded();
  return (
    <View style={styles.card}>
      <View>
        <Text variant="heading" centred style={styles.ink}>
          For {card.holder}
        </Text>
        <Text variant="small" centred style={styles.faint}>
          from {card.sender}
        </Text>
      </View>
      <View accessible role="img" aria-label="QR code of the 12 words" style={styles.code}>
        <SvgXml xml={card.codeSvg} width={CODE_SIZE} height={CODE_SIZE} />
      </View>
      <View role="list" aria-label="Key card words" style={styles.words}>
        {card.words.map((word, index) => (
          <View key={index} role="listitem" style={[styles.word, crowded && styles.alone]}>
            <Text variant="caption" style={[styles.faint, styles.number]}>
              {index + 1}
            </Text>
            <Text variant="strong" style={styles.ink}>
              {word}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: paper.outline,
    borderRadius: radius.card,
    backgroundColor: paper.background,
  },
  ink: { color: paper.text },
  faint: { color: paper.muted },
  code: { alignSelf: 'center' },
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, paddingLeft: space.lg },
  word: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, minWidth: '50%' },
  alone: { minWidth: '100%' },
  number: { minWidth: 18, textAlign: 'right' },
});
