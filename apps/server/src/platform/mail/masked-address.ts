import { readableAddress } from '@sealpost/contract';

/** Enough for its reader to know which mailbox to open, and too little to tell a stranger who they are. */
export const maskedAddress = (address: string) => readableAddress(address).replace(/^(.)[^@]*/, '$1•••');
