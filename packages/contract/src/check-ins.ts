// "Still there?", for an owner whose death nobody might think to report.
import * as z from 'zod';
import { instantSchema } from './fields';
import type { Route } from './route';
import { onTrustedPage } from './trusted';

export const CHECK_IN_MONTHS = { min: 1, max: 24, usual: 6 } as const;
export const MOST_AWAY_DAYS = 366;

export const checkInChoicesSchema = z.object({
  /** Months with no use of the account before the owner is asked. Null is never, but for a silence condition. */
  months: z.int().min(CHECK_IN_MONTHS.min).max(CHECK_IN_MONTHS.max).nullable(),
  /** No time before this counts as silence. */
  awayUntil: instantSchema.nullable(),
});

const checkInLinkSchema = z.object({
  senderName: z.string(),
  /** False once the owner has been heard from, in any way. */
  isAsked: z.boolean(),
});

const lookInSchema = z.object({
  isAsked: z.boolean(),
  /** Unless someone says that the owner is alive, something will be sent. */
  leadsToSend: z.boolean(),
});

export type CheckInChoices = z.infer<typeof checkInChoicesSchema>;
export type LookIn = z.infer<typeof lookInSchema>;

export const USUAL_CHECK_INS: CheckInChoices = { months: CHECK_IN_MONTHS.usual, awayUntil: null };

const byLink = { access: 'public', params: onTrustedPage.params, response: checkInLinkSchema } as const;

export const checkInRoutes = {
  setCheckIns: {
    method: 'PUT',
    path: '/account/check-ins',
    access: 'owner',
    summary: 'Choose after how many quiet months to be asked, or be away for up to a year.',
    body: checkInChoicesSchema.partial(),
    response: checkInChoicesSchema,
  },
  getCheckInLink: {
    ...byLink,
    method: 'GET',
    path: '/here/:token/status',
    summary: 'Whether a check-in awaits its answer. Reading it answers nothing.',
  },
  answerCheckIn: {
    ...byLink,
    method: 'POST',
    path: '/here/:token/answer',
    summary: '“I’m still here”, with no sign-in.',
  },
  getLookIn: {
    ...onTrustedPage,
    method: 'GET',
    path: '/v/:token/look-in',
    summary: 'Whether a verifier or deputy is asked to look in on a silent owner.',
    response: lookInSchema,
  },
  sayAlive: {
    ...onTrustedPage,
    method: 'POST',
    path: '/v/:token/look-in',
    summary: '“They are alive”, which starts the count of a silence again.',
    response: lookInSchema,
  },
} as const satisfies Record<string, Route>;
