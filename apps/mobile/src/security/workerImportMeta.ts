// Expo compiles `import.meta` to this global, which it defines for the page but not for a worker. libsodium reads it.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
