import { APP_NAME } from '@vtc/core/app-name';
import { PROBLEM_CODES, ProblemShape } from '@vtc/core/contract/problems';
import { Download, paramsSchemaOf, type Route, Upload } from '@vtc/core/contract/route';
import { routes } from '@vtc/core/contract/routes';
import { groupBy, mapValues } from 'es-toolkit';
import { z } from 'zod';

const BYTES = { '*/*': {} };

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A repeated key is answered with the first success, and changes nothing.',
  schema: { type: 'string' },
};

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const json = (schema: z.ZodType, io: 'input' | 'output'): object => ({
  'application/json': { schema: jsonSchema(schema, io) },
});

function parametersIn(place: 'path' | 'query', fields: z.ZodType = z.object({})): object[] {
  const { properties = {}, required = [] } = jsonSchema(fields, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operationOf(operationId: string, route: Route): object {
  const isPublic = route.access === 'public';
  return {
    operationId,
    summary: route.summary,
    description: route.access === 'premium' ? 'Needs Premium.' : undefined,
    security: isPublic ? [] : [{ accessToken: [] }],
    parameters: [
      ...parametersIn('path', paramsSchemaOf(route)),
      ...parametersIn('query', route.query),
      ...(isPublic || route.method === 'GET' ? [] : [IDEMPOTENCY_KEY]),
    ],
    requestBody: route.body && {
      required: true,
      content: route.body === Upload ? BYTES : json(route.body, 'input'),
    },
    responses: {
      200: {
        description: 'Success',
        content: route.answer === Download ? BYTES : json(route.answer, 'output'),
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function openApiDocument(): object {
  const byPath = groupBy(Object.entries<Route>(routes), ([, { path }]) =>
    path.replace(/:(\w+)/g, '{$1}'),
  );
  const problem = jsonSchema(ProblemShape.extend({ code: z.enum(PROBLEM_CODES) }), 'output');
  return {
    openapi: '3.1.0',
    info: { title: `${APP_NAME} API`, version: '1' },
    paths: mapValues(byPath, (operations) =>
      Object.fromEntries(
        operations.map(([id, route]) => [route.method.toLowerCase(), operationOf(id, route)]),
      ),
    ),
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Problem: {
          description: 'A refusal (RFC 9457)',
          content: { 'application/problem+json': { schema: problem } },
        },
      },
    },
  };
}
