import { readFileSync } from 'node:fs';
import { siteSchema } from '@nightdome/contracts';
import { z } from 'zod';

const manifestSchema = z.object({
  site: siteSchema
    .extend({ elevationM: siteSchema.shape.elevationM.nullish().transform((value) => value ?? 0) })
    .nullable()
    .default(null),
  files: z.array(
    z.object({
      /** Relative to the manifest. */
      file: z.string().min(1),
      takenAt: z.iso
        .datetime({
          offset: true,
          error: 'Expected an ISO 8601 time with seconds and Z or an offset',
        })
        .nullable()
        .default(null),
      exposureMs: z.number().nonnegative().nullable().default(null),
    }),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Reads the list of one camera's frames that `analyze-images` takes. Other fields are ignored. */
export function readManifest(manifestFile: string): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(manifestFile))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`Cannot read the manifest ${manifestFile}: ${reason}`, { cause: error });
  }
}
