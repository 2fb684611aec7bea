import { Refusal } from '@sealpost/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { hasCode } from '../disk';
import type { Log } from '../log';

/** 53100 is PostgreSQL's disk_full; the last two are S3 stores that have filled. */
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'EFBIG', '53100', 'XMinioStorageFull', 'QuotaExceeded'];
/** No connection, a database that is starting or stopping, or a transaction that lost a race and can be repeated. */
const PASSING = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  '57P01',
  '57P02',
  '57P03',
  '53300',
  '40001',
  '40P01',
];
/** Text that PostgreSQL cannot store, such as a NUL or half of a surrogate pair. */
const UNSTORABLE = ['22021', '22P05'];

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error)) return new Refusal('server_error');
  const causedBy = (codes: string[]) =>
    hasCode(error, ...codes) || hasCode(error.cause, ...codes) || codes.includes(error.name);
  const status = 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 415) return new Refusal('invalid_request', {}, 'That content type is not accepted here.');
  if (hasCode(error, 'FST_ERR_CTP_INVALID_JSON_BODY', 'FST_ERR_CTP_EMPTY_JSON_BODY')) {
    return new Refusal('invalid_request', {}, 'The body is not valid JSON.');
  }
  if (status < 500 || causedBy(UNSTORABLE)) return new Refusal('invalid_request');
  if (causedBy(DISK_FULL)) return new Refusal('disk_full');
  return new Refusal(causedBy(PASSING) ? 'unavailable' : 'server_error');
}

export const refuse = (reply: FastifyReply, refusal: Refusal) =>
  reply.code(refusal.status).type('application/json').send(refusal.toJSON());

/** Every failure leaves as a refusal. Fastify's own messages quote the URL, so none is passed on. */
export function answerFailures(app: FastifyInstance, log: Log): void {
  app.setErrorHandler((err, request, reply) => {
    const refusal = refusalFor(err);
    if (refusal.status >= 500 && refusal !== err)
      log.error({ err, route: request.routeOptions.url }, 'request failed');
    return refuse(reply, refusal);
  });
}
