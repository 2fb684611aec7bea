import { Refusal, type Route } from '@sealpost/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { findSession, type Session } from '../../features/accounts/sessions';
import type { Context } from '../context';
import { sendBlob, type BlobReply } from './blob-reply';
import { ByteBody } from './byte-body';
import { limitRate } from './rate-limit';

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

export interface ServedRoute {
  route: Route;
  mount(app: FastifyInstance, context: Context): void;
}

async function identify(context: Context, { access }: Route, request: FastifyRequest): Promise<object> {
  if (access === 'public') return {};
  const token = /^Bearer (\S{1,512})$/i.exec(request.headers.authorization ?? '')?.[1];
  if (access === 'pass') {
    if (!token) throw new Refusal('code_needed');
    return { pass: token };
  }
  const session = token && (await findSession(context, token));
  if (!session) throw new Refusal('signed_out');
  if (access === 'owner' && !session.provedKey) throw new Refusal('locked');
  return { session };
}

function parsePart(schema: z.ZodType | 'bytes' | undefined, value: unknown): unknown {
  if (schema === 'bytes') {
    if (value instanceof ByteBody) return value;
    throw new Refusal('invalid_request', {}, 'The body must be sent as application/octet-stream.');
  }
  const parsed = schema?.safeParse(value);
  if (!parsed?.error) return parsed?.data;
  const { path, message } = parsed.error.issues[0] ?? { path: [], message: '' };
  const sentence = message.endsWith('.') || path.length === 0 ? message : `${path.join('.')}: ${message}`;
  throw new Refusal('invalid_request', {}, sentence.slice(0, 300));
}

/** Serves one route of the contract. The reply goes through its schema, which drops every field that it does not name. */
export function serve<R extends Route>(
  route: R,
  handle: (context: Context, call: Call<R>) => Promise<Reply<R>>,
): ServedRoute {
  const callers = new WeakMap<FastifyRequest, object>();
  return {
    route,
    mount(app, context) {
      app.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.maxBodyBytes,
        exposeHeadRoute: false,
        // Before the body is read, so that a stranger cannot make the server hold a large one.
        async onRequest(request, reply) {
          if (route.access === 'public' && route.method !== 'GET') await limitRate(context, request, reply);
          callers.set(request, await identify(context, route, request));
        },
        async handler(request, reply) {
          const call: unknown = {
            params: parsePart(route.params, request.params),
            query: parsePart(route.query, request.query),
            body: parsePart(route.body, request.body),
            ...callers.get(request),
          };
          const result = await handle(context, call as Call<R>);
          if (route.response === 'bytes') return sendBlob(context, result as BlobReply, request, reply);
          return route.response ? reply.send(route.response.parse(result)) : reply.code(204).send();
        },
      });
    },
  };
}
