// A browser already has all that the phone's twin installs.
export {};
