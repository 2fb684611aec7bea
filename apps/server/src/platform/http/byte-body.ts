import { Refusal } from '@sealpost/contract';
import { free } from '@sealpost/sealing/buffers';
import type { FastifyInstance } from 'fastify';
import { finished, PassThrough, type Readable } from 'node:stream';

/**
 * The body of a `bytes` route, as it arrives. Each piece is freed when the next is asked for.
 * It throws if it passes the route's limit or is cut short.
 */
export class ByteBody {
  readonly #stream: Readable;
  readonly #mostBytes: number;

  constructor(stream: Readable, mostBytes: number) {
    this.#stream = stream;
    this.#mostBytes = mostBytes;
  }

  async *[Symbol.asyncIterator](): AsyncGenerator<Buffer> {
    // Read directly, a stream joins the pieces that wait in it, and stopping early would close the connection.
    const pieces = this.#stream.pipe(new PassThrough({ objectMode: true }));
    finished(this.#stream, (error) => error && pieces.destroy(error));
    let length = 0;
    try {
      for await (const piece of pieces) {
        if ((length += piece.length) > this.#mostBytes) break;
        yield piece;
        free(piece);
      }
    } catch {
      throw new Refusal('invalid_request', {}, 'The body was cut short.');
    } finally {
      // A browser reads no answer, not even a refusal, until it has sent everything.
      this.#stream.unpipe(pieces).resume();
    }
    if (length > this.#mostBytes) throw new Refusal('too_large');
  }
}

export function acceptByteBodies(app: FastifyInstance): void {
  app.addContentTypeParser('application/octet-stream', ({ routeOptions }, stream, done) =>
    done(null, new ByteBody(stream, routeOptions.bodyLimit)),
  );
}
