import type { Addition, Package } from '@sealpost/client';
import type { Schedule } from '@sealpost/contract';

/** A planner, saved or still in the wizard, and the ways to change it. */
export interface PlannerEditing {
  packageId: string;
  /** With any additions that the server does not have yet. */
  schedule: Schedule;
  saved?: Package;
  onAdd: (additions: Addition[]) => void;
  onRemove: (itemId: string) => void;
}

/** Where the draft of a letter for one day is kept. */
export const placeOnDay = (packageId: string, key: string) => `${packageId}.${key}`;
