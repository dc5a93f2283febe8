import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { Problem } from '@perron/domain/problem';
import type { Endpoint } from './endpoint';

const describe = ({
  method,
  path,
  summary,
  status,
  params,
  query,
  body,
  upload,
  response,
  guard,
}: Endpoint): RouteConfig => ({
  method,
  path: path.replace(/:(\w+)/g, '{$1}'),
  summary,
  security: guard && [{ session: [] }],
  request: {
    params,
    query,
    body: upload
      ? { required: true, content: { [upload.type]: {} } }
      : body && { required: true, content: { 'application/json': { schema: body } } },
  },
  responses: {
    [status ?? 200]: {
      description: 'Success',
      content: response && { 'application/json': { schema: response } },
    },
    default: { description: 'A refusal', content: { 'application/problem+json': { schema: Problem } } },
  },
});

export const openApiDocument = (endpoints: Endpoint[]): object =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...endpoints.map((endpoint) => ({ type: 'route' as const, route: describe(endpoint) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Perron', version: '1' } });
