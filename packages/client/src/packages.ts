import { conditionTreeSchema } from '@sealpost/conditions';
import {
  goesByItself,
  greetingSchema,
  noteSchema,
  packageNameSchema,
  REPEAT_CONTENTS,
  routes,
  type PackageChange,
  type PackageFields,
  type PackageRow,
} from '@sealpost/contract';
import { newId, previewWords } from '@sealpost/sealing';
import * as z from 'zod';
import type { Package } from './contents';
import { pinCourierKey, trustedOf } from './courier-trust';
import { resendDeliveries } from './delivery-sealing';
import type { PackageRecord } from './owner-records';
import { isAsSealed, requireAsSealed } from './package-binding';
import { outcomeOf } from './package-outlook';
import { sealPackage, type OnProgress } from './package-sealing';
import { splitByRecipient } from './planning/handover';
import { peopleWith } from './planning/names';
import { withRows } from './snapshot-changes';
import { checked } from './typed-input';
import type { VaultSession } from './vault-session';

/** All that an owner chooses about a package. */
export const packageDraftSchema = z.object({
  name: packageNameSchema,
  note: noteSchema,
  /** Goes in the email, so it is not private. */
  greeting: greetingSchema,
  conditionTree: conditionTreeSchema,
  itemIds: z.array(z.string()),
  recipientIds: z.array(z.string()),
  repeatContents: z.enum(REPEAT_CONTENTS),
  keyCards: z.boolean(),
  /** The owner has been asked about key cards, and `keyCards` is their answer. */
  openingChosen: z.boolean().optional(),
});

export type PackageDraft = z.infer<typeof packageDraftSchema>;

export interface SaveOptions {
  /** The owner has agreed that this sends at once. Without it, such a change is refused with `consent_needed`. */
  sendAtOnce?: boolean;
  onProgress?: OnProgress;
}

/** Each action takes the package as the owner saw it: if it has changed since, the action is refused as `stale`. */
export function packageActions(session: VaultSession) {
  async function keep(saving: Promise<PackageRow>): Promise<Package> {
    const row = await saving;
    session.apply(withRows('packages', [row]));
    return session.contents.packagesById.get(row.id) as Package;
  }

  function fieldsOf(id: string, { conditionTree, repeatContents, ...record }: PackageDraft): PackageFields {
    const { itemIds, recipientIds, keyCards } = record satisfies PackageRecord;
    const encRecord = session.sealOwnerRecord('package', id, record);
    return { encRecord, conditionTree, itemIds, recipientIds, repeatContents, keyCards };
  }

  const at = <Extra>({ id, revision }: Pick<Package, 'id' | 'revision'>, extra?: Extra) => ({
    params: { id },
    body: { revision, ...(extra as Extra) },
  });

  /** The keys for the courier, if the change leaves the package able to go without its owner. */
  function sealingFor(seen: Package, change: PackageChange, onProgress?: OnProgress, after = seen) {
    if (!outcomeOf(seen, change, session.contents.peopleById, session.now()).needsSealing) return undefined;
    requireAsSealed(session, seen);
    return sealPackage(session, after, { onProgress });
  }

  async function update(seen: Package, changes: Partial<PackageDraft>, options: SaveOptions = {}) {
    const draft = checked(packageDraftSchema, { ...seen, ...changes });
    const fields = fieldsOf(seen.id, draft);
    const { sendAtOnce, onProgress } = options;
    const edited = { ...seen, ...draft, ...fields };
    const sealing = await sealingFor(seen, { kind: 'edit', schedule: draft }, onProgress, edited);
    return keep(session.call(routes.savePackage, at(seen, { fields, sealing, sendAtOnce })));
  }

  async function create(draft: PackageDraft, id: string = newId()) {
    const fields = fieldsOf(id, checked(packageDraftSchema, draft));
    return keep(session.call(routes.savePackage, at({ id, revision: 0 }, { fields })));
  }

  return {
    create,
    update,

    /** Saves drafts whose ids were chosen beforehand, so that trying again after a failure makes none twice. */
    async saveDrafts(drafts: (PackageDraft & { id: string })[]): Promise<Package[]> {
      const saved: Package[] = [];
      for (const draft of drafts) {
        const known = session.contents.packagesById.get(draft.id);
        if (!known) saved.push(await create(draft, draft.id));
        else saved.push(known.state === 'draft' ? await update(known, draft) : known);
      }
      return saved;
    },

    /** One package a recipient, each on their own birthday. The first is `seen` itself; the others are drafts. */
    async split(seen: Package, changes: Partial<PackageDraft> = {}): Promise<Package[]> {
      const whole = checked(packageDraftSchema, { ...seen, ...changes });
      const [kept, ...others] = splitByRecipient(
        whole,
        peopleWith(whole.recipientIds, session.contents.peopleById),
      );
      // The copies come first: if anything fails, nobody has been left without a package.
      const copies: Package[] = [];
      for (const draft of others) copies.push(await create(draft));
      return [await update(seen, kept ?? whole), ...copies];
    },

    async activate(seen: Package, { sendAtOnce, onProgress }: SaveOptions = {}) {
      const sealing = await sealingFor(seen, { kind: 'activate' }, onProgress);
      return keep(session.call(routes.activatePackage, at(seen, { sealing, sendAtOnce })));
    },

    pause: (seen: Package) => keep(session.call(routes.pausePackage, at(seen))),

    resume: (seen: Package, { sendAtOnce }: SaveOptions = {}) =>
      keep(session.call(routes.resumePackage, at(seen, { sendAtOnce }))),

    /** Makes the Manual condition true. A package that could not go without that gets its keys only now. */
    async approve(seen: Package, { sendAtOnce, onProgress }: SaveOptions = {}) {
      const sealing = await sealingFor(seen, { kind: 'approve' }, onProgress);
      return keep(session.call(routes.approvePackage, at(seen, { sealing, sendAtOnce })));
    },

    withdrawApproval: (seen: Package) => keep(session.call(routes.withdrawApproval, at(seen))),

    sendToday: (seen: Package) => keep(session.call(routes.sendPackageToday, at(seen))),

    /** Mails the owner what this recipient will get. It opens only with `previewWords`. */
    async preview(seen: Package, recipientId: string) {
      const options = { previewTo: trustedOf(session).email };
      const sealing = await sealPackage(session, { ...seen, recipientIds: [recipientId] }, options);
      await session.call(routes.previewPackage, at(seen, { sealing }));
    },

    previewWords: ({ id }: Pick<Package, 'id'>) => previewWords(session.masterKey, id),

    isAsSealed: (seen: Package, people = session.contents.peopleById) =>
      isAsSealed(session.masterKey, seen, people),

    /** For a package that is not as it was sealed: the owner has looked, and wants it as it is shown. */
    async sealAsShown(seen: Package) {
      const fields = fieldsOf(seen.id, checked(packageDraftSchema, seen));
      const sealing = await sealPackage(session, { ...seen, ...fields }, {});
      return keep(session.call(routes.savePackage, at(seen, { fields, sealing })));
    },

    async remove({ id }: Pick<Package, 'id'>) {
      await keep(session.call(routes.deletePackage, { params: { id } }));
    },

    /** Accepts the courier key that the server now offers, and seals every unsent delivery and activated package to it. */
    trustCourier: () =>
      pinCourierKey(session, async (courierKeyId) => {
        for (const seen of session.contents.packages) {
          if (!goesByItself(seen) || seen.courierKeyId === courierKeyId) continue;
          // One that is not as it was sealed says so on its page, and is sealed when its owner has checked it.
          if (!isAsSealed(session.masterKey, seen, session.contents.peopleById)) continue;
          const sealing = await sealPackage(session, seen, {});
          await keep(session.call(routes.resealPackage, at(seen, { sealing })));
        }
        // Last, since a package may fall due under the old key until its turn has come.
        await resendDeliveries(session, { where: (unsent) => unsent.courierKeyId !== courierKeyId });
      }),
  };
}
