import type * as z from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone. A token in the path may still be needed.
 * - `pass`: a visitor who entered the emailed code for the token in the path.
 * - `signedIn`: a session, which proves only the mailbox or the password.
 * - `owner`: a session that has also proved the master key.
 */
export type Access = 'public' | 'pass' | 'signedIn' | 'owner';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** `bytes` is a raw application/octet-stream body. */
  body?: z.ZodType | 'bytes';
  /** Absent for 204 No Content. */
  response?: z.ZodType | 'bytes';
  /** A list in the response that can run to many megabytes. */
  longList?: string;
  /** Absent for DEFAULT_BODY_BYTES. */
  maxBodyBytes?: number;
  /** Refused while the server's disk is nearly full, which leaves the room to deliveries and to whatever stops one. */
  addsData?: true;
}

type Part<R, Name extends 'params' | 'query' | 'body'> =
  R extends Record<Name, infer Schema>
    ? Record<Name, Schema extends z.ZodType ? z.input<Schema> : Uint8Array>
    : unknown;

export type RequestOf<R extends Route> = Part<R, 'params'> & Part<R, 'query'> & Part<R, 'body'>;

export type ResponseOf<R extends Route> = R extends { response: infer Schema }
  ? Schema extends z.ZodType
    ? z.output<Schema>
    : Uint8Array<ArrayBuffer>
  : void;

/** A route's path with its `:name` parts filled in. */
export function pathOf(route: Pick<Route, 'path'>, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
