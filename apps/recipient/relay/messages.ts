/** Addresses under this are answered by the relay, and never reach the server. */
export const RELAY_PATH = '/r/decrypted/';

/** From the relay to every open page, with a port for the reply. */
export interface FileWanted {
  url: string;
  range: string | null;
}

/** The first reply, from the one page that offered the file. */
export interface ResponseHead {
  status: number;
  headers: Record<string, string>;
}

export type Demand = 'more' | 'stop';
export type Supply = Uint8Array<ArrayBuffer> | 'done' | 'failed';
