import {
  createApi,
  createVault,
  fetchSealedVault,
  requestSignInCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  unlockVault,
  type Item,
  type OpenVault,
  type PackageDraft,
  type PersonDraft,
} from '@sealpost/client';
import { allOf, nowCondition } from '@sealpost/conditions';
import type { Plan } from '@sealpost/contract';
import { randomUUID } from 'node:crypto';
import type { Inbox } from './mail';
import { keysWithSharedSalt, rememberingPlatform } from './remembered-keys';
import { pickedFile, uploadEdit, uploadFile, uploadMessage } from './uploading';

export interface OwnerOptions {
  name?: string;
  email?: string;
  password?: string;
  passphrase?: string;
  plan?: Plan;
}

export type Owner = Awaited<ReturnType<typeof signUp>>;

/** Tests may share a server, so nobody shares an address. */
export const addressFor = (name: string) =>
  `${name.toLowerCase().replace(/[^a-z]/g, '') || 'someone'}.${randomUUID().slice(0, 8)}@example.com`;

/** A new account with an unlocked vault, made through the real client, with short ways to fill it. */
export async function signUp(baseUrl: string, mail: Inbox, options: OwnerOptions = {}) {
  const {
    name = 'Elena Rossi',
    email = addressFor(name),
    password = 'a password for tests',
    passphrase = 'seven herons wait by the weir',
    plan,
  } = options;
  const visitor = createApi({ baseUrl });
  const connect = (token: string) => ({ api: createApi({ baseUrl, token }), platform: rememberingPlatform });

  const code = await mail.codeAfter(email, () => requestSignInCode(visitor, email));
  const session = await signInWithCode(visitor, { email, code });
  const keys = await keysWithSharedSalt(session.user.id, passphrase);
  const { recoveryWords, finish } = await createVault(connect(session.token), session.user, passphrase, keys);
  // After the passphrase, which spares every test the hashing that compares the two.
  await resetPassword(connect(session.token), session.user, password);

  const owner = {
    name,
    email,
    password,
    passphrase,
    recoveryWords,
    token: session.token,
    vault: await finish(name),

    /** A second session, as from another device. */
    async openOnAnotherDevice(): Promise<OpenVault> {
      const connection = connect((await signInWithPassword(visitor, email, password)).token);
      const vault = await unlockVault(connection, await fetchSealedVault(connection.api), { passphrase });
      await vault.refresh();
      return vault;
    },

    /** A session ends after 90 days unused, so a test that moves the clock further needs this. */
    async signInAgain(): Promise<OpenVault> {
      owner.vault = await owner.openOnAnotherDevice();
      return owner.vault;
    },

    addPerson: (personName: string, draft: Partial<PersonDraft> = {}) =>
      owner.vault.people.add({
        name: personName,
        email: draft.careOfId ? null : addressFor(personName),
        careOfId: null,
        birthDate: null,
        timeZone: 'America/Toronto',
        isVerifier: false,
        ...draft,
      }),

    addMessage: (title = 'A letter', text = 'With all my love.') =>
      uploadMessage(owner.vault, { title, text }),

    editMessage: (item: Item, text: string) => uploadEdit(owner.vault, item, text),

    addFile: (fileName: string, bytes: Uint8Array, mimeType = 'application/octet-stream') =>
      uploadFile(owner.vault, pickedFile(fileName, bytes, mimeType)),

    /** A draft. Unless told otherwise it holds one new message, for one new person, to be sent right away. */
    async addPackage(draft: Partial<PackageDraft> = {}) {
      return owner.vault.packages.create({
        name: 'For you',
        note: '',
        greeting: '',
        conditionTree: allOf(nowCondition()),
        repeatContents: 'everything',
        keyCards: false,
        openingChosen: true,
        ...draft,
        itemIds: draft.itemIds ?? [(await owner.addMessage()).id],
        recipientIds: draft.recipientIds ?? [(await owner.addPerson('Ana')).id],
      });
    },

    /** Like `addPackage`, and activates it, agreeing if that sends at once. */
    activatePackage: async (draft: Partial<PackageDraft> = {}) =>
      owner.vault.packages.activate(await owner.addPackage(draft), { sendAtOnce: true }),

    /** A package as the server has it now. */
    async latest({ id }: { id: string }) {
      await owner.vault.refresh();
      const found = owner.vault.contents.packagesById.get(id);
      if (!found) throw new Error('The vault has no such package.');
      return found;
    },
  };

  if (plan) await owner.vault.account.setPlan(plan);
  return owner;
}
