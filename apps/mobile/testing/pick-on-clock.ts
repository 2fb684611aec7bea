import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { clockDialog, turnWheels } from './device/clock-dialogs';

/**
 * Opens a date or time field, chooses "2045-03-12" or "09:00" in the system's picker, and gives what that opened on.
 * With no choice, Android's dialog is closed, and iOS's wheels are accepted as they stand.
 */
export async function pickOnClock(field: RegExp, choice?: string): Promise<string> {
  Object.assign(clockDialog, { choice, shown: undefined });
  fireEvent.press(await screen.findByRole('button', { name: field }));
  if (Platform.OS === 'android') {
    await waitFor(() => expect(clockDialog.shown).toBeDefined());
    return clockDialog.shown;
  }
  const wheels = screen.UNSAFE_root.find(({ type }) => type === 'RNDateTimePicker');
  let shown;
  act(() => void (shown = turnWheels(wheels.props, choice)));
  fireEvent.press(screen.getByRole('button', { name: /^Use this/ }));
  return shown;
}
