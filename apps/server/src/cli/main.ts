#!/usr/bin/env node
import { PLANS } from '@sealpost/contract/limits';
import { Argument, Command } from 'commander';
import { resolve } from 'node:path';
import { version } from '../../../../package.json';
import { plainMessage } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import type { TaskCall } from './tasks';

// A command loads only what it needs, so help and mistakes are answered at once.
let loading: Promise<Settings> | undefined;
const settings = (how?: { isServer: boolean }) =>
  (loading ??= import('./settings-file').then(({ loadSettings }) => loadSettings(how)));

const onVault = async (call: TaskCall) => (await import('./on-vault')).onVault(await settings(), call);

const program = new Command('sealpost')
  .description('An encrypted vault that delivers to chosen people when conditions come true.')
  .version(version)
  .showHelpAfterError('Try “sealpost --help”.')
  .addHelpText(
    'afterAll',
    `
“sealpost setup” writes the settings of a real server. Each can also be given as an
environment variable, and none is needed to try it out. The main ones:
  PORT, HOST     where to listen (8080, 127.0.0.1)
  PUBLIC_URL     the address in mailed links
  DATA_DIR       the embedded database and the blobs (.sealpost/data)
  KEYS_DIR       the keys, to be backed up apart from the data (DATA_DIR-keys)
  DATABASE_URL   PostgreSQL, in place of the embedded database
  SMTP_URL       a mail server, in place of the local mailbox page
  MAIL_FROM      the address that mail comes from
All of them are in docs/settings.md, and the manual is docs/operating.md. Both come
with the package.`,
  );

program
  .command('setup')
  .description('ask for the settings, prove them, and write the files that keep a server running')
  .option('--folder <folder>', 'keep everything in this folder, and not in /etc and /var/lib')
  .action(async ({ folder }) => (await import('./setup/setup')).setUp(folder && resolve(folder)));

program
  .command('status')
  .description('list the accounts, what is due, what has failed, the last backup and any problem')
  .action(() => onVault({ task: 'status' }));

program
  .command('serve')
  .description('run the API, the web app, the recipient pages and the scheduler')
  .action(async () => (await import('./serve')).serveVault(await settings({ isServer: true })));

program
  .command('courier')
  .description('run the courier alone, with no access to the database or blobs')
  .option('--new-key', 'make the courier’s key if there is none')
  .action(async (options) =>
    (await import('./serve-courier')).serveCourier(await settings({ isServer: true }), options),
  );

program
  .command('check')
  .description('test the settings, mail and keys, and that every pending delivery can be made')
  .action(() => onVault({ task: 'check' }));

program
  .command('backup')
  .description('back up off site now, or in the clear to a new folder; the server may keep running')
  .argument('[folder]')
  .option('--no-blobs', 'write only the database to the folder')
  .action((folder, { blobs }) =>
    onVault(
      folder ? { task: 'backup', folder: resolve(folder), withBlobs: blobs } : { task: 'off-site-backup' },
    ),
  );

program
  .command('restore')
  .description('fill an empty vault from the off-site backup or a folder, and hold its deliveries')
  .argument('[folder]')
  .option('--day <day>', 'take the off-site backup of this day, as YYYY-MM-DD, and not the newest')
  .action(async (folder, { day }) =>
    (await import('./restore')).restoreFrom(await settings(), folder && resolve(folder), day),
  );

program
  .command('sheet')
  .description('show the page to print for a successor; it holds the key to the backups')
  .action(() => onVault({ task: 'sheet' }));

program
  .command('recover')
  .description('set a new machine up from the successor’s sheet and the off-site backup')
  .option('--folder <folder>', 'keep everything in this folder, and not in /etc and /var/lib')
  .option('--day <day>', 'take the backup of this day, as YYYY-MM-DD, and not the newest')
  .action(async ({ folder, day }) =>
    (await import('./setup/recover')).recover(folder && resolve(folder), day),
  );

program
  .command('repair')
  .description('put back missing or damaged blobs from a backup; the server may keep running')
  .argument('<folder>')
  .action((folder) => onVault({ task: 'repair', folder: resolve(folder) }));

program
  .command('write-off')
  .description('let deliveries go although no backup has a sound copy of this blob')
  .argument('<blob>')
  .action((key) => onVault({ task: 'write-off', key }));

program
  .command('held')
  .description('list what a restored vault would send if it were released')
  .action(() => onVault({ task: 'held' }));

program
  .command('release')
  .description('let a restored vault send again')
  .action(() => onVault({ task: 'release' }));

program
  .command('invite')
  .description('let an address make an account, and mail it the invitation')
  .argument('<email>')
  .option('--withdraw', 'take an unused invitation back')
  .action((email, { withdraw = false }) => onVault({ task: 'invite', email, withdraw }));

program
  .command('confirm-time')
  .description('say that this machine’s clock is right, after a long outage or a jump')
  .argument('<today>', 'today’s date as YYYY-MM-DD, from your own calendar')
  .action((today) => onVault({ task: 'confirm-time', today }));

program
  .command('plan')
  .description('show an account’s plan, or set it')
  .argument('<email>')
  .addArgument(new Argument('[plan]').choices(PLANS))
  .action((email, plan) => onVault({ task: 'plan', email, plan }));

program
  .command('erase')
  .description('erase an account with its items, packages and links')
  .argument('<email>')
  .option('--yes', 'erase it; without this, only say what would be lost')
  .action((email, { yes = false }) => onVault({ task: 'erase', email, confirmed: yes }));

program
  .command('move')
  .description('after a change of PUBLIC_URL, mail everyone who keeps a link to the old address')
  .option('--yes', 'mail them; without this, only say how many they are')
  .action(async ({ yes = false }) =>
    onVault({ task: 'move', to: (await settings()).publicUrl, confirmed: yes }),
  );

program
  .command('closing')
  .description('give owners and deputies notice that this server closes, and tell them how to take copies')
  .argument('[day]', 'the day of closing, as YYYY-MM-DD')
  .option('--withdraw', 'tell them that it stays open after all')
  .option('--yes', 'mail them; without this, only say how many they are')
  .action((date, { withdraw = false, yes = false }) =>
    onVault({ task: 'closing', date, withdraw, confirmed: yes }),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(plainMessage(error) ?? error);
  process.exit(1);
}
