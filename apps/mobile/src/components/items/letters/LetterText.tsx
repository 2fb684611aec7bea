import { View } from 'react-native';
import { Text } from '@/components/kit';
import { textBlocks } from '@/services/items/plainText';

/** A letter in the type that its reader will see. */
export const LetterText = ({ text }: { text: string }) => (
  <View>
    {textBlocks(text).map((block, index) => (
      <Text key={index} variant="letter" selectable>
        {block}
      </Text>
    ))}
  </View>
);
