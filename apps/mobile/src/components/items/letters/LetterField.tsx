import type { Message } from '@sealpost/client';
import { useId, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { size, space, Text, useTheme } from '@/components/kit';
import { directionStyle } from '@/components/kit/Text';
import { maxFontScale, typeScale } from '@/constants/theme';

const FIELDS = {
  title: { 'aria-label': 'Title', placeholder: 'Title', returnKeyType: 'next', submitBehavior: 'submit' },
  // It scrolls by itself. One that grew with its text would be laid out twice at each key.
  text: { 'aria-label': 'Message', multiline: true },
} as const;

interface LetterFieldProps extends TextInputProps {
  control: Control<Message>;
  name: keyof Message;
}

/** A letter's title or text, typed straight onto the page in the type that its reader will see. */
export function LetterField({ control, name, ...props }: LetterFieldProps) {
  const { colours, scheme } = useTheme();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const rule = error ? colours.error : focused ? colours.primary : colours.border;
  const problem = error && (
    <Text id={errorId} role="alert" aria-live="polite" variant="small" colour="error">
      {error.message}
    </Text>
  );
  return (
    <View style={[styles.field, name === 'text' && styles.fill]}>
      {name === 'text' && problem}
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        aria-invalid={Boolean(error)}
        aria-describedby={error && errorId}
        accessibilityHint={error?.message}
        placeholderTextColor={colours.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={maxFontScale}
        style={[
          styles.input,
          styles[name],
          { color: colours.text, borderColor: rule },
          directionStyle(value),
        ]}
        {...FIELDS[name]}
        {...props}
      />
      {name === 'title' && problem}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { gap: space.xs },
  input: { paddingHorizontal: 0, outlineWidth: 0, outlineStyle: 'solid' },
  // With a line height, iOS sets a single line off its baseline.
  title: { ...typeScale.letterTitle, lineHeight: undefined, minHeight: size.input, borderBottomWidth: 1 },
  text: { ...typeScale.letter, flex: 1, paddingVertical: space.sm, textAlignVertical: 'top' },
});
