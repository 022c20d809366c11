import { ApiError } from '@cheerline/shared/api';
import { validateFields, type FieldErrors } from '@cheerline/shared/api/field-errors';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

function toValidationError(fields: FieldErrors): ApiError {
  const { code, ...values } = Object.values(fields)[0] ?? { code: 'valueInvalid' };
  return new ApiError(400, code, { ...values, fields });
}

export function registerValidation(app: FastifyInstance): void {
  // Parsing removes every field that the response schema does not declare.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (body) =>
        JSON.stringify(schema.parse(body)),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const result = validateFields(schema, input ?? {});
    return result.fieldErrors ? { error: toValidationError(result.fieldErrors) } : { value: result.data };
  });

  // Many HTTP clients send a JSON content type on requests without a body, which Fastify rejects by default.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}
