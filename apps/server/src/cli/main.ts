#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { hasCode } from '../adapters/disk';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { serveVault } from './serve';
import { serveCourier } from './serve-courier';

const settings = () => readSettings(process.env);

const program = new Command('sealpost')
  .description('An encrypted vault that delivers to chosen people when conditions come true.')
  .version(version)
  .showHelpAfterError('Try “sealpost --help”.');

program
  .command('serve')
  .description('run the API, the web app, the recipient pages and the scheduler')
  .action(() => serveVault(settings()));

program
  .command('courier')
  .description('run the courier alone, with no access to the database or blobs')
  .option('--new-key', 'make the courier’s key if there is none')
  .action((options) => serveCourier(settings(), options));

try {
  await program.parseAsync();
} catch (error) {
  const isPlain =
    error instanceof OperatorError || hasCode(error, 'EACCES', 'EROFS', 'ENOTDIR', 'EEXIST', 'ENOSPC');
  console.error(isPlain && error instanceof Error ? error.message : error);
  process.exit(1);
}
