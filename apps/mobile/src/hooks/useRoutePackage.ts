import { useLocalSearchParams } from 'expo-router';
import { useContents } from './useContents';

/** The package that the screen's address names, unless it has been deleted. */
export function useRoutePackage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const planned = useContents(({ packagesById }) => packagesById.get(id));
  return planned?.deleted ? undefined : planned;
}
