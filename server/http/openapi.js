import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { z } from 'zod';

const errorSchema = z
  .looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

const content = (type, schema) => ({ [type]: { schema } });
const refusal = (description) => ({
  description,
  content: content('application/json', errorSchema),
});

function describe(route) {
  const { method, summary, access = 'user', status = 200, params, query, headers } = route;
  const body = route.accepts
    ? content(route.accepts, route.body ?? z.string())
    : route.body && content('application/json', route.body);
  const answer = route.produces
    ? content(route.produces, z.string())
    : route.response && content('application/json', route.response);
  const refusals = Object.entries(route.refusals ?? {});
  return {
    method,
    summary,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    tags: [route.path.split('/')[1]],
    'x-access': access,
    security: ['user', 'operator'].includes(access) ? [{ bearer: [] }] : [],
    request: { params, query, headers, body: body && { content: body } },
    responses: {
      [status]: { description: summary, content: answer },
      ...Object.fromEntries(refusals.map(([code, names]) => [code, refusal(names.join(', '))])),
      default: refusal('A refusal or failure'),
    },
  };
}

/** The OpenAPI document, made from the schemas that validate the requests. */
export function describeApi(routes, version) {
  const bearer = { type: 'http', scheme: 'bearer' };
  return new OpenApiGeneratorV31([
    { type: 'component', componentType: 'securitySchemes', name: 'bearer', component: bearer },
    ...routes.map((route) => ({ type: 'route', route: describe(route) })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: `${PRODUCT_NAME} API`, version },
    servers: [{ url: '/api' }],
  });
}
