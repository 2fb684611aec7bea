import { Readable } from 'node:stream';
import { chunk } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { thenRest } from '../rest';

const ROWS_AT_A_TIME = 10;

/**
 * Sends a result through its schema. Checking and writing out a thousand large rows takes a second, so the field
 * called `longList` is done a few rows at a time, with other requests served in between.
 */
export async function sendChecked(reply: FastifyReply, schema: z.ZodType, result: unknown, longList = '') {
  const rows = (result as Record<string, unknown[] | undefined> | null)?.[longList];
  if (!rows || rows.length <= ROWS_AT_A_TIME || !(schema instanceof z.ZodObject))
    return reply.send(schema.parse(result));

  const { [longList]: _, ...rest } = schema.parse({ ...(result as object), [longList]: [] });
  const pieces = [Buffer.from(JSON.stringify({ ...rest, [longList]: [] }).slice(0, -']}'.length))];
  for (const some of chunk(rows, ROWS_AT_A_TIME)) {
    const text = await thenRest(() => JSON.stringify(schema.shape[longList].parse(some)).slice(1, -1));
    pieces.push(Buffer.from(pieces.length > 1 ? `,${text}` : text));
  }
  return reply.type('application/json; charset=utf-8').send(Readable.from([...pieces, Buffer.from(']}')]));
}
