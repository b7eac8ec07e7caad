import { type Endpoint, endpoints, errorReplySchema, successStatus } from '@turnabout/shared';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const errorReply = errorReplySchema.meta({ id: 'Error' });

export function describeApi(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Turnabout', version: '1' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

function operation(operationId: string, endpoint: Endpoint): ZodOpenApiOperationObject {
  const { summary, access, params, query, reply, produces } = endpoint;
  return {
    operationId,
    summary,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    requestParams: {
      ...(params instanceof z.ZodObject && { path: params }),
      ...(query instanceof z.ZodObject && { query }),
    },
    requestBody: requestBody(endpoint),
    responses: {
      [successStatus(endpoint)]: {
        description: 'Done',
        content: produces ? { [produces]: {} } : reply && json(reply),
      },
      default: { description: 'Refused, or failed', content: json(errorReply) },
    },
  };
}

function requestBody({ body, files }: Endpoint): ZodOpenApiOperationObject['requestBody'] {
  if (!files) return body && { required: !body.safeParse({}).success, content: json(body) };
  const form = z.object({
    ...(body instanceof z.ZodObject && body.shape),
    [files.field]: z.array(z.file()).min(1).max(files.max),
  });
  return { required: true, content: { 'multipart/form-data': { schema: form } } };
}
