import { router } from 'expo-router';
import { create } from 'zustand';
import { onLock, useSession } from './session';

export type DetailKind = 'item' | 'package' | 'person';

interface Panes {
  /** The id that each list shows beside itself, in a window that has room for both. */
  open: Partial<Record<DetailKind, string>>;
  /** Set while such a list is the screen in front. */
  inFront?: DetailKind;
}

export const usePanes = create<Panes>(() => ({ open: {} }));
// A mere lock leaves them, so that the owner comes back to what they were doing.
onLock(() => useSession.getState().account || usePanes.setState({ open: {} }));

const show = (kind: DetailKind, id?: string) =>
  usePanes.setState(({ open }) => ({ open: { ...open, [kind]: id } }));

const showingDetail = (navigate: typeof router.push) => (kind: DetailKind, id: string) =>
  usePanes.getState().inFront === kind ? show(kind, id) : navigate(`/${kind}/${id}`);

/** Beside its list where that is in front, and otherwise on a screen of its own. */
export const openDetail = showingDetail(router.push);

/** The same, in the place of the details that are showing. */
export const replaceDetail = showingDetail(router.replace);

/** Says whether there was a pane in front to close. */
export function closePane() {
  const { inFront } = usePanes.getState();
  if (inFront) show(inFront, undefined);
  return inFront !== undefined;
}

export const isOpenInPane = (path: string) =>
  Object.entries(usePanes.getState().open).some(([kind, id]) => path === `/${kind}/${id}`);
