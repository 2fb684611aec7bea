import { namesOf, peopleWith, type Person } from '@sealpost/client';
import { isLive } from '@sealpost/contract';
import { useEffect, useState } from 'react';
import { DownloadRow } from '@/components/copies/DownloadRow';
import {
  Button,
  Card,
  describeFailure,
  Loading,
  Notice,
  Row,
  SectionHeading,
  Sheet,
  Text,
} from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import { useCopyDownloads } from '@/store/copyDownloads';
import { signOut } from '@/store/session';
import {
  blameCurrentPassphrase,
  CurrentPassphraseField,
  currentPassphraseSchema,
} from './CurrentPassphraseField';

function Losses({ linkHolders }: { linkHolders: Person[] }) {
  const { packages, peopleById } = useContents((contents) => contents);
  const waiting = packages.filter(({ state }) => isLive(state));
  return (
    <>
      {waiting.length === 0 ? (
        <Text colour="muted">No package is waiting to be sent.</Text>
      ) : (
        <>
          <SectionHeading small title="These will never be sent" />
          <Card rows>
            {waiting.map(({ id, name, recipientIds }) => (
              <Row
                key={id}
                icon="gift-outline"
                tone="error"
                title={name}
                subtitle={`To ${namesOf(peopleWith(recipientIds, peopleById), Infinity)}`}
              />
            ))}
          </Card>
        </>
      )}
      {linkHolders.length > 0 && (
        <Notice kind="warning">{`The links already sent to ${namesOf(linkHolders, Infinity)} will stop working.`}</Notice>
      )}
    </>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const vault = useVault();
  const isDownloading = useCopyDownloads((all) => Object.values(all).some((one) => one?.is === 'running'));
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState<Person[] | string>();
  useEffect(() => {
    // What is lost is read afresh: another device may have activated a package since the last refresh.
    vault
      .refresh()
      .then(() => vault.deliveries.linkHolders())
      .then(setFound, (failure) => setFound(describeFailure(failure)));
  }, [vault, attempt]);

  const { control, submit, busy } = useSubmit(
    currentPassphraseSchema,
    { current: '' },
    async ({ current }) => {
      if (isDownloading) throw new Error('A copy is still downloading. Let it finish, or stop it, first.');
      await vault.account.checkPassphrase(current);
      await vault.account.remove();
      await signOut('deleted');
    },
    blameCurrentPassphrase,
  );

  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Delete everything"
          disabled={!Array.isArray(found)}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Text>Every item, person and package will be erased from the server. This cannot be undone.</Text>
      <Card rows>
        <DownloadRow title="Download everything first" />
      </Card>
      {found === undefined ? (
        <Loading label="Checking what would be lost" />
      ) : typeof found === 'string' ? (
        <Notice kind="error" action={{ label: 'Try again', onPress: () => setAttempt(attempt + 1) }}>
          {found}
        </Notice>
      ) : (
        <>
          <Losses linkHolders={found} />
          <CurrentPassphraseField control={control} hint="Enter it to confirm." />
        </>
      )}
    </Sheet>
  );
}
