import { allOf, birthdaysCondition } from '@sealpost/conditions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { zipOfVault } from '../../../../../e2e/support/moving';
import { openVault, press } from '../../../testing/app';
import { filesOnDisk } from '../../../testing/device/disk';
import { pickers } from '../../../testing/device/pickers';
import { printer } from '../../../testing/device/printer';
import { startWorld } from '../../../testing/world';

test('a phone brings a vault in from a ZIP, resumes it, and prints its slips one side to a sheet', async () => {
  const world = await startWorld();
  const before = await world.newOwner({ passphrase: 'the passphrase of the first vault' });
  const lily = await before.addPerson('Lily <b>', { birthDate: '2022-09-06' });
  const ties = {};
  for (const age of [5, 6, 7, 8]) ties[(await before.addMessage(`You are ${age}`)).id] = `age-${age}`;
  await before.activatePackage({
    recipientIds: [lily.id],
    itemIds: Object.keys(ties),
    ties,
    repeatContents: 'planned',
    conditionTree: allOf(
      birthdaysCondition({ recipientId: lily.id, time: '09:00', timeZone: 'UTC', fromAge: 5, toAge: 21 }),
    ),
  });
  const zip = await zipOfVault(before.vault);
  const slips = before.vault.copies.slipsFor(lily.id);
  const owner = await world.newOwner();
  await openVault(world, owner);
  await press('Settings', 'tab');
  await press(/Bring a vault in/);

  pickers.choice = [{ name: 'Holiday.zip', mimeType: 'application/zip', bytes: new Uint8Array(100) }];
  await press('Choose the ZIP file');
  await screen.findByText(/This is not a Sealpost copy/);
  pickers.choice = [{ name: 'Sealpost vault.zip', mimeType: 'application/zip', bytes: zip }];
  await press('Choose the ZIP file');
  fireEvent.changeText(await screen.findByLabelText('The copy’s passphrase'), before.passphrase);
  await press('Open the copy');
  await press('Bring it in');
  await screen.findByText(/Next goes to Lily <b> on/);
  await press('Resume all');
  await press('Yes, resume here');
  await press('See your packages');

  await owner.vault.refresh();
  expect(owner.vault.contents.packages).toMatchObject([{ state: 'active', itemIds: { length: 4 } }]);
  expect(await owner.vault.items.readMessage(owner.vault.contents.items[0])).toBe('With all my love.');
  // Android is given no copy to make, and iOS's own is gone once the vault has arrived.
  expect(pickers.bytesCopiedOnUiThread).toBe(0);
  await waitFor(() => expect(filesOnDisk().map(({ uri }) => uri)).toEqual([]));

  await press('People', 'tab');
  await press(/^Lily/);
  await press(/Make a sealed copy/);
  await press(/Print the slips/);
  await waitFor(() => expect(printer.sheets).not.toEqual([]));
  const wordsOn = (side: string) => [...side.matchAll(/<li><b>(\w+)/g)].map(([, word]) => word);
  expect(printer.sheets.flatMap(([front]) => wordsOn(front))).toEqual(slips.flatMap(({ words }) => words));
  expect(printer.sheets.flatMap(([, back = '']) => wordsOn(back))).toEqual([]);
  expect(printer.sheets[0][0]).toMatch(/For Lily &lt;b&gt;, on 6\sSeptember\s2027/);
});
