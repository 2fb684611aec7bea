import type { Context } from '../../platform/context';
import { readFact } from '../../platform/operations/facts';
import { isLoopback, type Settings } from '../../platform/settings';

export const leadsHereOnly = ({ publicUrl }: Settings) => isLoopback(new URL(publicUrl).hostname);

/** A vault that has been served elsewhere and is being tried out on localhost. It must not pass for the real one. */
export const isTrialCopy = async ({ db, settings }: Pick<Context, 'db' | 'settings'>) =>
  leadsHereOnly(settings) && (await readFact(db, 'public_url')) !== undefined;
