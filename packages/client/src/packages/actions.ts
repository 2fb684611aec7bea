import { conditionTreeSchema } from '@sealpost/conditions';
import {
  goesByItself,
  greetingSchema,
  specialDaySchema,
  noteSchema,
  packageNameSchema,
  REPEAT_CONTENTS,
  routes,
  tiesOf,
  tiesSchema,
  type PackageFields,
  type PackageRow,
} from '@sealpost/contract';
import { newId, previewWords } from '@sealpost/sealing';
import * as z from 'zod';
import type { Package } from '../vault/contents';
import { pinCourierKey, trustedOf } from './courier-trust';
import { resendDeliveries } from '../deliveries/sealing';
import { isAsSealed } from './binding';
import { fieldsOf, sealEdit, sealingFor } from './edits';
import { sealPackage, type OnProgress } from './sealing';
import { followedName } from './planning/automatic-names';
import { splitByRecipient } from './planning/handover';
import { peopleWith } from './planning/names';
import { lostReplies } from '../http/lost-replies';
import { withRows } from '../vault/changes';
import { checked } from '../typed-input';
import type { VaultSession } from '../vault/session';
import { resealDeputies } from '../deputies/sealing';
import { withRenamedAsNew } from '../events/names';

/** All that an owner chooses about a package. */
export const packageDraftSchema = z.object({
  name: packageNameSchema,
  note: noteSchema,
  /** Goes in the email, so it is not private. */
  greeting: greetingSchema,
  /** The occasion for the email's subject. */
  specialDay: specialDaySchema.optional(),
  conditionTree: conditionTreeSchema,
  itemIds: z.array(z.string()),
  recipientIds: z.array(z.string()),
  repeatContents: z.enum(REPEAT_CONTENTS),
  ties: tiesSchema.optional(),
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

  const at = <Extra>({ id, revision }: Pick<Package, 'id' | 'revision'>, extra?: Extra) => ({
    params: { id },
    body: { revision, ...(extra as Extra) },
  });

  const attempt = lostReplies();
  /** `isMade` tells whether the package's next revision is the one that this move would have made. */
  const move = (
    seen: Package,
    name: string,
    isMade: (latest: Package) => boolean,
    send: () => Promise<PackageRow>,
  ) =>
    attempt(
      `${name} ${seen.id} ${seen.revision}`,
      () => keep(send()),
      () => {
        const latest = session.contents.packagesById.get(seen.id);
        return latest?.revision === seen.revision + 1 && isMade(latest) ? latest : undefined;
      },
    );

  function edited(seen: Package, changes: Partial<PackageDraft>): PackageDraft {
    const draft = checked(packageDraftSchema, { ...seen, ...changes });
    return {
      ...draft,
      conditionTree: withRenamedAsNew(seen, draft.conditionTree),
      ties: tiesOf(draft),
      name: followedName(seen, draft, session.contents.peopleById),
    };
  }

  function save(
    seen: Package,
    draft: PackageDraft,
    copies: { id: string; fields: PackageFields }[],
    options: SaveOptions,
  ) {
    const { sendAtOnce, onProgress } = options;
    const isMade = (latest: Package) =>
      JSON.stringify(packageDraftSchema.parse(latest)) === JSON.stringify(packageDraftSchema.parse(draft));
    return move(seen, 'edit', isMade, async () => {
      const edit = await sealEdit(session, seen, draft, { onProgress });
      return session.call(routes.savePackage, at(seen, { ...edit, copies, sendAtOnce }));
    });
  }

  const update = async (seen: Package, changes: Partial<PackageDraft>, options: SaveOptions = {}) =>
    save(seen, edited(seen, changes), [], options);

  async function create(draft: PackageDraft, id: string = newId(), originId?: string) {
    const fields = fieldsOf(session, id, checked(packageDraftSchema, draft), originId);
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
    async split(
      seen: Package,
      changes: Partial<PackageDraft> = {},
      options: SaveOptions = {},
    ): Promise<Package[]> {
      const whole = edited(seen, changes);
      const { peopleById } = session.contents;
      const [kept = whole, ...others] = splitByRecipient(
        whole,
        peopleWith(whole.recipientIds, peopleById),
        session.now(),
      ).map((part) => ({ ...part, name: followedName(whole, part, peopleById) }));
      const copies = others.map((draft) => {
        const id = newId();
        return { id, fields: fieldsOf(session, id, draft) };
      });
      const first = await save(seen, kept, copies, options);
      await session.refresh();
      return [first, ...copies.flatMap(({ id }) => session.contents.packagesById.get(id) ?? [])];
    },

    activate: (seen: Package, { sendAtOnce, onProgress }: SaveOptions = {}) =>
      move(
        seen,
        'activate',
        ({ activatedAt }) => activatedAt !== null,
        async () => {
          const sealing = await sealingFor(session, seen, { kind: 'activate' }, { onProgress });
          return session.call(routes.activatePackage, at(seen, { sealing, sendAtOnce }));
        },
      ),

    pause: (seen: Package) =>
      move(
        seen,
        'pause',
        ({ state }) => state === 'paused',
        () => session.call(routes.pausePackage, at(seen)),
      ),

    resume: (seen: Package, { sendAtOnce, onProgress }: SaveOptions = {}) =>
      move(
        seen,
        'resume',
        ({ state, deleted }) => state !== 'paused' && !deleted,
        async () => {
          const sealing = seen.movedIn
            ? await sealingFor(session, seen, { kind: 'resume' }, { onProgress })
            : undefined;
          return session.call(routes.resumePackage, at(seen, { sealing, sendAtOnce }));
        },
      ),

    /** Makes the Manual condition true. A package that could not go without that gets its keys only now. */
    approve: (seen: Package, { sendAtOnce, onProgress }: SaveOptions = {}) =>
      move(
        seen,
        'approve',
        ({ manualAt }) => manualAt !== null,
        async () => {
          const sealing = await sealingFor(session, seen, { kind: 'approve' }, { onProgress });
          return session.call(routes.approvePackage, at(seen, { sealing, sendAtOnce }));
        },
      ),

    withdrawApproval: (seen: Package) =>
      move(
        seen,
        'withdraw',
        ({ manualAt }) => manualAt === null,
        () => session.call(routes.withdrawApproval, at(seen)),
      ),

    sendToday: (seen: Package) =>
      move(
        seen,
        'send',
        ({ occurrence }) => occurrence > seen.occurrence,
        () => session.call(routes.sendPackageToday, at(seen)),
      ),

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
      const fields = fieldsOf(session, seen.id, checked(packageDraftSchema, seen));
      const sealing = await sealPackage(session, { ...seen, encRecord: fields.encRecord }, {});
      return keep(session.call(routes.savePackage, at(seen, { fields, sealing })));
    },

    async remove({ id }: Pick<Package, 'id'>) {
      await attempt<unknown>(
        `delete ${id}`,
        () => keep(session.call(routes.deletePackage, { params: { id } })),
        () => true,
      );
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
        await resealDeputies(session, courierKeyId);
        // Last, since a package may fall due under the old key until its turn has come.
        await resendDeliveries(session, { where: (unsent) => unsent.courierKeyId !== courierKeyId });
      }),
  };
}
