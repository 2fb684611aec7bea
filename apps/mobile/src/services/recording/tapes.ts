import type { OpenVault } from '@sealpost/client';
import type { Recording } from '@/types/recording';

// On a phone a recording is a picker's copy like any other, and outlasts a restart in the same way.

export const recordingsLeftBehind = async (_vault: OpenVault): Promise<Recording[]> => [];

export async function forgetRecordings(_accountId: string) {}
