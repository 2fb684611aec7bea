/** Where the server has what install.ts wrote. The web app and the public pages share it, and fetch it only at need. */
export const LIBRARIES = '/pages/libraries';
