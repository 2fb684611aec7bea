import { router, useNavigation } from 'expo-router';
import { isOpenInPane } from '@/store/panes';

/** Going back, for a screen that edits `parent`. After a reload or a lock only the tabs lie under it. */
export function useBackTo(parent: string) {
  const navigation = useNavigation();
  return () =>
    (navigation.getState()?.index ?? 0) > 1 || isOpenInPane(parent) ? router.back() : router.replace(parent);
}
