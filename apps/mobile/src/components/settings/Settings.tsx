import { planNames, readableAddress } from '@sealpost/contract';
import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  ChipGroup,
  confirm,
  IconButton,
  Inline,
  Row,
  Screen,
  SectionHeading,
  showPlans,
  Text,
  useAction,
} from '@/components/kit';
import { BringInRow } from '@/components/moving/BringInRow';
import { DownloadRow } from '@/components/copies/DownloadRow';
import { UsageBars } from '@/components/plans/UsageBars';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import { itemListCsv } from '@/services/itemList';
import { saveFile } from '@/services/items/receivers';
import { useAppearance, type ThemeChoice } from '@/store/appearance';
import { lockEveryTab, signOut } from '@/store/session';
import { AddressSheet } from './AddressSheet';
import { BiometricToggle } from './BiometricToggle';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { NameSheet } from './NameSheet';
import { NewWordsSheet } from './NewWordsSheet';
import { PassphraseSheet } from './PassphraseSheet';
import { PasswordSheet } from './PasswordSheet';
import { RecoverySheet } from './RecoverySheet';
import { RemoveAddressSheet } from './RemoveAddressSheet';
import { CheckInRow } from '@/components/check-ins/CheckInRow';

const themes = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

type SheetProps = { onClose: () => void };

const sheets = {
  name: NameSheet,
  address: (props: SheetProps) => <AddressSheet mailbox="main" {...props} />,
  secondAddress: (props: SheetProps) => <AddressSheet mailbox="second" {...props} />,
  removeAddress: RemoveAddressSheet,
  password: PasswordSheet,
  passphrase: PassphraseSheet,
  recovery: RecoverySheet,
  newWords: NewWordsSheet,
  delete: DeleteAccountSheet,
};

async function askToSignOut() {
  const sure = await confirm({
    title: 'Sign out?',
    message:
      'Active packages will still be sent. Uploads that have not finished wait on this device until you sign in again.',
    confirmLabel: 'Sign out',
  });
  if (sure) await signOut();
}

export function Settings() {
  const vault = useVault();
  const { displayName, email, secondEmail, plan } = useContents(({ account }) => account);
  const theme = useAppearance((appearance) => appearance.theme);
  const [open, setOpen] = useState<keyof typeof sheets>();
  const OpenSheet = open && sheets[open];

  const leave = useAction(askToSignOut);
  const exportList = useAction(() =>
    saveFile({ fileName: 'Sealpost items.csv', mimeType: 'text/csv' }, [
      new TextEncoder().encode(itemListCsv(vault.contents)),
    ]),
  );
  function chooseTheme(choice: ThemeChoice) {
    useAppearance.setState({ theme: choice });
    // The account's copy only gives a new device its first look, so the choice works offline too.
    vault.account.update({ theme: choice }).catch(() => undefined);
  }

  return (
    <Screen title="Settings">
      <Card rows>
        <Row
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          action={
            <IconButton
              icon="create-outline"
              label="Change your name"
              colour="primary"
              onPress={() => setOpen('name')}
            />
          }
        >
          <Text variant="small" colour="muted">
            {readableAddress(email)}
          </Text>
        </Row>
      </Card>

      <SectionHeading small title="Plan" />
      <Card>
        <Inline spread>
          <Text variant="heading">{`${planNames[plan]} plan`}</Text>
          <Button compact variant="secondary" label="See plans" onPress={showPlans} />
        </Inline>
        <UsageBars />
      </Card>

      <SectionHeading small title="Signing in and warnings" />
      <Card rows>
        <Row icon="mail-outline" title="Change email address" onPress={() => setOpen('address')} />
        <Row
          icon="notifications-outline"
          title={secondEmail ? 'Second address' : 'Add a second address'}
          subtitle={
            secondEmail
              ? readableAddress(secondEmail)
              : 'So that warnings still reach you if you lose a mailbox.'
          }
          onPress={() => setOpen('secondAddress')}
          action={
            secondEmail && (
              <IconButton
                icon="trash-outline"
                label="Remove second address"
                colour="muted"
                onPress={() => setOpen('removeAddress')}
              />
            )
          }
        />
        <CheckInRow />
        <Row icon="log-in-outline" title="Change password" onPress={() => setOpen('password')} />
      </Card>

      <SectionHeading small title="Security" />
      <Card rows>
        <BiometricToggle />
        <Row icon="key-outline" title="Change passphrase" onPress={() => setOpen('passphrase')} />
        <Row icon="document-text-outline" title="Show recovery words" onPress={() => setOpen('recovery')} />
        <Row icon="refresh-outline" title="Get new recovery words" onPress={() => setOpen('newWords')} />
        <Row
          icon="lock-closed-outline"
          title="Lock now"
          subtitle="It also locks after 5 minutes away."
          trailing={null}
          onPress={lockEveryTab}
        />
      </Card>

      <SectionHeading small title="Appearance" />
      <ChipGroup fill label="Theme" options={themes} value={theme} onChange={chooseTheme} />

      <SectionHeading small title="Account" />
      <Card rows>
        <DownloadRow />
        <Row
          icon="download-outline"
          tone="neutral"
          title="Export item list"
          subtitle="Titles and sizes, in a CSV file that is not encrypted."
          trailing={null}
          disabled={exportList.busy}
          onPress={exportList.run}
        />
        <BringInRow />
        <Row icon="log-out-outline" tone="neutral" title="Sign out" trailing={null} onPress={leave.run} />
        <Row icon="trash-outline" danger title="Delete account" onPress={() => setOpen('delete')} />
      </Card>
      <Text variant="caption" colour="muted" centred>
        Sealpost has no ads and no tracking.
      </Text>
      {OpenSheet && <OpenSheet onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
