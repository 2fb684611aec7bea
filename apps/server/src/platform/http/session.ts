/** A signed-in device, as its bearer token shows it. */
export interface Session {
  ownerId: string;
  /** Signing in proves only the mailbox or the password. Changing anything needs the master key too. */
  provedKey: boolean;
  tokenHash: string;
}
