import { create } from 'zustand';

/** Unsaved work by key, in the clear only while the vault is unlocked. */
export const useDrafts = create<Record<string, unknown>>(() => ({}));
