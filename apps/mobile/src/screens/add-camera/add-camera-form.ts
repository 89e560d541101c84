import { apiKeySchema, apiUserSchema, type NewCamera, type Units } from '@nightdome/contracts';
import { z } from 'zod';
import { createFieldSchema, nameFieldSchema, urlFieldSchema } from '../../forms/field-schemas.ts';
import {
  createLocationShape,
  formatLocationValues,
  type LocationValues,
} from '../../forms/location-form.ts';
import { t } from '../../i18n/index.ts';
import { generateUploadCredentials } from './upload-credentials.ts';

/** `polled` and `pushed` are the two directions of a Type A camera. */
export const CAMERA_SOURCES = ['imageUrl', 'polled', 'pushed'] as const;

export interface AddCameraValues extends LocationValues {
  source: (typeof CAMERA_SOURCES)[number];
  name: string;
  imageUrl?: string;
  baseUrl?: string;
  apiUser?: string;
  apiKey?: string;
  inNetwork: boolean;
}

export type NewExternalCamera = Exclude<NewCamera, { kind: 'own' }>;

export const INITIAL_VALUES: AddCameraValues = {
  source: 'imageUrl',
  name: '',
  imageUrl: '',
  baseUrl: '',
  apiUser: '',
  apiKey: '',
  inNetwork: false,
  ...formatLocationValues(null, 'metric'),
};

/** Validates only the fields of the chosen source, and yields the body of `createCamera`. */
export function createAddCameraSchema(units: Units): z.ZodType<NewExternalCamera, AddCameraValues> {
  const commonSchema = z.object({
    name: nameFieldSchema,
    inNetwork: z.boolean(),
    ...createLocationShape(units),
  });
  return z
    .discriminatedUnion('source', [
      commonSchema.extend({ source: z.literal('imageUrl'), imageUrl: urlFieldSchema }),
      commonSchema.extend({
        source: z.literal('polled'),
        baseUrl: urlFieldSchema,
        apiUser: createFieldSchema(apiUserSchema, t('addCamera.apiUserInvalid')),
        apiKey: createFieldSchema(apiKeySchema, t('addCamera.apiKeyInvalid')),
      }),
      commonSchema.extend({ source: z.literal('pushed') }),
    ])
    .transform(({ source: _source, ...fields }): NewExternalCamera => {
      if ('imageUrl' in fields) return { kind: 'typeB', ...fields };
      if ('baseUrl' in fields) return { kind: 'typeA', ...fields };
      return { kind: 'typeA', ...fields, ...generateUploadCredentials() };
    });
}
