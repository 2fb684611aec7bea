import { allOf } from '@sealpost/conditions';
import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { openBucket } from '@sealpost/server/platform/blobs/bucket';
import { readSettings } from '@sealpost/server/platform/settings';
import { expect, type TestContext } from 'vitest';
import { startDovecot } from '../services/dovecot';
import { find } from '../services/find';
import { mailpitInbox, startMailpit } from '../services/mailpit';
import { startMinio } from '../services/minio';
import { problemsOf } from '../support/damage';
import { freePort } from '../support/free-port';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { signUp } from '../support/owner';
import { mustRun, runProgram, scratchFolder, until } from '../support/programs';
import { openAs } from '../support/recipient';
import { on, scheduleFor } from '../support/sending';
import { type Answers, converse, startCaddy, startUnit } from './relative';

const PAT = 'pat@example.com';

/** From `setup` to a delivery through Caddy, and from the loss of the machine to the same link opening again. */
export async function hostingStory(
  sealpost: string,
  onTestFinished: TestContext['onTestFinished'],
  inspect: (url: string, link: string) => Promise<void>,
) {
  const [mailpit, minio, dovecot] = await Promise.all([startMailpit(), startMinio(), startDovecot()]);
  const scratch = scratchFolder();
  onTestFinished(async () => {
    await Promise.all([mailpit, minio, dovecot].map((service) => service.close()));
    scratch.remove();
  });
  const mail = mailpitInbox(mailpit.apiUrl, 'post@example.org');
  const [first, second] = [join(scratch.path, 'first machine'), join(scratch.path, 'second')];
  const url = `http://127.0.0.1:${await freePort()}`;
  const env = {
    PATH: process.env.PATH,
    NODE_EXTRA_CA_CERTS: mailpit.certificate,
    AWS_EC2_METADATA_DISABLED: 'true',
  };
  const run = (folder: string, ...args: string[]) =>
    runProgram(sealpost, args, { env: { ...env, SETTINGS_FILE: join(folder, 'settings.env') } });
  async function start(folder: string) {
    const programs = [await startUnit(folder, env), await startCaddy(folder, url)] as const;
    onTestFinished(async () => void (await Promise.all(programs.map((program) => program.stop('SIGKILL')))));
    return programs;
  }

  const [smtp, imap] = [new URL(mailpit.smtpUrl), new URL(dovecot.url)];
  const newestCode = async () => /^\d{6}/m.exec((await mail.mailTo(PAT)).at(-1)?.text ?? '')?.[0] ?? '';
  const answers: Answers = [
    ['Address', url],
    ['Your name', 'Pat O’Neil'],
    ['Your email', PAT],
    ['Mail server', smtp.host],
    ['Its user', smtp.username],
    ['Its password', decodeURIComponent(smtp.password)],
    ['Address that mail', 'Family Post <post@example.org>'],
    ['The code', newestCode],
    ['Inbox server', `imap://${imap.host}`],
    ['Its user', imap.username],
    ['Its password', decodeURIComponent(imap.password)],
    ['Backup place', minio.settings.S3_ENDPOINT],
    ['Bucket', minio.settings.S3_BUCKET],
    ['Region', ''],
    ['Access key ID', minio.settings.S3_ACCESS_KEY_ID],
    ['Secret access key', minio.settings.S3_SECRET_ACCESS_KEY],
    ['Heartbeat', ''],
  ];
  const PORT = String(await freePort());
  const setUp = (given: Answers) => converse(sealpost, ['setup', '--folder', first], { ...env, PORT }, given);

  // A wrong password is caught at once, and stopping there leaves nothing.
  const halfway = await setUp(answers.slice(0, 7).with(5, ['Its password', 'a wrong one']));
  expect(halfway).toEqual({ code: 1, output: expect.stringMatching(/did not work.*535.*nothing changed/s) });
  expect(existsSync(first)).toBe(false);

  const setup = await setUp(answers);
  expect(setup).toEqual({ code: 0, output: expect.stringContaining(`as ${PAT} at\n  ${url}/sign-up`) });
  expect(statSync(join(first, 'settings.env')).mode & 0o777).toBe(0o600);
  if (find('systemd-analyze'))
    expect(await mustRun('systemd-analyze', ['verify', join(first, 'sealpost.service')])).not.toContain(
      'sealpost.service',
    );
  const sheet = (label: string) => new RegExp(`^  ${label}: (.*)`, 'm').exec(setup.output)?.[1] ?? '';

  const [server, caddy] = await start(first);
  const owner = await signUp(url, mail, { email: PAT });
  expect(owner.vault.contents.server.operator).toEqual({ name: 'Pat O’Neil', email: PAT });
  const address = await sendLetterAndPhoto(owner);
  const link = await mail.linkTo(address);
  expect((await openAs(mail, address, link)).items).toMatchObject(LETTER_AND_PHOTO);
  await inspect(url, link);
  const { active } = await scheduleFor(owner, allOf(on('2099-01-01')));

  // Enter alone keeps every answer.
  const files = () =>
    ['settings.env', 'keys/courier.key', 'keys/backup.key'].map((name) =>
      readFileSync(join(first, name), 'utf8'),
    );
  const before = files();
  const again = await setUp(
    answers.map(([question, answer]) => [question, typeof answer === 'string' ? '' : answer]),
  );
  expect([again.code, files()]).toEqual([0, before]);

  await until('the backup', async () => (await run(first, 'backup')).code === 0);
  expect(await run(first, 'check')).toMatchObject({ code: 0 });
  expect(await run(first, 'status')).toEqual({
    code: 0,
    output: expect.stringContaining('It passed a trial restore.'),
  });

  // A pause after the last backup reaches the bucket by the journal alone.
  const { s3 } = readSettings(minio.settings);
  const bucket = s3 && openBucket(s3);
  const journalSize = async () =>
    Math.max(...((await bucket?.list('sealpost-backup/journals/')) ?? []).map(({ size }) => size));
  const sizeBefore = await journalSize();
  await owner.vault.packages.pause(active);
  await until('the journal’s copy', async () => (await journalSize()) > sizeBefore, 600_000);

  await server.stop('SIGKILL');
  expect((await fetch(link)).status).toBe(502);
  await caddy.stop();
  expect(caddy.output()).toContain('502');
  expect(caddy.output()).not.toContain(new URL(link).pathname);
  rmSync(first, { recursive: true });

  const labels = ['Backup place', 'Bucket', 'Region', 'Access key ID', 'Secret access key', 'Backup key'];
  const fromSheet: Answers = labels.map((label) => [label, sheet(label)]);
  const recovery = await converse(sealpost, ['recover', '--folder', second], env, [
    ...fromSheet.with(5, ['Backup key', '0'.repeat(32)]),
    ...fromSheet,
  ]);
  expect(recovery).toEqual({
    code: 0,
    output: expect.stringMatching(/does not open the backups.*Done again, from the journal.*paused again/s),
  });
  expect(recovery.output).not.toContain('is missing or damaged');

  await start(second);
  expect(await problemsOf({ url })).toBe('503 Deliveries are held after a restore.');
  expect(await run(second, 'release')).toMatchObject({ code: 0 });
  expect((await openAs(mail, address, link)).items).toMatchObject(LETTER_AND_PHOTO);
  await owner.signInAgain();
  expect(await owner.latest(active)).toMatchObject({ state: 'paused' });
  const next = await sendLetterAndPhoto(owner);
  expect((await openAs(mail, next, await mail.linkTo(next))).items).toMatchObject(LETTER_AND_PHOTO);
  expect(await problemsOf({ url })).toBe('200');
}
