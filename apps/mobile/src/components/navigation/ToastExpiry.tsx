import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { toast } from '@/store/prompts';

/** The failure of something done on one screen does not follow the owner to the next. */
export function ToastExpiry() {
  const pathname = usePathname();
  useEffect(() => toast.hideIf(({ ofScreen }) => ofScreen), [pathname]);
  return null;
}
