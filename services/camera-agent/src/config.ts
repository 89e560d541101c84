import { formatValidationError } from '@nightdome/contracts';
import { z } from 'zod';
import { RPICAM_WIDTH_MULTIPLE_PX } from './adapters/rpicam-source.ts';
import { receiversConfigSchema, type ReceiversConfig } from './receivers/index.ts';

export const RPICAM_INPUT = 'rpicam';

const frameSideSchema = z.coerce.number().int().min(128).max(4096).multipleOf(2);

const variablesSchema = z
  .object({
    CAMERA_INPUT: z.string().default(RPICAM_INPUT),
    CAMERA_ARGUMENTS: z.string().optional(),
    FRAME_WIDTH: frameSideSchema.default(1536),
    FRAME_HEIGHT: frameSideSchema.default(1152),
    WIFI_INTERFACE: z.string().default('wlan0'),
    HEATER_GPIO_LINE: z.coerce.number().int().nonnegative().optional(),
    HEATER_GPIO_CHIP: z.string().default('gpiochip0'),
    HEATER_ACTIVE_LOW: z.stringbool().default(false),
    QUEUE_LIMIT_MB: z.coerce.number().int().min(16).default(2048),
  })
  .refine(
    ({ CAMERA_INPUT, FRAME_WIDTH }) =>
      CAMERA_INPUT !== RPICAM_INPUT || FRAME_WIDTH % RPICAM_WIDTH_MULTIPLE_PX === 0,
    { path: ['FRAME_WIDTH'], error: `rpicam needs a multiple of ${RPICAM_WIDTH_MULTIPLE_PX}` },
  );

export type BoardConfig = z.infer<typeof variablesSchema> & { receivers: ReceiversConfig };

/** An empty variable counts as unset. Throws with the name of each invalid variable. */
export function parseBoardConfig(environment: NodeJS.ProcessEnv): BoardConfig {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const variables = Object.fromEntries(entries.filter(([, value]) => value));
  const parseVariables = <Config>(schema: z.ZodType<Config>): Config => {
    const { data, error } = schema.safeParse(variables);
    if (error) throw new Error(`Invalid configuration: ${formatValidationError(error)}`);
    return data;
  };
  return { ...parseVariables(variablesSchema), receivers: parseVariables(receiversConfigSchema) };
}
