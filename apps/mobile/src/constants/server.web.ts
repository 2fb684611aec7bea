/** The web app talks only to the server that it came from. */
export const serverChoice = { open: false, suggested: '' };
