/** Which server a phone talks to is the owner's choice; a build can suggest one. */
export const serverChoice = { open: true, suggested: process.env.EXPO_PUBLIC_SERVER_URL ?? '' };
