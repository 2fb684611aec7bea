import type { Route } from '@sealpost/contract';
import type * as z from 'zod';
import type { Context } from '../context';
import type { ServedRoute } from '../feature';
import type { BlobReply } from './blob-reply';
import type { ByteBody } from './byte-body';
import type { Session } from './session';

type Part<R, Name extends 'params' | 'query' | 'body'> =
  R extends Record<Name, infer Schema>
    ? Record<Name, Schema extends z.ZodType ? z.output<Schema> : ByteBody>
    : unknown;

type Caller<R extends Route> = R['access'] extends 'signedIn' | 'owner'
  ? { session: Session }
  : R['access'] extends 'pass'
    ? /** The bearer token as it came. The handler checks that it belongs to the link in the path. */
      { pass: string }
    : unknown;

/** A request that has passed its route's access rule and schemas. */
export type Call<R extends Route> = Part<R, 'params'> & Part<R, 'query'> & Part<R, 'body'> & Caller<R>;

type Reply<R extends Route> = R extends { response: infer Schema }
  ? Schema extends z.ZodType
    ? z.input<Schema>
    : BlobReply
  : void;

/** Serves one route of the contract. The reply goes through its schema, which drops every field that it does not name. */
export const serve = <R extends Route>(
  route: R,
  handle: (context: Context, call: Call<R>) => Promise<Reply<R>>,
): ServedRoute => ({ route, handle });
