import { useState } from 'react';
import { platformWithProgress } from '@/security/platform';

/** The platform's cryptography, and how far it is through a passphrase where that is slow enough to show. */
export function useKeyProgress() {
  const [progress, setProgress] = useState(0);
  const [platform] = useState(() =>
    platformWithProgress((fraction) => setProgress(Math.round(fraction * 100) / 100)),
  );
  return { platform, progress };
}
