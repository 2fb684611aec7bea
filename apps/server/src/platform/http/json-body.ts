import { MAX_JSON_VALUES, Refusal } from '@sealpost/contract';
import type { FastifyInstance } from 'fastify';

/** Every value inside an object or a list follows one of these marks. Those in strings count too, which does no harm. */
function hasTooManyValues(json: string): boolean {
  const marks = /[,[{]/g;
  for (let count = 0; marks.test(json); count++) if (count === MAX_JSON_VALUES) return true;
  return false;
}

/** Parsing and checking cost by the value and not by the byte: 4 MB of `{},` would be a million objects. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) =>
    hasTooManyValues(json) ? done(new Refusal('too_large')) : parse(request, json, done),
  );
}
