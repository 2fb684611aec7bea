import { Refusal } from '@sealpost/contract';
import { courierKeyId } from '@sealpost/sealing';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { createHttpServer } from '../platform/http/app';
import { carriesToken } from '../platform/http/bearer';
import type { Log } from '../platform/log';
import { bounceCursorSchema, bounceReportSchema } from '../platform/mail/bounces';
import type { Settings } from '../platform/settings';
import {
  confirmerOrderSchema,
  type Courier,
  deputyOrderSchema,
  orderSchema,
  resultSchema,
} from '../platform/mail/courier';

const keySchema = z.object({ publicKey: z.string().nullable() });
const KEY_TIMEOUT_MS = 3000;
const BOUNCES_TIMEOUT_MS = 4 * 60_000;
const KEY_FRESH_MS = 2000;
/** Longer than the courier waits for a mail server, so that its answer is heard. */
const POST_TIMEOUT_MS = 25 * 60_000;

/** The courier as a server of its own. It is given no database and no blobs. */
export async function courierSite(courier: Courier, token: string, settings: Settings, log: Log) {
  const site = await createHttpServer(settings, log);
  const onRequest = async ({ headers }: FastifyRequest) => {
    if (!carriesToken(headers, token)) {
      throw new Refusal('signed_out', {}, 'The courier’s token is wrong.');
    }
  };
  site.get('/health', async (_request, reply) => {
    const ok = (await courier.publicKey()) !== null;
    return reply.code(ok ? 200 : 503).send({ ok });
  });
  site.get('/key', { onRequest }, async () => ({ publicKey: await courier.publicKey() }));
  function takeOrders<Order>(
    path: string,
    schema: z.ZodType<Order>,
    post: (order: Order) => Promise<unknown>,
  ) {
    site.post(path, { onRequest }, async ({ body }) => {
      const order = schema.safeParse(body);
      if (!order.success) throw new Refusal('invalid_request');
      return post(order.data);
    });
  }
  takeOrders('/orders', orderSchema, (order) => courier.post(order));
  takeOrders('/deputy-orders', deputyOrderSchema, (order) => courier.postToDeputy(order));
  takeOrders('/confirmer-orders', confirmerOrderSchema, (order) => courier.postToConfirmer(order));
  takeOrders('/bounces', z.object({ after: bounceCursorSchema.optional() }), ({ after }) =>
    courier.bounces(after),
  );
  return site;
}

/** The vault's side of `courierSite`. A courier that cannot be reached holds deliveries and fails none. */
export function remoteCourier(url: string, token: string, log: Log): Courier {
  async function call<T>(
    path: string,
    schema: z.ZodType<T>,
    timeout: number,
    body?: object,
  ): Promise<T | null> {
    try {
      const response = await fetch(url + path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeout),
      });
      const answer: unknown = await response.json();
      if (!response.ok) throw new Error(`The courier answered ${response.status}.`);
      return schema.parse(answer);
    } catch (err) {
      log.warn({ err }, 'courier not reached');
      return null;
    }
  }

  // Every sync asks for the key, and must not become a call to the courier.
  let asked: { at: number; key: Promise<string | null> } | undefined;
  function publicKey() {
    if (!asked || performance.now() - asked.at > KEY_FRESH_MS) {
      const key = call('/key', keySchema, KEY_TIMEOUT_MS).then((answer) => answer?.publicKey ?? null);
      asked = { at: performance.now(), key };
    }
    return asked.key;
  }
  const post = async (path: string, order: object) =>
    (await call(path, resultSchema, POST_TIMEOUT_MS, order)) ?? { outcome: 'held' as const };
  return {
    publicKey,
    keyId: () => publicKey().then((key) => key && courierKeyId(key)),
    post: (order) => post('/orders', order),
    postToDeputy: (order) => post('/deputy-orders', order),
    postToConfirmer: (order) => post('/confirmer-orders', order),
    bounces: async (after) =>
      (await call('/bounces', bounceReportSchema, BOUNCES_TIMEOUT_MS, { after })) ?? {
        status: 'no_courier',
      },
  };
}
