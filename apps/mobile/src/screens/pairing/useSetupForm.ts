import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Camera,
  type Units,
  type WifiCredentials,
  wifiCredentialsSchema,
} from '@nightdome/contracts';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createFieldSchema, nameFieldSchema } from '../../forms/field-schemas.ts';
import {
  createLocationShape,
  formatLocationValues,
  type LocationValues,
} from '../../forms/location-form.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/index.ts';
import type { PairingInput } from './pairing-flow.ts';

type SetupValues = WifiCredentials & Partial<LocationValues & { name: string }>;
export type SetupForm = UseFormReturn<SetupValues, unknown, PairingInput>;

const wifiFormSchema = z.object({
  ssid: createFieldSchema(wifiCredentialsSchema.shape.ssid, t('pairing.details.ssidError')),
  password: createFieldSchema(
    wifiCredentialsSchema.shape.password,
    t('pairing.details.passwordError'),
  ),
});

function createSetupSchema(
  camera: Camera | undefined,
  units: Units,
): z.ZodType<PairingInput, SetupValues> {
  if (camera) return wifiFormSchema.transform((wifi) => ({ wifi, target: camera }));
  return wifiFormSchema
    .extend({ name: nameFieldSchema, ...createLocationShape(units) })
    .transform(({ ssid, password, ...target }) => ({ wifi: { ssid, password }, target }));
}

/** The Wi-Fi fields and, unless `camera` already exists, its name and location. */
export function useSetupForm(camera: Camera | undefined): SetupForm {
  const units = useUnits();
  return useForm<SetupValues, unknown, PairingInput>({
    resolver: zodResolver(createSetupSchema(camera, units)),
    defaultValues: { ssid: '', password: '', name: '', ...formatLocationValues(null, units) },
  });
}
