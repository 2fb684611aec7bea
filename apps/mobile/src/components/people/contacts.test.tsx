import { screen, waitFor } from '@testing-library/react-native';
import { openVault, press } from '../../../testing/app';
import { addressBook } from '../../../testing/device/contacts';
import { filesOnDisk } from '../../../testing/device/disk';
import { startWorld } from '../../../testing/world';

const android = process.env.EXPO_OS === 'android';

test('a person comes from the contact picker, with a permission only where the system needs one', async () => {
  const world = await startWorld();
  const owner = await world.newOwner();
  await openVault(world, owner);
  await press('People', 'tab');
  await press('Add a person');
  await screen.findByText('Choose from contacts');
  expect(addressBook.permissionRequests).toBe(0);

  if (android) {
    addressBook.allowed = false;
    await press('Choose from contacts');
    await screen.findByText('Sealpost may not read your contacts');
    addressBook.allowed = true;
  }

  addressBook.choice = {
    name: 'Raj Patel',
    emails: [{ email: 'raj@example.com' }],
    birthday: { year: 1993, month: 0, day: 2 },
  };
  await press('Choose from contacts');
  await screen.findByDisplayValue('raj@example.com');

  addressBook.choice = {
    firstName: 'Erika',
    lastName: 'Müller',
    emails: [{ email: 'erika@work.example' }, { email: 'oma@müller.example' }],
    birthday: { month: 1, day: 14 },
  };
  await press('Choose from contacts');
  await press(/oma@müller/);
  await screen.findByDisplayValue('Erika Müller');
  await press('Save');
  await waitFor(async () => {
    await owner.vault.refresh();
    expect(owner.vault.contents.people).toMatchObject([
      { name: 'Erika Müller', email: 'oma@xn--mller-kva.example', birthDate: '--02-14' },
    ]);
  });
  await screen.findByText(/oma@müller\.example/);
  expect(addressBook.permissionRequests).toBe(android ? 3 : 0);
  expect(filesOnDisk()).toHaveLength(0);
});
