// The router takes a browser's Back for a new address, and so leaves a whole screen without asking it. While a dialog
// or a screen has a step of its own to go back to, the move is undone before the router hears of it.

export type Claimant = 'dialog' | 'screen';

const claims: Record<Claimant, Set<() => void>> = { dialog: new Set(), screen: new Set() };
const foremost = () => [...claims.screen, ...claims.dialog].at(-1);

/** Missing before Safari 26.2 and Firefox 147, where Back leaves the screen and its draft is kept. */
const entries = window.navigation as Navigation | undefined;
const position = () => entries?.currentEntry?.index ?? 0;

/** Where the history stood before the Back that is being undone. */
let home: number | undefined;

entries?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
  const isBack = navigationType === 'traverse' && destination.sameDocument && destination.index < position();
  if (isBack && userInitiated && foremost()) home ??= position();
});

addEventListener(
  'popstate',
  (event) => {
    if (home === undefined) return;
    event.stopImmediatePropagation();
    if (position() !== home) return history.go(home - position());
    home = undefined;
    foremost()?.();
  },
  { capture: true },
);

/** Gives the browser's Back to `onBack`, until the function that this returns is called. */
export function claimBack(claimant: Claimant, onBack: () => void) {
  // From the app's first entry, Back would unload the page, which cannot be undone.
  if (entries && !entries.entries()[position() - 1]?.sameDocument) history.pushState(history.state, '');
  claims[claimant].add(onBack);
  return () => void claims[claimant].delete(onBack);
}
