import { Refusal, requestedRange } from '@sealpost/contract';
import { free } from '@sealpost/sealing/buffers';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../context';

/** What the handler of a `bytes` route answers. The Range header and the streaming are dealt with here. */
export type BlobReply = { sizeBytes: number } & (
  | { blobKey: string }
  /** A file for a browser to save. The tag stays the same for as long as the bytes do, which lets it resume. */
  | { attachmentTag: string; read(start: number, end: number): AsyncIterable<Uint8Array> }
);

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
  const stream = 'read' in blob ? blob.read(start, end) : await context.blobs.read(blob.blobKey, start, end);
  if ('read' in blob) reply.headers({ 'content-disposition': 'attachment', etag: `"${blob.attachmentTag}"` });
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end - 1}/${blob.sizeBytes}`);
  reply.type('application/octet-stream').headers({ 'accept-ranges': 'bytes', 'content-length': end - start });
  await sendFreeing(stream, reply).catch((err) => context.log.error({ err }, 'blob could not be read'));
}

/** As `reply.send`, but frees each piece once the socket has taken it. Collecting them would cost more than sending. */
async function sendFreeing(stream: AsyncIterable<Uint8Array>, reply: FastifyReply) {
  const { raw } = reply.hijack();
  for (const [name, value] of Object.entries(reply.getHeaders())) raw.setHeader(name, value ?? '');
  const write = (piece: Buffer<ArrayBuffer>, _: unknown, next: () => void) =>
    raw.write(piece, (error) => {
      if (error) return;
      free(piece);
      next();
    });
  const left = new AbortController();
  finished(raw, () => left.abort());
  try {
    await pipeline(stream, new Writable({ write }), { signal: left.signal });
    raw.end();
  } catch (error) {
    raw.destroy();
    if (!left.signal.aborted && !(error instanceof Refusal)) throw error;
  }
}
