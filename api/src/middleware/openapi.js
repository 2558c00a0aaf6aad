import * as z from 'zod';
import { createDocument } from 'zod-openapi';
import { id } from '../../../rules/basics/fields.js';

const json = (description, schema) => ({ description, content: { 'application/json': { schema } } });

const RESPONSES = {
  200: json(
    'Done. A list also has `next_cursor`; a file is sent as it is.',
    z.object({ ok: z.literal(true), data: z.unknown(), next_cursor: z.string().nullish() }).meta({ id: 'Success' }),
  ),
  default: json(
    'Refused. `error` is a sentence for the user.',
    z
      .object({
        ok: z.literal(false),
        code: z.string(),
        error: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
      })
      .meta({ id: 'Failure' }),
  ),
};

const operation = ({ path, summary, who, query, body, receive }) => ({
  summary,
  description: `Who may call it: ${[who].flat().join(', ')}.`,
  security: who === 'anyone' ? [] : [{ session: [] }],
  requestParams: {
    path: z.object(Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]))),
    ...(query && { query }),
  },
  requestBody: body && { content: { [receive ? 'multipart/form-data' : 'application/json']: { schema: body } } },
  responses: RESPONSES,
});

export const describeApi = (routes) => {
  const paths = {};
  for (const route of routes) (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operation(route);
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Putlog', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
};
