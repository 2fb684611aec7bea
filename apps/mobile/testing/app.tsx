import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';
import { storedAccount } from '@/services/storedAccount';
import { useChosenServer } from '@/store/server';
import { lock, useSession } from '@/store/session';
import { setAppState } from './device/app-state';
import { clocks } from './device/clocks';
import { network } from './device/network';
import { resetStores } from './device/stores';

// expo-router's `renderRouter` turns on fake timers, which the real server's answers would not wait for.
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 120_000 });

const routes = getMockContext(path.join(__dirname, '../src/app'));
// On a cold cache Babel can take minutes over the app. Here, no test's or wait's time limit is running.
routes.keys().forEach(routes);

let app;

/** Ends the app as the system would. The keychain, the disk and AsyncStorage stay. */
export async function closeApp() {
  app?.unmount();
  app = undefined;
  await lock();
  resetStores();
}

// The real server answers when it will, so updates come outside `act` and tests wait for what they expect.
// None uses an asynchronous `act`: as that ends, React warns of any update that happens to arrive.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(closeApp);

/** A cold start of the app's real routes, with `world` as its server. */
export async function launchApp(world, url = '/') {
  await closeApp();
  useChosenServer.setState({ address: world.url });
  app = render(<ExpoRoot context={routes} location={url} />);
  await waitFor(() => expect(useSession.getState().ready).toBe(true));
}

export async function unlock({ passphrase }) {
  const field = await screen.findByLabelText('Passphrase');
  fireEvent.changeText(field, passphrase);
  fireEvent(field, 'submitEditing');
}

/** Starts the app as an owner who signed in earlier, and unlocks it. It ends on the Vault tab, refreshed. */
export async function openVault(world, owner, firstSeen = 'Your items') {
  const { id, email } = owner.vault.contents.account;
  await storedAccount.save({
    server: world.url,
    token: owner.token,
    user: { id, email },
    hasVault: true,
    biometrics: 'off',
  });
  await launchApp(world);
  const earlier = network.requests.length;
  await unlock(owner);
  await screen.findByText(firstSeen);
  // Until the first refresh is answered, the app goes by the machine's date and not the server's.
  await waitFor(() => {
    expect(network.requests.slice(earlier).join()).toContain('/sync');
    expect(network.isQuiet()).toBe(true);
  });
}

/** Leaves the app, and returns `minutes` later, with the phone's clock set back by `setBack` minutes. */
export function stayAway(minutes: number, { asleep = true, setBack = 0 } = {}) {
  act(() => setAppState('background'));
  expect(screen.getAllByTestId('privacy-cover').length).toBeGreaterThan(0);
  clocks[asleep ? 'sleep' : 'run'](minutes);
  clocks.setBack(setBack);
  act(() => setAppState('active'));
}

/** Waits until it can be pressed, since a press on a busy or disabled control is lost. */
export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
