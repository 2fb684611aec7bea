export const PACKAGE_STATES = ['draft', 'active', 'paused', 'delivered', 'cancelled'] as const;
export type PackageState = (typeof PACKAGE_STATES)[number];

/** What each move makes of each state. A state that a move does not list refuses it. */
const MOVES = {
  edit: { draft: 'draft', active: 'active', paused: 'paused' },
  activate: { draft: 'active' },
  pause: { active: 'paused' },
  resume: { paused: 'active' },
  sendNow: { active: 'active' },
  finish: { active: 'delivered' },
  // What was delivered stays delivered; deleting it ends its links.
  delete: { draft: 'cancelled', active: 'cancelled', paused: 'cancelled', delivered: 'delivered' },
} as const satisfies Record<string, Partial<Record<PackageState, PackageState>>>;

export type PackageMove = keyof typeof MOVES;

export function stateAfter(state: PackageState, move: PackageMove): PackageState | null {
  const moves: Partial<Record<PackageState, PackageState>> = MOVES[move];
  return moves[state] ?? null;
}

export const canMove = (state: PackageState, move: PackageMove) => stateAfter(state, move) !== null;

/** The states in which a package may still send, so that what it depends on must stay. */
export const LIVE_STATES = ['active', 'paused'] as const satisfies PackageState[];
export const isLive = (state: PackageState) => LIVE_STATES.some((live) => live === state);
