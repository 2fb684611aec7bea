/** A phone has the app installed. */
export const useOfflineStart = (): void => undefined;
