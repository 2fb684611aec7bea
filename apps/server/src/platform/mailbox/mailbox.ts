import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Clock } from '../clock/clock';
import { replaceFile, unlessMissing } from '../disk';
import type { Mail, Mailer } from '../mail/mailer';

export interface KeptMail extends Mail {
  sentAt: Date;
}

/** Stands in for a mail server where there is none, and keeps the mail to be read on this machine. */
export interface Mailbox extends Mailer {
  newest(count: number): Promise<KeptMail[]>;
}

/** One file a mail. They hold links and codes, so the folder is kept apart from the vault's data. */
export function folderMailbox(folder: string, clock: Clock): Mailbox {
  return {
    async send(mail) {
      const sentAt = clock.now();
      const path = join(folder, `${sentAt.getTime()}-${randomUUID()}.json`);
      try {
        await replaceFile(path, JSON.stringify({ ...mail, sentAt }));
        return { outcome: 'accepted' };
      } catch {
        return { outcome: 'unreachable', reason: 'mailbox folder not writable' };
      }
    },
    isReachable: async () => true,
    async newest(count) {
      const names = ((await unlessMissing(readdir(folder))) ?? []).filter((name) => name.endsWith('.json'));
      const read = async (name: string) => {
        const mail: KeptMail = JSON.parse(await readFile(join(folder, name), 'utf8'));
        return { ...mail, sentAt: new Date(mail.sentAt) };
      };
      return Promise.all(names.sort().slice(-count).reverse().map(read));
    },
  };
}
