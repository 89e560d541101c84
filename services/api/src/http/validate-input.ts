import { ApiError, formatValidationError } from '@nightdome/contracts';
import type { z } from 'zod';

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('VALIDATION_FAILED', formatValidationError(result.error));
  return result.data;
}

/** `JSON.parse` whose failure is a validation error that names `fieldName`. */
export function parseJsonField(fieldName: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('VALIDATION_FAILED', `${fieldName}: Expected JSON`);
  }
}
