import { create } from 'zustand';

/** Unsaved work by key, in the clear only while the vault is unlocked. */
export const useDrafts = create<Record<string, unknown>>(() => ({}));

/** Set while the device refuses to store them. */
export const useDraftKeeping = create(() => ({ failing: false }));
