import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import * as contract from '@sealpost/contract';
import * as z from 'zod';
import { version } from '../package.json';

const CALLERS: Record<Exclude<contract.Access, 'public'>, string> = {
  pass: 'The pass that a visitor got by entering the emailed code for the token in the path.',
  signedIn: 'A session token.',
  owner: 'The token of a session that has proved the master key, by POST /auth/unlock.',
};

const NAMED = {
  Item: contract.itemRowSchema,
  Package: contract.packageRowSchema,
  Person: contract.personRowSchema,
  Refusal: contract.refusalSchema,
  Sealing: contract.sealingSchema,
  User: contract.userSchema,
};
for (const [id, schema] of Object.entries(NAMED)) z.globalRegistry.add(schema, { id });
const { conditionTree } = contract.packageRowSchema.shape;
// The generator cannot describe a list that must be empty, as a condition's children are; zod can.
z.globalRegistry.add(conditionTree, {
  ...z.toJSONSchema(conditionTree, { io: 'input' }),
  id: 'ConditionTree',
  $schema: undefined,
});

const content = (schema: z.ZodType | 'bytes') =>
  schema === 'bytes' ? { 'application/octet-stream': {} } : { 'application/json': { schema } };

function operation(operationId: string, route: contract.Route): RouteConfig {
  const { method, path, summary, access, params, query, body, response } = route;
  return {
    operationId,
    summary,
    method: method.toLowerCase() as Lowercase<typeof method>,
    path: path.replace(/:(\w+)/g, '{$1}'),
    security: access === 'public' ? [] : [{ [access]: [] }],
    request: { params, query, body: body && { required: true, content: content(body) } },
    responses: {
      [response ? 200 : 204]: { description: 'Done.', content: response && content(response) },
      ...(response === 'bytes' && {
        206: { description: 'The range asked for.', content: content(response) },
      }),
      default: {
        description: 'Why not, with a message that can be shown as it is.',
        content: content(contract.refusalSchema),
      },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export const openApiDocument = () =>
  new OpenApiGeneratorV31([
    ...Object.entries(contract.routes).map(([name, route]) => ({
      type: 'route' as const,
      route: operation(name, route),
    })),
    ...Object.entries(CALLERS).map(([name, description]) => ({
      type: 'component' as const,
      componentType: 'securitySchemes' as const,
      name,
      component: { type: 'http' as const, scheme: 'bearer', description },
    })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Sealpost', version } });
