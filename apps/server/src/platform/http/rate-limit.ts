import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '@sealpost/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { countUse } from '../operations/rate-counts';
import { MINUTE } from '../time';

/** Limits each caller on each route. An IPv6 caller is its /64, since one household has all of those addresses. */
export async function limitRate(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const subject = `${request.routeOptions.url} ${normalizeIP(request.ip ?? '')}`;
  const { count, resetsAt } = await countUse(context, subject, MINUTE);
  if (count <= context.settings.requestsPerMinute) return;
  reply.header('retry-after', Math.ceil((resetsAt.getTime() - context.clock.now().getTime()) / 1000));
  throw new Refusal('rate_limited');
}
