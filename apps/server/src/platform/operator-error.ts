import { hasCode } from './disk';

/** A fault that whoever runs the server can put right. The command line prints its message and no stack. */
export class OperatorError extends Error {}

/** The message of a fault in the settings, the file system or the network; undefined for what is probably a bug. */
export function plainMessage(error: unknown): string | undefined {
  const isPlain =
    error instanceof OperatorError ||
    hasCode(error, 'EACCES', 'EROFS', 'ENOTDIR', 'EEXIST', 'ENOSPC', 'ENOENT') ||
    hasCode(error, 'ECONNREFUSED', 'ENOTFOUND');
  return isPlain && error instanceof Error ? error.message || undefined : undefined;
}
