import { expect, test } from '../support/browser-test';
import { headlessShellOptions } from '../support/chromium';
import { signInByHand } from '../support/sign-in';
import { itemRow } from '../support/vault-tab';

// The test's own server, under a name that the browser takes for another machine's.
test.use({
  launchOptions: {
    ...headlessShellOptions,
    args: [
      ...(headlessShellOptions.args ?? []),
      '--host-resolver-rules=MAP vault.test 127.0.0.1',
      '--no-proxy-server',
    ],
  },
  baseURL: ({ world }, provide) => provide(`http://vault.test:${new URL(world.url).port}`),
});

test('over plain http, the vault says why nothing can be added or opened', async ({ page, owner }) => {
  await owner.addMessage();
  await signInByHand(page, owner);
  await expect(page.getByText('This address is not secure')).toBeVisible();
  await itemRow(page, 'A letter').click();
  await expect(page.getByRole('alert')).toContainText('only on an https:// address');
});
