import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { normalizeIP } from '@fastify/rate-limit';
import { DEFAULT_BODY_BYTES, Refusal } from '@sealpost/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { limitBodies } from './body-places';
import { acceptByteBodies } from './byte-body';
import { answerFailures, refuse } from './failures';
import { acceptJsonBodies } from './json-body';
import { mount, type Admission } from './mount';
import { publicPages, webApp } from './web-files';

/** What the vault's server and a separate courier share: limits, refusals, headers and a log without secrets. */
export async function createHttpServer(settings: Settings, log: Log): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: DEFAULT_BODY_BYTES,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 15 * 60_000,
    return503OnClosing: false,
    // A token may arrive with its secret attached, where a mail gateway turned the "#" into "%23".
    routerOptions: { maxParamLength: 1000, ignoreTrailingSlash: true },
    frameworkErrors: (_error, _request, reply) => void refuse(reply, new Refusal('invalid_request')),
  });
  answerFailures(app, log);
  limitBodies(app, ({ caller, ip }) => caller?.session?.ownerId ?? normalizeIP(ip ?? ''));
  acceptJsonBodies(app);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    strictTransportSecurity: settings.publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    // The pattern and never the URL, which may hold a token or a link's secret.
    const entry = { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) };
    log[method === 'GET' && statusCode < 500 ? 'debug' : 'info'](entry, 'request');
  });
  return app;
}

/** What the routes need from the rest of the server. */
interface Surroundings extends Admission {
  /** Told of every request that may have made some work due. */
  changed(): void;
}

export async function createApp(context: Context, features: Feature[], server: Surroundings) {
  const app = await createHttpServer(context.settings, context.log);
  // Callers prove themselves with a bearer token and never a cookie, so another origin gains nothing.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  acceptByteBodies(app);
  app.addHook('onSend', async (request) => {
    if (request.method !== 'GET') server.changed();
  });

  for (const served of features.flatMap((feature) => feature.routes ?? []))
    mount(app, context, server, served);
  app.get('/health', async (_request, reply) => {
    const problems = (await context.problems()).map(({ what }) => what);
    return reply.code(problems.length > 0 ? 503 : 200).send({ ok: problems.length === 0, problems });
  });
  app.register(publicPages);
  app.register(webApp);
  return app;
}
