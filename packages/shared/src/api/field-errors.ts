import { z } from 'zod';
import type { ErrorCode } from '../copy/catalog';

/** An error code together with the values that its message interpolates. */
export interface ErrorDescriptor {
  code: ErrorCode;
  [value: string]: unknown;
}

/** Reports `descriptor` from inside a zod transform or refinement. */
export function addFieldIssue(context: z.RefinementCtx, descriptor: ErrorDescriptor, field?: string): never {
  context.addIssue({
    code: 'custom',
    message: descriptor.code,
    params: descriptor,
    path: field ? [field] : [],
  });
  return z.NEVER;
}

function describeIssue(issue: z.core.$ZodIssue, value: unknown): ErrorDescriptor {
  if (issue.code === 'custom' && issue.params) return issue.params as ErrorDescriptor;
  if (value === undefined || value === null || value === '') return { code: 'required' };
  if (issue.code === 'too_small') return { code: 'valueTooSmall', min: Number(issue.minimum) };
  if (issue.code !== 'too_big') return { code: 'valueInvalid' };

  const max = Number(issue.maximum);
  if (issue.origin === 'string') return { code: 'textTooLong', max };
  return { code: issue.origin === 'array' ? 'tooManyItems' : 'valueTooLarge', max };
}

export type FieldErrors = Record<string, ErrorDescriptor>;

/** Validates `input` for both the server and the app's forms, keeping the first error of each field. */
export function validateFields<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { data: z.output<Schema>; fieldErrors?: undefined } | { fieldErrors: FieldErrors } {
  const result = schema.safeParse(input);
  if (result.success) return { data: result.data };

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    const field = String(issue.path[0] ?? 'body');
    fieldErrors[field] ??= describeIssue(
      issue,
      issue.path.length > 0 ? (input as Record<string, unknown>)[field] : input,
    );
  }
  return { fieldErrors };
}
