import type { Context } from '../context';

export interface Session {
  ownerId: string;
  provedKey: boolean;
  tokenHash: string;
}

export async function findSession(_context: Context, _token: string): Promise<Session | undefined> {
  return undefined;
}
