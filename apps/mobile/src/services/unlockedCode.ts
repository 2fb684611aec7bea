/** A phone has every screen installed. */
export const fetchUnlockedCode = async (): Promise<void> => undefined;
