import { createHmac } from 'node:crypto';
import type { Context, Transaction } from '../context';

/** Someone who gets mail on an owner's behalf. */
export interface Reader {
  ownerId: string;
  address: string;
}

/** A mail that its reader did not ask for, so that they may have stopped it. */
export interface UnaskedMail extends Reader {
  messageId: string;
  /** It is meant for someone in the reader's care. */
  forChild: boolean;
  countsTowardCap: boolean;
}

/** Why a mail may not leave. `erased`: its owner's account is gone. */
export type Bar = 'stopped' | 'capped' | 'erased';

/** Gives the mails that may not leave. It keeps their owners locked until the transaction ends. */
export type MailGate = (
  context: Context,
  tx: Transaction,
  mails: UnaskedMail[],
) => Promise<Map<UnaskedMail, Bar>>;

/** The same in every mail from one owner to one address, so a reader has one row however much they are sent. */
export const stopTokenFor = ({ codeKey }: Context, { ownerId, address }: Reader) =>
  createHmac('sha256', codeKey).update(`stop ${ownerId} ${address}`).digest('hex').slice(0, 40);
