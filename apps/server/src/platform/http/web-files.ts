import fastifyStatic from '@fastify/static';
import { Refusal } from '@sealpost/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { locations } from '../../locations';
import { refuse } from './failures';

const PUBLIC_PAGES = [
  '/r/:token',
  '/v/:token',
  '/alive/:token',
  '/hold/:token',
  '/here/:token',
  '/stop/:token',
  '/report',
  '/about',
];

const sharedPolicy = [
  "default-src 'none'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];
const pagesPolicy = [
  ...sharedPolicy,
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "connect-src 'self'",
  // A service worker streams large downloads to disk, through a frame.
  "worker-src 'self'",
  "frame-src 'self' blob:",
  // The browser's own PDF viewer.
  'object-src blob:',
].join('; ');
/** A worker runs under the policy that its own script came with, so the decoders get WebAssembly and the pages do not. */
const decoderPolicy = "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; connect-src 'self'";
const appPolicy = [
  ...sharedPolicy,
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  "connect-src 'self' blob: data:",
  "worker-src 'self' blob:",
  "frame-src 'self' blob:",
  "manifest-src 'self'",
].join('; ');

const HASHED_NAME = /^\/pages\/assets\/|[.-][\da-f]{32}[.@]/;

function serveFolder(app: FastifyInstance, root: string, prefix: string, policy: string) {
  app.addHook('onRequest', async (request, reply) => {
    const caching = HASHED_NAME.test(request.url) && request.routeOptions.url?.endsWith('*');
    reply.header('content-security-policy', policy);
    reply.header('cache-control', caching ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.register(fastifyStatic, {
    root,
    prefix,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  return (reply: FastifyReply) =>
    existsSync(join(root, 'index.html'))
      ? reply.header('cache-control', 'no-cache').sendFile('index.html')
      : refuse(
          reply,
          new Refusal('unavailable', {}, 'These pages have not been built. Run “npm run build”.'),
        );
}

/** The pages behind emailed links. One document serves them all, and reads its own address. */
export async function publicPages(app: FastifyInstance): Promise<void> {
  const sendPage = serveFolder(app, locations.publicPages, '/pages/', pagesPolicy);
  app.addHook('onRequest', async ({ url }, reply) => {
    if (url.startsWith('/pages/libraries/')) reply.header('content-security-policy', decoderPolicy);
  });
  // The web app uses these pages' relay too.
  app.addHook('onRequest', async (_request, reply) => void reply.header('service-worker-allowed', '/'));
  for (const path of PUBLIC_PAGES) app.get(path, (_request, reply) => sendPage(reply));
}

export async function webApp(app: FastifyInstance): Promise<void> {
  const sendApp = serveFolder(app, locations.webApp, '/', appPolicy);
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? sendApp(reply)
      : refuse(
          reply.header('cache-control', 'no-store'),
          new Refusal('not_found', {}, 'There is no such route.'),
        ),
  );
}
