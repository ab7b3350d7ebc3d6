import type { FieldProblems } from '@hoops/core/api/errors.ts';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { databaseFailure } from '../db/failures.ts';
import { invalid, notFound, Refusal } from './refusal.ts';

const MAX_FIELDS_NAMED = 20;

function problemCode({ keyword, message = '' }: FastifySchemaValidationError): string {
  // zod's own messages are sentences. One word is a code that a schema of ours gave.
  if (/^\w+$/.test(message)) return message;
  if (keyword === 'too_big') return 'tooBig';
  if (keyword === 'too_small') return 'tooSmall';
  return message.endsWith('received undefined') ? 'required' : 'invalid';
}

function schemaRefusal(issues: FastifySchemaValidationError[], part: string): Refusal {
  const fields: FieldProblems = {};
  const causes: FieldProblems = {};
  for (const issue of issues.slice(0, MAX_FIELDS_NAMED)) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || part;
    fields[field] ??= problemCode(issue);
    causes[field] ??= issue.message;
  }
  return invalid(fields, causes);
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return schemaRefusal(error.validation, error.validationContext ?? 'body');

  const sqlState = databaseFailure(error)?.code;
  if (sqlState?.startsWith('22')) return new Refusal(400, 'invalid', 'A value is out of range.');
  if (sqlState === '23503') return notFound('Something that this refers to no longer exists.');
  if (sqlState === '23505') return new Refusal(409, 'conflict', 'This exists already.');

  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal(413, 'tooLarge', 'The request is too large.');
  if (status === 403 || status === 404) return notFound();
  return status < 500 ? new Refusal(status, 'invalid', error.message) : undefined;
}

export function sendRefusal(reply: FastifyReply, { status, body }: Refusal): FastifyReply {
  if (body.error.retryAfterSeconds) reply.header('retry-after', body.error.retryAfterSeconds);
  return reply.status(status).type('application/json').send(body);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: databaseFailure(error) ?? error, route: request.routeOptions.url });
  sendRefusal(reply, refusal ?? new Refusal(500, 'serverError', 'The server failed. Try again.'));
}
