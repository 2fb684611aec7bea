import { Refusal } from '@sealpost/contract/links';
import type * as z from 'zod';

/** The server cannot check what it cannot read, so encrypted fields are checked here, with the same kind of refusal. */
export function checked<Schema extends z.ZodType>(schema: Schema, typed: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(typed);
  if (!result.success) throw new Refusal('invalid_request', {}, result.error.issues[0]?.message);
  return result.data;
}
