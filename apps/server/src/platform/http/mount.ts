import { Refusal, type Route } from '@sealpost/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { ServedRoute } from '../feature';
import { sendBlob, type BlobReply } from './blob-reply';
import { sendChecked } from './long-reply';
import { limitRate } from './rate-limit';
import type { Session } from './session';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: { session?: Session; pass?: string };
  }
}

/** What decides whether a request is let in. */
export interface Admission {
  findSession(context: Context, token: string): Promise<Session | undefined>;
  hasRoom?(): Promise<boolean>;
}

async function identify(
  context: Context,
  { findSession }: Admission,
  { access }: Route,
  request: FastifyRequest,
) {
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

function parsePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const parsed = schema?.safeParse(value);
  if (!parsed?.error) return parsed?.data;
  const { path, message } = parsed.error.issues[0] ?? { path: [], message: '' };
  const sentence = message.endsWith('.') || path.length === 0 ? message : `${path.join('.')}: ${message}`;
  throw new Refusal('invalid_request', {}, sentence.slice(0, 300));
}

export function mount(
  app: FastifyInstance,
  context: Context,
  admission: Admission,
  { route, handle }: ServedRoute,
) {
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes,
    exposeHeadRoute: false,
    // Before the body is read, so that a request that will be refused cannot make the server hold one.
    async onRequest(request, reply) {
      // Every change has the disk looked at, so that a pause finds the reserve already given up for it.
      const isFull = route.method !== 'GET' && (await admission.hasRoom?.()) === false;
      if (route.access === 'public' && route.method !== 'GET') await limitRate(context, request, reply);
      request.caller = await identify(context, admission, route, request);
      if (isFull && route.addsData) throw new Refusal('disk_full');
      // Any other type would be read into memory whole, up to this route's far larger limit.
      if (route.body === 'bytes' && request.mediaType !== 'application/octet-stream') {
        throw new Refusal('invalid_request', {}, 'The body must be sent as application/octet-stream.');
      }
    },
    async handler(request, reply) {
      const result = await handle(context, {
        params: parsePart(route.params, request.params),
        query: parsePart(route.query, request.query),
        body: route.body === 'bytes' ? request.body : parsePart(route.body, request.body),
        ...request.caller,
      });
      if (route.response === 'bytes') return sendBlob(context, result as BlobReply, request, reply);
      return route.response
        ? sendChecked(reply, route.response, result, route.longList)
        : reply.code(204).send();
    },
  });
}
