import { randomInt } from 'node:crypto';
import path from 'node:path';
import {
  formatLabelField,
  LABEL_ALPHABET,
  LABEL_FIELD_LENGTHS,
  type LabelField,
  type PairingLabel,
} from '@nightdome/contracts';
import { z } from 'zod';
import { JsonFile } from './json-file.ts';

const identitySchema = z.object({ deviceId: z.string(), pairingCode: z.string() });

function generateLabelField(field: LabelField): string {
  const characters = Array.from(
    { length: LABEL_FIELD_LENGTHS[field] },
    () => LABEL_ALPHABET[randomInt(LABEL_ALPHABET.length)],
  );
  return formatLabelField(characters.join(''));
}

/** A corrupt identity is never replaced, because that would invalidate the printed label. */
export function loadOrCreateIdentity(stateDirectory: string): PairingLabel {
  const filePath = path.join(stateDirectory, 'identity.json');
  const file = new JsonFile(filePath, identitySchema);
  if (!file.hasAnyCopy()) {
    file.writeValue({
      deviceId: generateLabelField('deviceId'),
      pairingCode: generateLabelField('pairingCode'),
    });
  }
  const identity = file.readValue();
  if (identity) return identity;
  throw new Error(`${filePath} and its backup are corrupt; delete both and print a new label`);
}
