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

/** SQLSTATE: connection failure, insufficient resources, shutdown, and a missing, closed or read-only database. */
const DATABASE_OUTAGE_CODE_PATTERN = /^(08...|53...|57P..|3D000|55000|25006)$/;
/** A failed socket or file system call, such as ECONNREFUSED or ENOSPC. */
const SYSTEM_ERROR_CODE_PATTERN = /^E(AI_)?[A-Z]+$/;
/** pg gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

const outageErrorSchema = z.union([
  z.object({ code: z.string().regex(DATABASE_OUTAGE_CODE_PATTERN) }),
  z.object({ code: z.string().regex(SYSTEM_ERROR_CODE_PATTERN) }),
  z.object({ message: z.string().regex(CONNECTION_MESSAGE_PATTERN) }),
]);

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
  if (outageErrorSchema.safeParse(error).success)
    return new HttpError(503, 'service_unavailable', 'the database or media storage is unavailable');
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
