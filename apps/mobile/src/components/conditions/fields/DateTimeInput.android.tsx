import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FieldButton } from './FieldButton';
import { type DateTimeInputProps, usePhonePicker } from './usePhonePicker';

/** Android: the system's dialog. It opens on the list of years, since most dates here are years away. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { button, picker, pick, hour12 } = usePhonePicker(props);
  const open = () =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: !hour12,
      startOnYearSelection: props.mode === 'date',
      onValueChange: (_event, moment) => pick(moment),
    });
  return <FieldButton {...button} onPress={open} />;
}
