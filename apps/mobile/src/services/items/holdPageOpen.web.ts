/** Makes the browser ask before the page is closed or reloaded, whenever `needed` says so. */
export function holdPageOpen(needed: () => boolean) {
  const ask = (event: BeforeUnloadEvent) => needed() && event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
