import type { OpenVault } from '@sealpost/client';
import { useSession } from '@/store/session';

/** For screens behind the route guard, which unmounts them before they could see a locked vault. */
export function useVault(): OpenVault {
  const vault = useSession((session) => session.vault);
  if (!vault) throw new Error('The vault is locked.');
  return vault;
}
