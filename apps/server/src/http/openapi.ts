import { conditionTreeSchema } from '@sealpost/conditions';
import {
  itemRowSchema,
  packageRowSchema,
  personRowSchema,
  sealingSchema,
  userSchema,
  refusalSchema,
  routes,
  type Access,
  type Route,
} from '@sealpost/contract';
import * as z from 'zod';
import { version } from '../../../../package.json';

const CALLERS: Record<Exclude<Access, 'public'>, string> = {
  pass: 'The pass that a visitor got by entering the emailed code for the token in the path.',
  signedIn: 'A session token.',
  owner: 'The token of a session that has proved the master key, by POST /auth/unlock.',
};

const named = z.registry<{ id: string }>();
const components = {
  ConditionTree: conditionTreeSchema,
  Item: itemRowSchema,
  Package: packageRowSchema,
  Person: personRowSchema,
  Sealing: sealingSchema,
  User: userSchema,
};
for (const [id, schema] of Object.entries(components)) named.add(schema, { id });

/** A format says what its pattern does, more readably; and a later release may add fields to any reply. */
const withoutNoise = (key: string, value: z.core.JSONSchema.BaseSchema | null) =>
  key === 'additionalProperties' ? undefined : value?.format ? { ...value, pattern: undefined } : value;

/** Gives a function that describes a schema, and moves the named ones that it holds into `schemas`. */
function describer(schemas: Record<string, unknown>) {
  return (schema: z.ZodType, io: 'input' | 'output') => {
    // Wrapped, because only a named schema inside another becomes a reference.
    const text = JSON.stringify(
      z.toJSONSchema(z.array(schema), { io, metadata: named, unrepresentable: 'any' }),
    );
    const { items, $defs }: { items: z.core.JSONSchema.BaseSchema; $defs?: object } = JSON.parse(
      text.replaceAll('"#/$defs/', '"#/components/schemas/'),
      withoutNoise,
    );
    Object.assign(schemas, $defs);
    return items;
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiDocument() {
  const schemas: Record<string, unknown> = {};
  const describe = describer(schemas);
  schemas.Refusal = describe(refusalSchema, 'output');

  function operation(name: string, route: Route) {
    const parameters = (place: 'path' | 'query', schema?: z.ZodType) => {
      const { properties = {}, required = [] } = schema ? describe(schema, 'output') : {};
      return Object.entries(properties).map(([key, value]) => ({
        name: key,
        in: place,
        required: required.includes(key),
        schema: value,
      }));
    };
    const content = (schema: z.ZodType | 'bytes', io: 'input' | 'output') =>
      schema === 'bytes'
        ? { 'application/octet-stream': {} }
        : { 'application/json': { schema: describe(schema, io) } };
    return {
      operationId: name,
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ [route.access]: [] }],
      parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
      requestBody: route.body && { required: true, content: content(route.body, 'input') },
      responses: {
        ...(route.response
          ? { 200: { description: 'Done.', content: content(route.response, 'output') } }
          : { 204: { description: 'Done.' } }),
        ...(route.response === 'bytes' && {
          206: { description: 'The range asked for.', content: content('bytes', 'output') },
        }),
        default: { $ref: '#/components/responses/Refusal' },
      },
    };
  }

  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  const refusal = { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } };
  const securitySchemes = Object.entries(CALLERS).map(([access, description]) => [
    access,
    { type: 'http', scheme: 'bearer', description },
  ]);
  return {
    openapi: '3.1.0',
    info: { title: 'Sealpost', version },
    paths,
    components: {
      schemas,
      responses: {
        Refusal: { description: 'Why not, with a message that can be shown as it is.', content: refusal },
      },
      securitySchemes: Object.fromEntries(securitySchemes),
    },
  };
}
