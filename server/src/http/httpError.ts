import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { describeIssues } from '../errors';

/** Thrown in a handler or hook, it becomes the reply `{code, message}`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

function asHttpError(error: FastifyError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message = 'Invalid' }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return new HttpError(400, 'bad_request', describeIssues(issues));
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return undefined;
  return new HttpError(statusCode, CODE_BY_STATUS[statusCode] ?? 'bad_request', error.message);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const known = asHttpError(error);
  // Only the stack is logged: database and HTTP errors carry row values and headers in their fields.
  if (!known) request.log.error({ route: request.routeOptions.url }, error.stack);
  const { statusCode, code, message } =
    known ?? new HttpError(500, 'server_error', 'The server could not finish this. Try again.');
  return reply.code(statusCode).send({ code, message });
}
