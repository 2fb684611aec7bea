import { refusalSchema, routes, type Access, type Route } from '@sealpost/contract';
import * as z from 'zod';
import { version } from '../../../../package.json';

const CALLERS: Record<Exclude<Access, 'public'>, string> = {
  pass: 'The pass that a visitor got by entering the emailed code for the token in the path.',
  signedIn: 'A session token.',
  owner: 'The token of a session that has proved the master key, by POST /auth/unlock.',
};

/** OpenAPI has no local definitions, so those of a recursive schema move to the document's components. */
function describer(components: Record<string, unknown>) {
  return (schema: z.ZodType, io: 'input' | 'output', name: string) => {
    const text = JSON.stringify(z.toJSONSchema(schema, { io, unrepresentable: 'any' }));
    const prefix = `${name}.${io}.`;
    const described: z.core.JSONSchema.BaseSchema = JSON.parse(
      text.replaceAll('"#/$defs/', `"#/components/schemas/${prefix}`),
      // The format says it already, and more readably.
      (_key, value) => (value?.format && value.pattern ? { ...value, pattern: undefined } : value),
    );
    const { $schema, $defs = {}, ...rest } = described;
    for (const [id, definition] of Object.entries($defs)) components[prefix + id] = definition;
    return rest;
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiDocument() {
  const schemas: Record<string, unknown> = {};
  const describe = describer(schemas);
  schemas.Refusal = describe(refusalSchema, 'output', 'Refusal');

  function operation(name: string, route: Route) {
    const parameters = (place: 'path' | 'query', schema?: z.ZodType) => {
      const { properties = {}, required = [] } = schema ? describe(schema, 'output', name) : {};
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
        : { 'application/json': { schema: describe(schema, io, name) } };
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
