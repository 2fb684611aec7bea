import type { Package } from '@sealpost/client';
import { Notice, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';

/** Shown when the server's copy of a package is not the one that its keys were made for. */
export function Mismatch({ planned }: { planned: Package }) {
  const vault = useVault();
  const people = useContents(({ peopleById }) => peopleById);
  const seal = useAction(() => vault.packages.sealAsShown(planned), {
    success: 'Sealed as it is shown here.',
  });
  if (vault.packages.isAsSealed(planned, people)) return null;
  return (
    <Notice
      kind="error"
      title="This is not as you last sealed it"
      action={{ label: 'It is right: seal it again', disabled: seal.busy, onPress: () => void seal.run() }}
    >
      The server may have put back something older, or another device was out of date. Check when it goes, who
      gets it and at which address. It opens with{' '}
      {planned.keyCards ? 'a link and a key card' : 'the link alone'}. If any of that is wrong, delete it and
      make it again.
    </Notice>
  );
}
