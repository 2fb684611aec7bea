import * as z from 'zod';

/** Every way the server says no: its HTTP status, and a sentence that can be shown as it is. */
export const REFUSALS = {
  invalid_request: [400, 'That request is not valid.'],
  wrong_code: [400, 'That code is not right, or it has expired.'],
  signed_out: [401, 'Please sign in again.'],
  wrong_credentials: [401, 'That email and password don’t match.'],
  code_needed: [401, 'Please confirm your email with a new code.'],
  item_limit: [402, 'Your plan has no room for more items.'],
  people_limit: [402, 'Your plan has no room for more people.'],
  storage_limit: [402, 'Your plan has no room for this file.'],
  locked: [403, 'Unlock your vault first.'],
  wrong_key: [403, 'That key does not belong to this vault.'],
  plan_not_offered: [403, 'On this server, paid plans are set by the person who runs it.'],
  not_invited: [403, 'This server takes new accounts by invitation. Ask the person who runs it.'],
  no_account: [404, 'There is no account with that address on this server.'],
  not_found: [404, 'That no longer exists.'],
  link_invalid: [404, 'This link is no longer valid.'],
  already_exists: [409, 'That already exists.'],
  stale: [409, 'This was changed on another device. Check the latest version and try again.'],
  wrong_state: [409, 'That can’t be done with this package as it is now.'],
  wrong_offset: [409, 'The upload is at another position.'],
  in_use: [409, 'An active package depends on this.'],
  vault_in_use: [409, 'A vault can be brought only into a new account, which has no people or packages yet.'],
  consent_needed: [409, 'This would send at once.'],
  courier_changed: [409, 'The key of this server’s courier has changed.'],
  too_large: [413, 'That is too large.'],
  not_ready: [422, 'This package is not ready to be sent.'],
  package_limit: [422, 'A vault holds at most 1,000 packages.'],
  code_locked: [429, 'Too many wrong codes. Ask for a new one.'],
  rate_limited: [429, 'Too many requests. Please wait a while and try again.'],
  server_error: [500, 'Something went wrong on the server. Please try again.'],
  unavailable: [503, 'The server can’t do that just now. Please try again.'],
  disk_full: [507, 'The server has run out of space. Nothing was lost; try again later.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** Codes and ids only: the server knows no names. */
const detailsSchema = z
  .object({
    /** With `in_use`, `consent_needed` and `stale`. */
    packageIds: z.array(z.string()),
    /** With `in_use`: the people whose mail goes care of this person. */
    personIds: z.array(z.string()),
    /** With `stale`: the delivery that came without a sealing for its person's present address. */
    deliveryId: z.string(),
    /** With `not_ready`. */
    problems: z.array(
      z.object({ code: z.string(), nodeId: z.string().nullish(), personId: z.string().nullish() }),
    ),
    /** With `signed_out`: the session’s account has been deleted. */
    accountErased: z.boolean(),
    /** With `wrong_offset`. */
    receivedBytes: z.number(),
    /** With `wrong_code`, on the public pages. */
    triesLeft: z.number(),
    /** With `link_invalid`: whether the visitor can have a new link mailed. */
    canRenew: z.boolean(),
    /** With `canRenew`: whether the sender has a say first and, once asked, when the new link goes. */
    asksSender: z.boolean(),
    renewsAt: z.string(),
  })
  .partial();

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  details: detailsSchema,
});

export type RefusalDetails = z.infer<typeof detailsSchema>;

/** Thrown by a rule on the server, sent as JSON, and thrown again by the client. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}, message: string = REFUSALS[code][1]) {
    super(message);
    this.code = code;
    this.status = REFUSALS[code][0];
    this.details = details;
  }

  toJSON(): z.infer<typeof refusalSchema> {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
