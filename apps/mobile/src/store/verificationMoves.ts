// "I'm alive", and the offers that follow it.
import { reviewDeathReports, type OpenVault } from '@sealpost/client';
import { router } from 'expo-router';
import { asking, toast } from '@/store/prompts';

export async function reviewEndedReports(vault: OpenVault): Promise<void> {
  const { done, toEdit } = await reviewDeathReports(asking(vault));
  if (done.length > 0) toast.success(done.join(' '));
  if (toEdit) router.push(`/package/${toEdit.id}/conditions`);
}

/** Cancels every report first, so that nothing after it can leave one standing. */
export async function cancelDeathReports(vault: OpenVault): Promise<void> {
  await vault.account.cancelDeathReports();
  await reviewEndedReports(vault);
}
