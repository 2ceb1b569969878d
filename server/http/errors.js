import { invalidInput, Refusal } from '@wholesale/rules';
import { isUnavailable } from '../db/open.js';

export const tooManyRequests = (message, waitMs) =>
  new Refusal('too_many_requests', message, { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });

/** A fault outside this process, after which the same request may work. */
export class Unavailable extends Error {}

function validationRefusal({ validation: [issue], validationContext }) {
  if (validationContext === 'params') return new Refusal('not_found', issue.message);
  const path = issue.instancePath.split('/').filter(Boolean);
  const line = path[0] === 'lines' && path[1] ? `Line ${Number(path[1]) + 1}: ` : '';
  return invalidInput(line + issue.message, path.join('.') || undefined);
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return validationRefusal(error);
  if (error.statusCode === 413) return new Refusal('too_large', 'A request can be at most 1 MB.');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return invalidInput('The request could not be read. Send JSON, as application/json.');
  }
  return null;
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal) {
    const { status, code, message, details } = refusal;
    if (details?.retryAfter) reply.header('retry-after', details.retryAfter);
    return reply.code(status).send({ code, message, details });
  }
  request.log.error({ err: error }, 'request failed');
  if (error instanceof Unavailable || isUnavailable(error)) {
    const message = error instanceof Unavailable ? error.message : 'The server is busy. Try again.';
    return reply.code(503).header('retry-after', 2).send({ code: 'unavailable', message });
  }
  const message = 'Something went wrong on the server. Try again.';
  return reply.code(500).send({ code: 'server_error', message });
}

// Not a refusal's code: a phone must keep a bill that went to a wrong address.
export const answerUnknownRoute = (request, reply) =>
  reply.code(404).send({ code: 'no_route', message: 'The server has no such address.' });
