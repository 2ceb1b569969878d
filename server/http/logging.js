// Addresses, headers, bodies and error messages can hold codes, contacts or invoice contents, so a
// log line has only the route's pattern, and an error only its kind and where it arose.

const describeError = (error) => ({
  type: error.constructor.name,
  code: error.code ?? error.cause?.code,
  stack: error.stack
    ?.split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n'),
});

const describeRequest = (request) => ({ method: request.method, route: request.routeOptions?.url });

export const loggerOptions = (stream) => ({
  stream,
  serializers: { err: describeError, req: describeRequest },
});

export async function logReply(request, reply) {
  const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
  request.log.info({ req: request, ...outcome }, 'request');
}
