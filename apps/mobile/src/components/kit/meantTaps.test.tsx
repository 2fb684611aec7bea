import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

const tap = (timestamp?: number) =>
  fireEvent.press(screen.getByRole('button'), {
    nativeEvent: timestamp ? { pageX: 200, pageY: 800, timestamp } : {},
  });

test('a control that has just come under the finger ignores it, but not a screen reader', () => {
  const [add, save] = [jest.fn(), jest.fn()];
  render(<Tappable aria-label="Add" onPress={add} />);
  tap(1000);
  tap(1150);
  expect(add).toHaveBeenCalledTimes(2);

  screen.rerender(<Tappable aria-label="Save" onPress={save} />);
  tap(1350);
  expect(save).not.toHaveBeenCalled();
  tap();
  tap(1900);
  expect(save).toHaveBeenCalledTimes(2);
});
