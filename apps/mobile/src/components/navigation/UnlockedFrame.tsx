import { ScreenSurroundings } from '@/components/kit/Screen';
import { DeathNotice } from '@/components/verification/DeathNotice';
import { useAdditionsWatch } from '@/hooks/useAdditions';
import { useAutoLock } from '@/hooks/useAutoLock';
import { useBiometricOffer } from '@/hooks/useBiometricOffer';
import { useFreshVault } from '@/hooks/useFreshVault';
import { useWarmCaches } from '@/hooks/useWarmCaches';
import { Now, useTickingClock } from '@/hooks/useNow';
import { usePush } from '@/hooks/usePush';
import { OwnersClock, useDeviceClock } from '@/hooks/useReader';
import { useSharedTimeZone } from '@/hooks/useSharedTimeZone';
import { WithRail } from './Rail';
import { ScreenStack } from './ScreenStack';
import { StatusStrip } from './StatusStrip';

const surroundings = { banner: <StatusStrip /> };

/** Mounted from unlock to lock: the place for whatever runs while the vault is open. */
export function UnlockedFrame() {
  useAutoLock();
  useFreshVault();
  useWarmCaches();
  useAdditionsWatch();
  usePush();
  useBiometricOffer();
  const now = useTickingClock();
  const reader = useDeviceClock();
  useSharedTimeZone(reader.timeZone);
  return (
    <ScreenSurroundings value={surroundings}>
      <Now value={now}>
        <OwnersClock value={reader}>
          <DeathNotice>
            <WithRail>
              <ScreenStack />
            </WithRail>
          </DeathNotice>
        </OwnersClock>
      </Now>
    </ScreenSurroundings>
  );
}
