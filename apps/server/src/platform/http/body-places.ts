import {
  DEFAULT_BODY_BYTES,
  LARGE_BODIES_PER_ACCOUNT,
  LARGE_BODIES_PER_SERVER,
  Refusal,
  SMALL_BODIES_PER_CALLER,
} from '@sealpost/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { IncomingMessage } from 'node:http';

/** After this much silence a body gives up its place to one that needs it, such as its own retry. */
const STALLED_SECONDS = 5;
const ABANDONED_SECONDS = 60;

/** One request's leave to hold its body in memory. */
class Place {
  silentSeconds = 0;
  readonly caller: string;
  readonly #request: IncomingMessage;
  readonly #taken: Set<Place>;
  readonly #timer: NodeJS.Timeout;

  constructor(caller: string, request: IncomingMessage, taken: Set<Place>) {
    this.caller = caller;
    this.#request = request;
    this.#taken = taken.add(this);
    const { socket } = request;
    let { bytesRead } = socket;
    // Seconds are counted and not measured, so that time for which this process stood still is blamed on nobody.
    this.#timer = setInterval(() => {
      const waitsForUs = !socket.destroyed && (request.complete || request.readableLength > 0);
      this.silentSeconds = waitsForUs || socket.bytesRead > bytesRead ? 0 : this.silentSeconds + 1;
      ({ bytesRead } = socket);
      if (this.silentSeconds >= ABANDONED_SECONDS) this.cutOff();
    }, 1000).unref();
  }

  leave(): void {
    clearInterval(this.#timer);
    this.#taken.delete(this);
  }

  cutOff(): void {
    this.leave();
    this.#request.destroy();
  }
}

function places(perCaller: number, perServer: number) {
  const taken = new Set<Place>();
  return function take(caller: string, request: IncomingMessage): Place | undefined {
    const own = [...taken].filter((place) => place.caller === caller);
    const rivals = own.length >= perCaller ? own : taken.size >= perServer ? [...taken] : undefined;
    const stalled = rivals?.find((place) => place.silentSeconds >= STALLED_SECONDS);
    if (rivals && !stalled) return undefined;
    stalled?.cutOff();
    return new Place(caller, request, taken);
  };
}

/**
 * Bounds the memory that bodies can take, by refusing before they are read. Small bodies have places of their own,
 * so that no upload can keep out a pause or an "I'm alive".
 */
export function limitBodies(app: FastifyInstance, callerOf: (request: FastifyRequest) => string): void {
  const takeLarge = places(LARGE_BODIES_PER_ACCOUNT, LARGE_BODIES_PER_SERVER);
  const takeSmall = places(SMALL_BODIES_PER_CALLER, Infinity);
  const held = new WeakMap<FastifyRequest, Place>();

  app.addHook('preParsing', async (request, reply) => {
    const { method, headers, raw, routeOptions } = request;
    const bytes = headers['transfer-encoding'] ? routeOptions.bodyLimit : Number(headers['content-length']);
    if (!bytes || method === 'GET') return;
    // Fastify's own refusal closes the connection, and a client that is still sending would never read it.
    if (bytes > routeOptions.bodyLimit) throw new Refusal('too_large');
    if (raw.destroyed) throw new Refusal('invalid_request', {}, 'The body was cut short.');

    const isLarge = bytes > DEFAULT_BODY_BYTES;
    const place = (isLarge ? takeLarge : takeSmall)(callerOf(request), raw);
    if (!place) {
      reply.header('retry-after', STALLED_SECONDS);
      throw new Refusal('rate_limited', {}, 'Too much is being sent at once. Please try again in a moment.');
    }
    held.set(request, place);
    if (!isLarge) raw.once('end', () => place.leave());
  });
  // Not when the connection closes: the handler goes on, and still has the body.
  app.addHook('onSend', async (request) => held.get(request)?.leave());
}
