// A server that cannot start has no health check, and systemd would restart it in silence for ever.
import { createHash } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { smtpMailer } from '../platform/mail/smtp';
import { SEE_THE_LOG } from '../platform/operations/health';
import { plainMessage } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { mailOperator, problemBlocks } from '../workflows/hosting/operator-mail';

/** Says that the operator has been told. It is not in the data folder, whose disk may be what is missing. */
const markPath = ({ dataDir }: Settings) =>
  join(tmpdir(), `sealpost-failed-start-${createHash('sha256').update(dataDir).digest('hex').slice(0, 16)}`);

export const forgetFailedStart = (settings: Settings) =>
  rm(markPath(settings), { force: true }).catch(() => undefined);

/** Mails the operator, unless that has been done since the last good start. Never rejects. */
export async function tellOfFailedStart(settings: Settings, error: unknown): Promise<void> {
  if (!settings.smtp || !settings.operator) return;
  try {
    await writeFile(markPath(settings), '', { flag: 'wx' });
  } catch {
    return;
  }
  const mail = smtpMailer(settings.smtp, settings.mailFrom);
  const what = plainMessage(error) ?? 'It stopped with an error as it started.';
  const advice = `Mend that, and it starts by itself. Nothing is sent until then. ${SEE_THE_LOG}`;
  await mailOperator(
    { mail, settings },
    'Sealpost cannot start',
    problemBlocks([{ name: 'start', what, advice }]),
  )
    .catch(() => forgetFailedStart(settings))
    .finally(() => mail.close());
}
