import { Button, useAction } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { cancelDeathReports } from '@/store/verificationMoves';

export function AliveButton({ compact }: { compact?: boolean }) {
  const vault = useVault();
  const { run, busy } = useAction(() => cancelDeathReports(vault));
  return <Button label="I’m alive: cancel this" compact={compact} busy={busy} onPress={() => void run()} />;
}
