import { Refusal, requestedRange } from '@sealpost/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** What the handler of a `bytes` route answers. The Range header and the streaming are dealt with here. */
export interface BlobReply {
  blobKey: string;
  sizeBytes: number;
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
  return reply
    .type('application/octet-stream')
    .headers({ 'accept-ranges': 'bytes', 'content-length': end - start })
    .send(stream);
}
