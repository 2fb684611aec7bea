import { asciiDigits } from '@sealpost/conditions/digits';
import { startTransition, useId, useOptimistic, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { font, maxFontScale, radius, size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { directionStyle, Text } from './Text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  noteId?: string;
  children: ReactNode;
}

/** A label above any control, with its error or hint below. */
export function FieldFrame({ label, hint, error, noteId, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text key="error" id={noteId} role="alert" aria-live="polite" variant="small" colour="error">
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bare outlined input. Give it an `aria-label`. */
export function Input({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...props
}: InputProps) {
  const { colours, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? colours.error : focused ? colours.primary : colours.outline;
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        { borderColor: edge, outlineColor: edge, backgroundColor: colours.background },
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colours.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={maxFontScale}
        onChangeText={(text) => onChangeText?.(props.inputMode === 'numeric' ? asciiDigits(text) : text)}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colours.text },
          directionStyle(props.value),
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export interface FieldProps extends InputProps, Pick<FieldFrameProps, 'label' | 'hint' | 'error'> {
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
}

export function Field({ label, hint, error, secret, ...props }: FieldProps) {
  const noteId = useId();
  const [shown, setShown] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <Input
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...(secret && {
          secureTextEntry: !shown,
          autoCapitalize: 'none',
          autoCorrect: false,
          spellCheck: false,
          trailing: (
            <IconButton
              icon={shown ? 'eye-off-outline' : 'eye-outline'}
              label={shown ? 'Hide what I type' : 'Show what I type'}
              colour="muted"
              onPress={() => setShown(!shown)}
            />
          ),
        })}
        {...props}
      />
    </FieldFrame>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A Field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A key shows at once. The search that it starts gives way to the next key. */
export function SearchField({ label, value, onChangeText, ...props }: SearchFieldProps) {
  const [typed, showTyped] = useOptimistic(value);
  const type = (text: string) =>
    startTransition(() => {
      showTyped(text);
      onChangeText(text);
    });
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search-outline" colour="muted" />
        </View>
      }
      trailing={
        typed ? (
          <IconButton icon="close-circle" label="Clear search" colour="muted" onPress={() => type('')} />
        ) : null
      }
      style={styles.search}
      value={typed}
      onChangeText={type}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    paddingHorizontal: 14,
    fontFamily: font.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, paddingVertical: space.md, lineHeight: 24, textAlignVertical: 'top' },
  search: { minHeight: size.target, paddingHorizontal: space.sm },
  searchIcon: { paddingLeft: space.md },
});
