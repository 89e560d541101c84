import { httpUrlSchema, MAX_NAME_LENGTH, nameSchema } from '@nightdome/contracts';
import { z } from 'zod';
import { parseDecimal } from '../format/parse-decimal.ts';
import { t } from '../i18n/index.ts';

/** Converts the text of a form field to `Output`. */
export type FieldSchema<Output> = z.ZodType<Output, string>;

export function rejectField(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Applies the server's own `schema` to a field, and reports any failure as `message`. */
export function createFieldSchema<Output>(
  schema: z.ZodType<Output>,
  message: string,
): FieldSchema<Output> {
  return z.string().transform((text, context) => {
    const result = schema.safeParse(text);
    return result.success ? result.data : rejectField(context, message);
  });
}

export function createDecimalFieldSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null) return rejectField(context, t('common.validation.number'));
    return value >= min && value <= max
      ? value
      : rejectField(context, t('common.validation.range', { min, max }));
  });
}

export const nameFieldSchema = createFieldSchema(
  nameSchema,
  t('common.validation.name', { maxLength: MAX_NAME_LENGTH }),
);

export const urlFieldSchema = createFieldSchema(httpUrlSchema, t('common.validation.url'));
