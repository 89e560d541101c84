import { errorReplySchema, type RouteDefinition, routes } from '@nightdome/contracts';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

const PATH_PARAMETER_PATTERN = /:(\w+)/g;
const SECURITY_REQUIREMENTS = {
  visitor: [],
  signature: [],
  user: [{ sessionToken: [] }],
  device: [{ deviceToken: [] }],
};

function describeRequestBody({
  body,
  fileField,
}: RouteDefinition): ZodOpenApiOperationObject['requestBody'] {
  if (!body) return undefined;
  if (!fileField) return { required: true, content: { 'application/json': { schema: body } } };
  const schema = z.object({ metadata: body, [fileField]: z.file() });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({
  response,
  contentType,
  status,
}: RouteDefinition): ZodOpenApiOperationObject['responses'] {
  if (!response && !contentType) return { 204: { description: 'Success' } };
  const content = { [contentType ?? 'application/json']: { schema: response } };
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeOperation(operationId: string, route: RouteDefinition): ZodOpenApiOperationObject {
  const pathParameters = [...route.path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => [
    name,
    z.string(),
  ]);
  return {
    operationId,
    summary: route.summary,
    security: SECURITY_REQUIREMENTS[route.access],
    requestParams: {
      path: z.object(Object.fromEntries(pathParameters)),
      query: route.query ?? z.object({}),
    },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Error' } },
  };
}

/** The OpenAPI 3.1 description of the route table. */
export function createOpenApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const template = route.path.replace(PATH_PARAMETER_PATTERN, '{$1}');
    paths[template] = {
      ...paths[template],
      [route.method.toLowerCase()]: describeOperation(name, route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Nightdome', version: '1.0.0', license: { name: 'MIT' } },
    paths,
    components: {
      responses: {
        Error: {
          description: 'Failure',
          content: { 'application/json': { schema: errorReplySchema } },
        },
      },
      securitySchemes: {
        sessionToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/verify' },
        deviceToken: { type: 'http', scheme: 'bearer', description: "From a camera's enrollment" },
      },
    },
  });
}
