import { router } from 'expo-router';
import { useEffect } from 'react';
import { localPush, type PushMessage } from '@/services/push';
import { toast } from '@/store/prompts';
import { useVault } from './useVault';

/** A death report needs no words here: the refresh brings up its full-screen notice. */
const NEWS: Partial<Record<PushMessage['kind'], string>> = {
  address_change: 'A deputy has asked for a change of address.',
  event_confirmed: 'Someone says that a day you were waiting for has come.',
  delivery_failed: 'An email with a delivery could not be sent.',
  link_unopened: 'A package has not been opened yet.',
  link_stuck: 'Someone has not been able to open a package.',
  link_expired: 'A link has run out unopened.',
  renewal_asked: 'Someone has asked for a new link.',
  nothing_new_soon: 'A repeating package has nothing new for its next send.',
  occasion_empty: 'A day in one of your planners is near, and has nothing yet.',
  occasion_passed: 'A day in one of your planners has passed without being sent.',
  send_skipped: 'A repeating package had nothing new to send.',
};

/** Listens for push messages while the vault is open. */
export function usePush() {
  const vault = useVault();
  useEffect(() => {
    const push = localPush(vault.contents.account.id, vault.account.notices);
    const stopListening = push.onMessage(({ kind, packageId }) => {
      // Several that come at once share a refresh. If it fails, the regular one catches up.
      vault.refresh().catch(() => undefined);
      const show = () =>
        packageId
          ? router.push(`/package/${packageId}`)
          : router.navigate(kind === 'address_change' ? '/people' : '/activity');
      const news = NEWS[kind];
      if (news) toast.info(news, { label: 'Show', onPress: show });
    });
    const unregister = push.register();
    return () => {
      stopListening();
      unregister();
    };
  }, [vault]);
}
