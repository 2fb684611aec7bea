export type SealingFault =
  /** AES-GCM cannot tell a wrong key from altered or misplaced ciphertext, so neither can we. */
  | 'cannot-open'
  | 'newer-format'
  | 'unsafe-parameters'
  | 'short-passphrase'
  | 'wrong-passphrase'
  | 'mistyped-words'
  | 'wrong-recovery-key'
  | 'wrong-key-card'
  | 'wrong-courier-key';

/** Its message is written for the user and never holds a secret. */
export class SealingError extends Error {
  override readonly name = 'SealingError';
  readonly fault: SealingFault;

  constructor(fault: SealingFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

export const cannotOpen = () =>
  new SealingError(
    'cannot-open',
    'This cannot be decrypted: it is damaged, or the key is not the right one.',
  );

/** Says which key was wrong, where the user has just supplied it. */
export function blaming<T>(fault: SealingFault, message: string, open: () => T): T {
  try {
    return open();
  } catch (error) {
    throw error instanceof SealingError && error.fault === 'cannot-open'
      ? new SealingError(fault, message)
      : error;
  }
}
