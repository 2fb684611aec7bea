import { useEffect, useState } from 'react';
import { Row, Toggle, useAction } from '@/components/kit';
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
  if (!available && !on) {
    return (
      <Row
        icon="finger-print"
        tone="neutral"
        title="Biometric unlock"
        subtitle="Needs the phone app, with a fingerprint or face set up."
      />
    );
  }
  return (
    <Toggle
      icon="finger-print"
      label="Biometric unlock"
      hint="Use your fingerprint or face."
      checked={on}
      disabled={change.busy}
      onChange={change.run}
    />
  );
}
