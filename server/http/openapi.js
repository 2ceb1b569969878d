import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { description, name, version } from '../package-info.js';
import { needsMembership } from './access.js';

const BUSINESS_HEADER = {
  type: 'object',
  properties: {
    'X-Business-Id': {
      type: 'string',
      format: 'uuid',
      description: 'Picks the business. A user who has only one may leave it out.',
    },
  },
};

const ERROR = {
  description: 'An error. A 4xx means that nothing was saved.',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string', description: 'Fit to show a shopkeeper.' },
    details: { type: 'object' },
  },
};

/** Adds what all routes share. It is only described here: Fastify would enforce it on a route. */
function describeRoute(document) {
  const { schema, url } = jsonSchemaTransform(document);
  const { access, contentType = 'application/json' } = document.route.config ?? {};
  const success = { description: 'Success', content: { [contentType]: { schema: {} } } };
  return {
    url,
    schema: {
      ...schema,
      ...(needsMembership(access) && { headers: BUSINESS_HEADER }),
      response: { 200: success, default: ERROR },
    },
  };
}

export const openApiOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: name, version, description },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  },
  transform: describeRoute,
};
