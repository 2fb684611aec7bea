import { useEffect } from 'react';
import { biometrics } from '@/security/biometrics';
import { confirm } from '@/store/prompts';
import { currentAccount } from '@/store/session';
import { setBiometricUnlock } from '@/store/unlock';
import { reportFailure } from './useAction';
import { useVault } from './useVault';

/** After a new fingerprint or face has turned biometric unlock off, offers once to turn it on again. */
export function useBiometricOffer() {
  const vault = useVault();
  useEffect(() => {
    async function offer() {
      if (currentAccount().biometrics !== 'changed') return;
      await setBiometricUnlock(vault, false);
      const wanted =
        (await biometrics.available()) &&
        (await confirm({
          title: 'Turn biometric unlock back on?',
          message: 'Anyone whose fingerprint or face is on this device will be able to open your vault.',
          confirmLabel: 'Turn it on',
          cancelLabel: 'Not now',
        }));
      if (wanted) await setBiometricUnlock(vault, true);
    }
    offer().catch(reportFailure);
  }, [vault]);
}
