import type { Person } from '@sealpost/client';
import { CopyButton, CopyProgress } from '@/components/copies/CopyProgress';
import { useCopyDownload } from '@/components/copies/useCopyDownload';
import { Button, Sheet, Text } from '@/components/kit';
import { useVault } from '@/hooks/useVault';

export function SaveSheet({ person: { id, name }, onClose }: { person: Person; onClose: () => void }) {
  const vault = useVault();
  const making = useCopyDownload(
    id,
    async () => ({ ...(await vault.copies.prepareSealedCopy(id)), madeFrom: vault.contents }),
    ({ moving }, copy) => moving.noteSealedCopy(id, copy),
  );
  return (
    <Sheet
      title="Save the copy"
      onClose={onClose}
      footer={
        making.download?.is === 'saved' ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <CopyButton making={making} label="Download" />
        )
      }
    >
      <Text>{`All that is planned for ${name}, still encrypted. It opens only with the slips, which are not in it, so it can be kept anywhere. Two USB sticks are a good start.`}</Text>
      <CopyProgress making={making} />
    </Sheet>
  );
}
