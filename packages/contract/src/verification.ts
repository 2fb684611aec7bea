import * as z from 'zod';
import { distinctIds, idSchema, instantSchema } from './fields';
import type { Route } from './route';

const VERIFICATION_STATES = ['open', 'confirmed', 'rejected', 'cancelled'] as const;

/** A report of the owner's death, as it stands for one package. A copy that release 0.1.0 left on a device lacks what has a default. */
export const verificationSchema = z.object({
  id: idSchema,
  packageId: idSchema,
  /** `open` while it gathers answers or waits; `confirmed` once the wait is over. */
  state: z.enum(VERIFICATION_STATES),
  quorum: z.int(),
  /** Person ids, the first reporter first. */
  confirmedBy: z.array(idSchema),
  deniedBy: z.array(idSchema),
  startedAt: instantSchema,
  /** Null until the wait has begun. */
  waitingUntil: instantSchema.nullable(),
  /** The report can still lead to a send, so the owner must be shown it and can cancel it. */
  cancellable: z.boolean(),
  /** The soonest that the wait can end, from the moment of quorum until it has. */
  earliestEnd: instantSchema.nullable().default(null),
  /** How many times the package went after the wait, and how many of those deliveries are not revoked. */
  sends: z.int().default(0),
  liveLinks: z.int().default(0),
  /** When the owner said that they are alive. A report whose package had gone by then stays `confirmed`. */
  cancelledAt: instantSchema.nullable().default(null),
  /** It is over, and the app has yet to show who made it and what it sent. */
  awaitsReview: z.boolean().default(false),
});

export const NOTICE_KINDS = [
  'address_change',
  'death_reported',
  'death_denied',
  'death_wait_began',
  'death_reminder',
  'event_confirmed',
  'delivery_failed',
  'link_unopened',
  'link_stuck',
  'link_expired',
  'renewal_asked',
  'send_skipped',
  'nothing_new_soon',
  'occasion_empty',
  'occasion_passed',
] as const;

const noticeSchema = z.object({
  /** Rises with each notice. */
  sequence: z.int(),
  kind: z.enum(NOTICE_KINDS),
  packageId: idSchema.nullable(),
  createdAt: instantSchema,
});

export type Verification = z.infer<typeof verificationSchema>;
export type OwnerNotice = z.infer<typeof noticeSchema>;

export const verificationRoutes = {
  cancelDeathReports: {
    method: 'POST',
    path: '/verifications/cancel',
    access: 'owner',
    summary: '“I’m alive”: cancel every report, clear all votes and tell the verifiers.',
  },
  reviewDeathReports: {
    method: 'POST',
    path: '/verifications/review',
    access: 'owner',
    summary: 'Mark reports that are over as seen, and with `revoke` end the links of all that they sent.',
    body: z.object({ reportIds: distinctIds(10_000), revoke: z.boolean() }),
  },
  listNotices: {
    method: 'GET',
    path: '/notices',
    access: 'signedIn',
    summary: 'The latest notices after a sequence number, oldest first. The local push service reads these.',
    query: z.object({ after: z.coerce.number<number>().int().min(0) }),
    response: z.object({ notices: z.array(noticeSchema) }),
  },
} as const satisfies Record<string, Route>;
