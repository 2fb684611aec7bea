import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, useTheme } from '@/components/kit';
import { FieldButton } from './FieldButton';
import { type DateTimeInputProps, usePhonePicker } from './usePhonePicker';

/** iOS: wheels under the field. The year has its own wheel, so 18 years ahead is one flick. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { scheme } = useTheme();
  const { button, picker, pick } = usePhonePicker(props);
  const [open, setOpen] = useState(false);
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  return (
    <>
      <FieldButton {...button} onPress={toggle} />
      {open && (
        <>
          <DateTimePicker
            {...picker}
            display="spinner"
            themeVariant={scheme}
            style={styles.wheels}
            onValueChange={(_event, moment) => pick(moment)}
          />
          <Button
            variant="secondary"
            compact
            label={`Use this ${props.mode}`}
            onPress={() => {
              // Wheels that were never turned report nothing.
              pick(picker.value);
              setOpen(false);
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
