// Something that happens in a life, which a confirmer reports and the owner has some days to stop.
import * as z from 'zod';
import { idSchema, instantSchema } from './fields';
import type { Route } from './route';
import { onTrustedPage } from './trusted';

const nodeIdSchema = z.string().min(1).max(64);

/** An event of a package that someone has confirmed. */
export const confirmedEventSchema = z.object({
  /** The id of its condition. */
  nodeId: nodeIdSchema,
  /** A person id. */
  confirmedBy: idSchema,
  confirmedAt: instantSchema,
  /** Null until the owner's warning is out, and while a pause keeps the hold from running. */
  holdEndsAt: instantSchema.nullable(),
  /** The hold has been seen out. Until then the event sends nothing. */
  isMet: z.boolean(),
});

const eventSchema = z.object({ packageId: idSchema, nodeId: nodeIdSchema });

const askedEventSchema = eventSchema.extend({
  /** The names of this package's events, under the secret in the fragment of the confirmer's link. */
  encNames: z.string(),
  /** The days that the owner would have to stop it. */
  holdDays: z.int(),
  stage: z.enum(['awaited', 'held', 'happened']),
  /** They confirmed it themselves, and can take that back while it is held. */
  isOwn: z.boolean(),
});

const askedEventsSchema = z.object({ events: z.array(askedEventSchema) });

const holdStatusSchema = z.object({
  senderName: z.string(),
  state: z.enum(['running', 'stopped', 'over']),
  /** The confirmer's address. */
  confirmedBy: z.string().nullable(),
  endsAt: instantSchema.nullable(),
});

export type ConfirmedEvent = z.infer<typeof confirmedEventSchema>;
export type EventId = z.infer<typeof eventSchema>;
export type AskedEvent = z.infer<typeof askedEventSchema>;
export type HoldStatus = z.infer<typeof holdStatusSchema>;

const byHoldLink = {
  access: 'public',
  params: onTrustedPage.params,
  response: holdStatusSchema,
} as const;

export const eventRoutes = {
  listAskedEvents: {
    ...onTrustedPage,
    method: 'GET',
    path: '/v/:token/events',
    summary: 'The events that a confirmer is asked to look out for.',
    response: askedEventsSchema,
  },
  answerEvent: {
    ...onTrustedPage,
    method: 'PUT',
    path: '/v/:token/events',
    summary: '“This has happened”, or take that back while the owner’s hold lasts.',
    body: eventSchema.extend({ hasHappened: z.boolean() }),
    response: askedEventsSchema,
  },
  mailEventLink: {
    ...onTrustedPage,
    method: 'POST',
    path: '/v/:token/events/link',
    summary: 'Have the courier mail a confirmer the link that opens the events’ names.',
  },
  getHoldLink: {
    ...byHoldLink,
    method: 'GET',
    path: '/hold/:token/status',
    summary: 'How the hold of a confirmed event stands. Reading it changes nothing.',
  },
  stopByHoldLink: {
    ...byHoldLink,
    method: 'POST',
    path: '/hold/:token/stop',
    summary: 'Stop a confirmed event from the owner’s warning, while its hold lasts.',
  },
  stopEvent: {
    method: 'POST',
    path: '/events/stop',
    access: 'owner',
    summary: 'Say that a confirmed event has not happened. Its confirmers can report it again.',
    body: eventSchema,
  },
} as const satisfies Record<string, Route>;
