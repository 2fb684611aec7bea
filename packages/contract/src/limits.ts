import type { RefusalCode } from './refusal';

const KB = 1024;
const MB = 1024 * KB;
const GB = 1024 * MB;

export const PLANS = ['free', 'personal', 'professional'] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_LIMITS: Record<Plan, { storageBytes: number; items: number; people: number }> = {
  free: { storageBytes: 10 * GB, items: 50, people: 5 },
  personal: { storageBytes: 50 * GB, items: 1000, people: 1000 },
  professional: { storageBytes: 200 * GB, items: 1000, people: 1000 },
};

export const MAX_PACKAGES = 1000;
export const MAX_PACKAGE_ITEMS = PLAN_LIMITS.professional.items;
export const MAX_PACKAGE_RECIPIENTS = PLAN_LIMITS.professional.people;

export const MAX_FILE_BYTES = 2 * GB;
/** The largest file once sealed, with its header and one tag a chunk. */
export const MAX_BLOB_BYTES = MAX_FILE_BYTES + MB;
/** A thumbnail is a JPEG whose longer side has at most this many pixels. */
export const THUMBNAIL_PIXELS = 384;
export const MAX_THUMBNAIL_BYTES = 32 * KB;
export const MAX_UPLOAD_CHUNK_BYTES = 64 * MB;
/** A copy's manifest is sent and kept in pieces of this size. */
export const MANIFEST_PIECE_BYTES = MB;
export const DEFAULT_BODY_BYTES = 64 * KB;
/** For a package with its wraps and one envelope a recipient. */
export const PACKAGE_BODY_BYTES = 8 * MB;

/** The largest package has about 11,000, and a megabyte of sealings at most 21,000. */
export const MAX_JSON_VALUES = 25_000;
/** Bodies over DEFAULT_BODY_BYTES that may be under way at once. A device sends two at a time. */
export const LARGE_BODIES_PER_ACCOUNT = 6;
export const LARGE_BODIES_PER_SERVER = 32;
/** Other bodies that may be arriving at once from one account, or from one address without an account. */
export const SMALL_BODIES_PER_CALLER = 200;

export const LINK_DAYS = 30;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

export interface Usage {
  storageBytes: number;
  items: number;
  people: number;
}

/** The limit that adding `more` would pass. Only what is added counts, so a downgrade keeps what exists. */
export function limitPassed(plan: Plan, used: Usage, more: Partial<Usage>): RefusalCode | null {
  const passes = (what: keyof Usage) => {
    const added = more[what];
    return added !== undefined && used[what] + added > PLAN_LIMITS[plan][what];
  };
  if (passes('items')) return 'item_limit';
  if (passes('people')) return 'people_limit';
  return passes('storageBytes') ? 'storage_limit' : null;
}
