/** A browser's Back leaves the page, and the draft is kept. */
export const useSystemBack: (onBack: () => void) => void = () => undefined;
