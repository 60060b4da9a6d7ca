import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import { HttpError } from '../core/HttpError';
import type { Logger } from '../core/logger';
import { REQUEST_ID_HEADER } from './logging';

/** The errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof z.ZodError) {
    const problems = error.issues.slice(0, 5).map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    return new HttpError(422, 'invalid_request', problems.join('; '));
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413)
    return new HttpError(413, 'too_large', `body must be at most ${clientError.limit} bytes`);
  if (clientError)
    return new HttpError(
      clientError.status,
      'malformed_request',
      `request is malformed: ${clientError.type ?? clientError.status}`,
    );
  return new HttpError(500, 'internal_error', 'the request failed unexpectedly');
}

export const rejectUnknownRoute: RequestHandler = ({ method, path }) => {
  throw new HttpError(404, 'unknown_route', `no route matches ${method} ${path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error, requestId: response.getHeader(REQUEST_ID_HEADER) }, 'request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message });
  };
}
