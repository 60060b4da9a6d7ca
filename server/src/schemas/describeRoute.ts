import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

const errorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'ErrorBody' });

interface RouteDescription {
  method: RouteConfig['method'];
  path: string;
  summary: string;
  isPublic?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  bodyMediaType?: string;
  /** Omitted for 204 No Content. */
  response?: z.ZodType;
  responseMediaType?: string;
}

export function describeRoute({
  isPublic,
  params,
  query,
  body,
  bodyMediaType,
  response,
  responseMediaType,
  ...route
}: RouteDescription): RouteConfig {
  const describeContent = (schema: z.ZodType, mediaType = 'application/json') => ({ [mediaType]: { schema } });
  return {
    ...route,
    security: isPublic ? [] : [{ bearerAuth: [] }],
    request: { params, query, body: body && { required: true, content: describeContent(body, bodyMediaType) } },
    responses: {
      [response ? 200 : 204]: {
        description: 'Success',
        content: response && describeContent(response, responseMediaType),
      },
      default: { description: 'Error', content: describeContent(errorSchema) },
    },
  };
}
