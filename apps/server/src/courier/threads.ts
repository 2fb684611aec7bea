import Tinypool from 'tinypool';
import { locations } from '../locations';
import type openEnvelope from './open-envelope';

const IDLE_MS = 30_000;

/**
 * Opening an envelope costs more than all the rest of a delivery, so it is kept off the thread that serves requests.
 * The threads start when there is mail to send, and end soon after.
 */
export function openingInThreads(): typeof openEnvelope {
  const pool = new Tinypool({
    filename: locations.envelopeThread,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_MS,
  });
  return (opening) => pool.run(opening);
}
