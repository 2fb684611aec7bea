import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Button, Card, space, Text, useAction } from '@/components/kit';

export function RecoveryWords({ words }: { words: string[] }) {
  const copy = useAction(
    () => setStringAsync(words.map((word, index) => `${index + 1}. ${word}`).join('\n')),
    {
      success: 'Copied. Paste them somewhere private, such as a password manager.',
    },
  );
  const half = words.length / 2;
  return (
    <>
      <Card style={styles.card}>
        {[0, half].map((start) => (
          <View key={start} style={styles.column}>
            {words.slice(start, start + half).map((word, index) => (
              <View key={start + index} accessible style={styles.word}>
                <Text variant="small" colour="muted" style={styles.number}>
                  {start + index + 1}
                </Text>
                <Text variant="strong" testID="recovery-word">
                  {word}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </Card>
      <Button variant="text" compact icon="copy-outline" label="Copy the words" onPress={copy.run} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, minWidth: '45%', gap: space.sm },
  word: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  number: { minWidth: space.xl, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
