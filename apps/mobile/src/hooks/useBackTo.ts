import { router, useNavigation, type Href } from 'expo-router';

/** Going back, for a screen that edits `parent`. After a reload or a lock only the tabs lie under it. */
export function useBackTo(parent: Href) {
  const navigation = useNavigation();
  return () => ((navigation.getState()?.index ?? 0) > 1 ? router.back() : router.replace(parent));
}
