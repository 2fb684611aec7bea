import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Query errors quote their parameters, in the message and the stack, so only the statement and code are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  const isQuery = error instanceof DrizzleQueryError;
  const origin = isQuery && error.cause instanceof Error ? error.cause : error;
  return {
    type: origin.name,
    code: 'code' in origin ? origin.code : undefined,
    message: isQuery ? `Query failed: ${error.query}` : error.message,
    stack: frames?.map((frame) => frame.trim()),
  };
}

/** One JSON object a line. Log an error as `{ err }`. */
export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
