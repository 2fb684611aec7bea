import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { claimBack, type Claimant } from '@/services/browserBack.web';

function useClaim(claimant: Claimant, onBack: (() => void) | undefined) {
  const wanted = onBack !== undefined;
  const goBack = useLatestCallback(() => onBack?.());
  useEffect(() => (wanted ? claimBack(claimant, goBack) : undefined), [claimant, wanted, goBack]);
}

export const useSystemBack = (onBack: (() => void) | undefined) => useClaim('screen', onBack);

export const useBackCloses = (onClose: () => void) => useClaim('dialog', onClose);
