// The native halves of @react-native-community/datetimepicker, after its Java and Objective-C sources.
// Both deal in moments, and read them on the clock of the zone that they are given, or else on the phone's.
import { clockAt, instantOf } from '@sealpost/conditions';

/** Far from GMT, so that a picker that is left on the phone's own clock shows the wrong day. */
const PHONE_ZONE = 'Pacific/Auckland';

const zoneOf = ({ timeZoneName }) => timeZoneName ?? PHONE_ZONE;
const read = (moment: number, options) => clockAt(new Date(moment), zoneOf(options));
const momentOf = ({ date, time }, options) => instantOf(date, time, zoneOf(options)).getTime();
const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);

/** Android: what the last dialog showed, and the date or time that is chosen in the next. None closes it. */
export const clockDialog = { shown: undefined, choice: undefined };

/** RNDatePickerDialogFragment. Once either limit is given, its listener takes a missing minimum for 1970. */
function allowedDate(date: string, options) {
  const { minimumDate, maximumDate } = options;
  if (minimumDate === undefined && maximumDate === undefined) return clamp(date, '1900-01-01', '2100-12-31');
  const last = maximumDate === undefined ? '2100-12-31' : read(maximumDate, options).date;
  return clamp(date, read(minimumDate ?? 0, options).date, last);
}

/** DatePickerModule and TimePickerModule: the half that is not picked comes from the value. */
const dialog = (mode: 'date' | 'time') => ({
  async open(options) {
    const allowed = (value) => (mode === 'date' ? allowedDate(value, options) : value);
    const start = read(options.value, options);
    clockDialog.shown = allowed(start[mode]);
    if (clockDialog.choice === undefined) return { action: 'dismissedAction' };
    const timestamp = momentOf({ ...start, [mode]: allowed(clockDialog.choice) }, options);
    return { action: `${mode}SetAction`, timestamp, utcOffset: 0 };
  },
  dismiss: async () => true,
});

export const clockDialogModules = {
  RNCDatePicker: dialog('date'),
  RNCMaterialDatePicker: dialog('date'),
  RNCTimePicker: dialog('time'),
  RNCMaterialTimePicker: dialog('time'),
};

/**
 * iOS: turns the wheels of RNDateTimePickerComponentView, given its props, and says what they showed before.
 * They stay within their limits, of which 0 is none, and report only a change.
 */
export function turnWheels(props, choice: string | undefined): string {
  const allowed = (moment) => clamp(moment, props.minimumDate || -Infinity, props.maximumDate || Infinity);
  const resting = allowed(props.date);
  const start = read(resting, props);
  const timestamp = choice ? allowed(momentOf({ ...start, [props.mode]: choice }, props)) : resting;
  if (timestamp !== resting) props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } });
  return start[props.mode];
}
