import { createHmac } from 'node:crypto';
import type { Context } from '../context';
import type { Reader } from '../mail/readers';

/** The same in every mail from one owner to one address, so a reader has one row however much they are sent. */
export const stopTokenFor = ({ codeKey }: Context, { ownerId, address }: Reader) =>
  createHmac('sha256', codeKey).update(`stop ${ownerId} ${address}`).digest('hex').slice(0, 40);
