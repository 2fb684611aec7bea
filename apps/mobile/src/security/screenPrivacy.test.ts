import { screenCapture } from '../../testing/device/screen-capture';
import { hideFromAppSwitcher } from './screenPrivacy';

test('a window that opens while the app is still in memory is hidden too', async () => {
  await hideFromAppSwitcher();
  screenCapture.window = { secure: false };
  await hideFromAppSwitcher();
  expect(screenCapture.window.secure).toBe(true);
});

if (process.env.EXPO_OS === 'ios') {
  test('the app switcher is blurred even if there is no window to secure yet', async () => {
    screenCapture.window = null;
    await expect(hideFromAppSwitcher()).rejects.toThrow();
    expect(screenCapture.blurred).toBe(true);
  });
}
