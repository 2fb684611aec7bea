import { useEffect, useState } from 'react';
import { Toggle, useAction } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { biometrics } from '@/security/biometrics';
import { useSession } from '@/store/session';
import { setBiometricUnlock } from '@/store/unlock';

export function BiometricToggle() {
  const vault = useVault();
  const on = useSession(({ account }) => account?.biometrics === 'on');
  const change = useAction((wanted: boolean) => setBiometricUnlock(vault, wanted));
  const [available, setAvailable] = useState(false);
  useEffect(() => void biometrics.available().then(setAvailable), []);
  const usable = available || on;
  return (
    <Toggle
      icon="finger-print"
      label="Biometric unlock"
      hint={
        usable ? 'Use your fingerprint or face.' : 'Needs the phone app, with a fingerprint or face set up.'
      }
      checked={on}
      disabled={!usable || change.busy}
      onChange={change.run}
    />
  );
}
