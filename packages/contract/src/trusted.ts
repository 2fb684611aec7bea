// The page of someone whom an owner has named. All of their roles share one link and one code.
import * as z from 'zod';
import { instantSchema } from './fields';
import type { Route } from './route';

export const ROLES = ['verifier', 'deputy', 'confirmer'] as const;
export type Role = (typeof ROLES)[number];

export const ACCEPTANCES = ['accepted', 'declined'] as const;

/** How things stand with a trusted person. Neither silence nor declining takes a role away. */
export const trustSchema = z.object({
  roles: z.array(z.enum(ROLES)),
  /** `none` until they have answered for every role that they now have. */
  answer: z.enum([...ACCEPTANCES, 'none']),
  answeredAt: instantSchema.nullable(),
  /** They have been asked, by an invitation or the yearly mail, since they last answered. */
  isAsked: z.boolean(),
  /** How their latest invitation or yearly mail fared. */
  mail: z.enum(['pending', 'sent', 'failed']),
});

const trustedPageSchema = trustSchema.omit({ mail: true }).extend({
  isOwnerGone: z.boolean(),
  /** All that is asked of them is whether they will take over from a deputy. */
  isOnlyOffered: z.boolean(),
});

export type Trust = z.infer<typeof trustSchema>;
export type TrustedPage = z.infer<typeof trustedPageSchema>;

/** What every route behind a trusted person's code has in common. */
export const onTrustedPage = { access: 'pass', params: z.object({ token: z.string().max(100) }) } as const;

export const trustedRoutes = {
  getTrustedPage: {
    ...onTrustedPage,
    method: 'GET',
    path: '/v/:token/roles',
    summary: 'What is asked of a trusted person, and whether they have accepted.',
    response: trustedPageSchema,
  },
  answerAsTrusted: {
    ...onTrustedPage,
    method: 'PUT',
    path: '/v/:token/acceptance',
    summary:
      'Accept these roles, say that one is still there, or decline. Declining tells the owner and removes nobody.',
    body: z.object({ answer: z.enum(ACCEPTANCES), roles: z.array(z.enum(ROLES)).max(ROLES.length) }),
    response: trustedPageSchema,
  },
} as const satisfies Record<string, Route>;
