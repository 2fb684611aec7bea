import { Refusal } from '@sealpost/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** What the handler of a `bytes` route answers. The Range header and the streaming are dealt with here. */
export interface BlobReply {
  blobKey: string;
  sizeBytes: number;
  /** Called once a response that holds the blob's last byte has been sent in full. */
  onLastByte?: () => Promise<unknown>;
}

/** A header that cannot be read, or that asks for several ranges, is ignored (RFC 9110, 14.2). */
function requestedRange(header: string | undefined, size: number) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: last ? Math.min(Number(last) + 1, size) : size };
  return last ? { start: Math.max(size - Number(last), 0), end: size } : undefined;
}

export async function sendBlob(
  context: Context,
  blob: BlobReply,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const range = requestedRange(request.headers.range, blob.sizeBytes);
  const { start, end } = range ?? { start: 0, end: blob.sizeBytes };
  if (range && start >= end) {
    const refusal = new Refusal('invalid_request', {}, 'That range is outside the file.');
    return reply.code(416).header('content-range', `bytes */${blob.sizeBytes}`).send(refusal.toJSON());
  }
  const stream = await context.blobs.read(blob.blobKey, start, end);
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end - 1}/${blob.sizeBytes}`);
  if (end === blob.sizeBytes) {
    reply.raw.once('finish', () =>
      blob.onLastByte?.().catch((err) => context.log.warn({ err }, 'fetch not recorded')),
    );
  }
  return reply
    .type('application/octet-stream')
    .headers({ 'accept-ranges': 'bytes', 'content-length': end - start })
    .send(stream);
}
