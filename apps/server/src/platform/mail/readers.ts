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
