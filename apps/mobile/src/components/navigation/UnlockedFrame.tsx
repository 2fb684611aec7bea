import { ScreenSurroundings } from '@/components/kit/Screen';
import { DeathNotice } from '@/components/verification/DeathNotice';
import { useAutoLock } from '@/hooks/useAutoLock';
import { useBiometricOffer } from '@/hooks/useBiometricOffer';
import { useFreshVault } from '@/hooks/useFreshVault';
import { usePush } from '@/hooks/usePush';
import { ScreenStack } from './ScreenStack';
import { StatusStrip } from './StatusStrip';

const surroundings = { banner: <StatusStrip /> };

/** Mounted from unlock to lock: the place for whatever runs while the vault is open. */
export function UnlockedFrame() {
  useAutoLock();
  useFreshVault();
  usePush();
  useBiometricOffer();
  return (
    <ScreenSurroundings value={surroundings}>
      <DeathNotice>
        <ScreenStack />
      </DeathNotice>
    </ScreenSurroundings>
  );
}
