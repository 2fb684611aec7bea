import { Button, Sheet, Text } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { CopyButton, CopyProgress } from './CopyProgress';
import { useCopyDownload } from './useCopyDownload';

export function DownloadSheet({ onClose }: { onClose: () => void }) {
  const vault = useVault();
  const making = useCopyDownload('vault', vault.copies.prepareVaultCopy, ({ moving }, copy) =>
    moving.noteVaultCopy(copy),
  );
  return (
    <Sheet
      title="Download everything"
      onClose={onClose}
      footer={
        making.download?.is === 'saved' ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <CopyButton making={making} label="Download" />
        )
      }
    >
      <Text>
        A copy of all your items, people and packages, still encrypted. It opens on any computer, with no
        server and no internet, and another Sealpost server can take it in.
      </Text>
      <Text colour="muted">
        It will always open with the passphrase or the recovery words that you have today. It sends nothing by
        itself.
      </Text>
      <CopyProgress making={making} />
    </Sheet>
  );
}
