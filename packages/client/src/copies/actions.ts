import { Refusal } from '@sealpost/contract';
import { keyToText, newId, sealRecord, sendKey, slipOf, slipWords } from '@sealpost/sealing';
import { stateToCarry } from '../moving/state';
import { personSecrets } from '../people/secrets';
import { itemKeyOf, type Item, type Person } from '../vault/contents';
import { storedKeysOf, type VaultSession } from '../vault/session';
import type { SendRecord, VaultContents } from './format';
import { overviewOf } from './overview';
import { copiedItem, isCopyable, leftOutOf, pack } from './packing';
import { sendsFor, type PlannedSend } from './sends';

export interface Slip extends PlannedSend {
  /** For its outside: "For Lily, on 6 September 2040". */
  label: string;
  words: string[];
  /** What its QR code holds. */
  qr: string;
}

const labelOf = ({ name }: Person, { when }: PlannedSend) => (when ? `For ${name}, ${when}` : `For ${name}`);

export function copyActions(session: VaultSession) {
  const { masterKey } = session;
  const newStamp = () => ({ id: newId(), madeAt: session.now().toISOString() });

  const slipFor = (person: Person, { planned, occasion }: PlannedSend) =>
    slipOf(personSecrets(masterKey, person).slipRoot, planned.originId ?? planned.id, occasion);

  function plannedFor(personId: string) {
    // A server that had gone back could otherwise get a slip printed for someone whom the owner has taken off.
    session.requireNoRollback();
    const person = session.contents.peopleById.get(personId);
    if (!person) throw new Refusal('not_found');
    return { person, sends: sendsFor(personId, session.contents, session.now()).sends };
  }

  /** The slips to print: one for each send that is still to go. */
  function slipsFor(personId: string): Slip[] {
    const { person, sends } = plannedFor(personId);
    return sends
      .filter(({ hasGone }) => !hasGone)
      .map((send) => {
        const words = slipWords(slipFor(person, send));
        return { ...send, label: labelOf(person, send), words, qr: words.join(' ') };
      });
  }

  async function prepareVaultCopy() {
    const state = await stateToCarry(session);
    const { contents: vault, sealedVault } = session;
    const { kdfSalt, kdfParams, wrappedMasterKey, recoveryWrappedMasterKey } = storedKeysOf(sealedVault);
    const stamp = newStamp();
    const contents: VaultContents = {
      ownerName: vault.account.displayName,
      items: vault.items.filter(isCopyable).map((item) => {
        const { wrappedItemKey, createdAt, updatedAt } = item;
        return { ...copiedItem(item), wrappedItemKey, createdAt, updatedAt };
      }),
      leftOut: leftOutOf(vault.items),
      overview: overviewOf(vault, session.now()),
      state,
    };
    const manifest = {
      kind: 'vault' as const,
      ...stamp,
      accountId: vault.account.id,
      keys: { kdfSalt, kdfParams, wrappedMasterKey, recoveryWrappedMasterKey },
      encContents: sealRecord(masterKey, 'vault-copy', stamp.id, contents),
    };
    return {
      ...(await pack(session, { title: 'Sealpost vault', manifest, items: vault.items })),
      state,
    };
  }

  async function prepareSealedCopy(personId: string) {
    await session.refresh();
    const { person, sends } = plannedFor(personId);
    const slips = slipsFor(personId);
    const { account, itemsById } = session.contents;
    const itemsWith = (ids: Iterable<string>): Item[] => [...ids].flatMap((id) => itemsById.get(id) ?? []);
    const stamp = newStamp();
    const encSends = sends.map((send) => {
      const record: SendRecord = {
        senderName: account.displayName,
        label: labelOf(person, send),
        packageName: send.planned.name,
        note: send.planned.note,
        items: itemsWith(send.itemIds)
          .filter(isCopyable)
          .map((item) => ({
            id: item.id,
            key: keyToText(itemKeyOf(masterKey, item)),
            createdAt: item.createdAt,
          })),
        leftOut: leftOutOf(itemsWith(send.itemIds)),
      };
      return sealRecord(sendKey(slipFor(person, send), stamp.id), 'send', stamp.id, record);
    });
    // Both lists are sorted by what is random in them, so that their order tells nothing of the dates.
    const items = itemsWith([...new Set(sends.flatMap(({ itemIds }) => itemIds))].sort());
    const manifest = {
      kind: 'sealed' as const,
      ...stamp,
      items: items.filter(isCopyable).map(copiedItem),
      encSends: encSends.sort(),
    };
    const title = `Sealed copy for ${person.name}`;
    return { ...(await pack(session, { title, manifest, items })), sends, slips };
  }

  return { prepareVaultCopy, prepareSealedCopy, slipsFor };
}
