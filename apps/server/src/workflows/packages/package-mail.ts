// Mail to a living owner about one package. The server cannot read its name, so the button leads to it.
import { formatDate } from '@sealpost/conditions';
import { isPlanner } from '@sealpost/contract';
import { and, eq } from 'drizzle-orm';
import { ownerAddress, type ToOwner } from '../../features/accounts/mailboxes';
import { notifyOwner } from '../../features/accounts/notices';
import type { Reminder } from '../../features/packages/reminders';
import { packages, type StoredPackage } from '../../features/packages/tables';
import { defineMailToLivingOwner } from '../../features/verification/living-owner-mail';
import type { Context, Transaction } from '../../platform/context';
import type { Letter } from '../../platform/outbox/outbox';

type Occasion = Omit<Reminder, 'kind'>;

interface AboutPackage extends ToOwner, Occasion {
  /** Absent in mail that release 0.1.0 queued. */
  packageId?: string;
}

function definePackageMail(
  name: string,
  write: (occasion: Occasion, row?: StoredPackage) => Pick<Letter, 'subject' | 'blocks'>,
) {
  return defineMailToLivingOwner<AboutPackage>({
    name,
    lane: 'ordinary',
    async write({ db, settings }, about) {
      const { packageId } = about;
      const to = await ownerAddress(db, about);
      if (!to) return null;
      const [row] = packageId
        ? await db
            .select()
            .from(packages)
            .where(and(eq(packages.id, packageId), eq(packages.deleted, false)))
        : [];
      if (packageId && !row) return null;
      const { subject, blocks } = write(about, row);
      const [button, path] = !row
        ? ['Open Sealpost', '']
        : isPlanner(row)
          ? ['Open the planner', `/package/${row.id}/planner`]
          : ['Open the package', `/package/${row.id}`];
      return {
        to,
        subject,
        heading: subject,
        blocks: [...blocks, { button, url: settings.publicUrl + path }],
      };
    },
  });
}

const dayOf = ({ date = '', age }: Occasion) =>
  formatDate(date) + (age === undefined ? '' : `, when they turn ${age}`);

const MAILS = {
  send_skipped: definePackageMail('send-skipped', () => ({
    subject: 'A package had nothing new to send',
    blocks: [
      'One of your repeating packages was due, but everything in it has already gone out. So nothing was sent this time, and its recipients were not told.',
      'Add something to it and that will go with the next send.',
    ],
  })),
  nothing_new_soon: definePackageMail('nothing-new-soon', () => ({
    subject: 'A package has nothing new for its next send',
    blocks: [
      'One of your repeating packages is due within three days, and everything in it has already gone out.',
      'Add a few photos or a letter before then. If you don’t, that send is skipped and its recipients are not told.',
    ],
  })),
  occasion_empty: definePackageMail('occasion-empty', (occasion) => ({
    subject: `Nothing is written for ${formatDate(occasion.date ?? '')} yet`,
    blocks: [
      `One of your planners has nothing for ${dayOf(occasion)}.`,
      'A few lines are enough. If it stays empty, that day is skipped and nobody is told. Everything else keeps its own day.',
    ],
  })),
  occasion_passed: definePackageMail('occasion-passed', (occasion) => ({
    subject: `What you planned for ${formatDate(occasion.date ?? '')} was not sent`,
    blocks: [
      `One of your planners has something for ${dayOf(occasion)}. It was not sent, because on that day the package was paused or still waiting for its other conditions, such as “only after I’m gone”.`,
      'It will not go by itself now. It is still in your vault, so you can give it to them yourself or move it to a later day. Everything else keeps its own day.',
    ],
  })),
};

export type PackageNews = Occasion & { kind: keyof typeof MAILS; ownerId: string; packageId: string };

/** A notice in the app and a mail for each. */
export async function tellOwners(context: Context, tx: Transaction, news: PackageNews[]): Promise<void> {
  await notifyOwner(
    context,
    tx,
    ...news.map(({ kind, ownerId, packageId }) => ({ kind, ownerId, packageId })),
  );
  for (const [kind, mail] of Object.entries(MAILS)) {
    const ofKind = news.filter((one) => one.kind === kind);
    if (ofKind.length > 0) await mail.queue(context, tx, ofKind);
  }
}
