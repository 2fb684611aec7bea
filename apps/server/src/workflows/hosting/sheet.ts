// One printed page that lets somebody else get the vault back when its machine, or its operator, is gone.
import { createHash } from 'node:crypto';
import { version } from '../../../../../package.json';
import type { Context } from '../../platform/context';
import { readBackupKey } from '../../platform/off-site/key';
import { placeName } from '../../platform/off-site/place';
import { readFact, writeFact } from '../../platform/operations/facts';
import { healthCheck } from '../../platform/operations/health';
import type { Settings } from '../../platform/settings';
import { openOwnPlace } from '../backups/off-site/back-up';

/** Under the labels that `sealpost recover` asks by. */
function answersOf({ backupDir, backupS3 }: Settings, key: string) {
  const place = backupS3
    ? {
        'Backup place': backupS3.endpoint ?? `https://s3.${backupS3.region}.amazonaws.com`,
        Bucket: backupS3.bucket,
        Region: backupS3.region,
        'Access key ID': backupS3.credentials.accessKeyId,
        'Secret access key': backupS3.credentials.secretAccessKey,
      }
    : { 'Backup place': backupDir };
  return Object.entries({ ...place, 'Backup key': key }).map(([label, value]) => `  ${label}: ${value}`);
}

const fingerprint = (settings: Settings, key: string) =>
  createHash('sha256')
    .update([settings.publicUrl, ...answersOf(settings, key)].join())
    .digest('hex');

export const sheetProblem = healthCheck(
  'sheet',
  'Run “sealpost sheet”, print what it shows, and give that to whoever would take over. Without it, nobody can open the backups once this machine is lost.',
  async ({ db, settings }) => {
    const key = placeName(settings) && (await readBackupKey(settings).catch(() => undefined));
    const isStale = key && (await readFact(db, 'sheet')) !== fingerprint(settings, key);
    return isStale ? 'The successor’s sheet has not been made, or is out of date.' : null;
  },
);

const BLANK = '_'.repeat(36);

export async function successorsSheet({ db, clock, settings }: Context): Promise<string> {
  // So that no sheet is printed with a key that does not open the backups.
  const { key } = await openOwnPlace(settings);
  await writeFact(db, 'sheet', fingerprint(settings, key));
  const { publicUrl, operator, backupDir } = settings;
  return `SEALPOST: THE SUCCESSOR’S SHEET                         ${clock.now().toISOString().slice(0, 10)}

${publicUrl} keeps letters that people have left for those they
love, and sends each when its time comes. It must keep running.
${operator ? `It is run by ${operator.name}, ${operator.email}.\n` : ''}
Keep this as you would a will. With it and the backup, anyone can
read addresses and open packages that need no key card.

${answersOf(settings, key).join('\n')}

To fill in by hand:
  Where the machine is:         ${BLANK}
  How to sign in to it:         ${BLANK}
  Where its name is renewed:    ${BLANK}
  Who pays for its mail:        ${BLANK}
  ${backupDir ? 'Where the backup disk is:    ' : 'Who pays for the bucket:     '} ${BLANK}
  Where a copy of Sealpost is:  ${BLANK}

IF THE MACHINE STILL RUNS
  sudo sealpost status     shows how things stand.
  sudo sealpost setup      makes you the one who is told of problems.

IF THE MACHINE IS GONE
  1. Get a Linux machine with Node.js and Caddy. Point the name
     ${new URL(publicUrl).hostname} at it. Be sure that the old one is off.
  2. Install Sealpost ${version} or later:
       sudo npm install --global ./sealpost-${version}.tgz
  3. Run this, and answer from the lines above:
       sudo sealpost recover
  4. Do what it then says. Nothing is sent until you have run:
       sudo sealpost release

IF NOBODY CAN KEEP IT
  sudo sealpost closing YYYY-MM-DD     tells everyone to take their copies.

The manual is docs/operating.md, which comes with Sealpost.`;
}
