import { Notice } from '@/components/kit';

/** The master key is never replaced, so a copy of its old wraps opens for good. */
export function OfflineDeviceNotice() {
  return (
    <Notice title="What a device that stays offline keeps">
      Its copy of your vault and its key, which the old passphrase and the old words still open. It can fetch
      nothing new without signing in, so change your password too if someone may know it.
    </Notice>
  );
}
