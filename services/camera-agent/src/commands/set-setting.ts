import {
  DEFAULT_SETTING_VALUES,
  formatValidationError,
  settingValuesSchema,
  type SettingValues,
} from '@nightdome/contracts';
import { z } from 'zod';

export const SETTING_NAMES = settingValuesSchema.keyof().options;

/** A separator before exactly three digits could mark thousands or decimals, so it is refused. */
const typedNumberSchema = z
  .string()
  .regex(/^(?![1-9]\d{0,2}[.,]\d{3}$)\d+([.,]\d+)?$/, 'Expected a number such as 2500 or 1.5')
  .transform((text) => Number(text.replace(',', '.')));

export function parseSettingChange(
  name: keyof SettingValues,
  text: string,
): Partial<SettingValues> {
  const isToggle = typeof DEFAULT_SETTING_VALUES[name] === 'boolean';
  const { data, error } = z
    .object({ [name]: isToggle ? z.stringbool() : typedNumberSchema })
    .pipe(settingValuesSchema.partial())
    .safeParse({ [name]: text.trim() });
  if (error) throw new Error(`${formatValidationError(error)}; received "${text}"`);
  return data;
}
