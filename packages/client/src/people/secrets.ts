import { type Bytes, type Key, keyCard, keyFromText, slipRoot } from '@sealpost/sealing';
import type { PersonRecord } from '../vault/owner-records';

/** What a person's printed card and slips come from. Someone who moved here keeps those of their first vault. */
export function personSecrets(
  masterKey: Key,
  { id, printed }: { id: string } & Pick<PersonRecord, 'printed'>,
): { card: Bytes; slipRoot: Key } {
  return printed
    ? { card: keyFromText(printed.card), slipRoot: keyFromText(printed.slipRoot) }
    : { card: keyCard(masterKey, id), slipRoot: slipRoot(masterKey, id) };
}
