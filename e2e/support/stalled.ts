import { request, type OutgoingHttpHeaders } from 'node:http';

export interface Stalled {
  /** The status, or `cut off`; undefined while the server is still waiting. */
  outcome?: number | 'cut off';
  /** Resolves once all that will be sent has left, or the connection has ended. */
  sent: Promise<unknown>;
  abandon(): void;
}

/** Sends all of a body but its last byte, and then says nothing more. */
export function stall(method: string, url: string, headers: OutgoingHttpHeaders, body: Buffer): Stalled {
  const sending = request(url, {
    method,
    agent: false,
    headers: { ...headers, connection: 'keep-alive', 'content-length': body.length },
  });
  const stalled: Stalled = {
    sent: new Promise((done) => sending.on('close', done).write(body.subarray(0, -1), done)),
    abandon: () => void sending.destroy(),
  };
  sending.on('response', ({ statusCode }) => (stalled.outcome ??= statusCode));
  sending.on('error', () => (stalled.outcome ??= 'cut off'));
  return stalled;
}
