import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto. Not `getRandomBytes`, which can fall back to Math.random in development.
Object.assign(globalThis, { crypto: { getRandomValues } });
