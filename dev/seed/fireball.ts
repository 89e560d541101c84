import { getNightInterval } from '@nightdome/astronomy';
import { DEFAULT_SETTING_VALUES, HOUR_MS } from '@nightdome/contracts';
import { eq } from 'drizzle-orm';
import { ensureUser } from '../../services/api/src/modules/accounts/users.ts';
import { events } from '../../services/api/src/modules/events/tables.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { VIVID_APPEARANCE } from '../simulator/index.ts';
import { ensureCamera } from './cameras.ts';
import { captureFireball, FIREBALL_SITES } from './fireball-scene.ts';

const FRAME_SIZE_PX = 800;
const NEIGHBOUR_EMAIL = 'neighbour@nightdome.example';

/** The latest solar midnight that lies at least an hour back. */
function findFireballTimeMs(nowMs: number): number {
  const { startMs, endMs } = getNightInterval(FIREBALL_SITES[0], nowMs - 13 * HOUR_MS);
  return Math.round((startMs + endMs) / 2);
}

/** Three fake cameras film one fireball: the demo account's, a shared one and an unshared one. */
export async function seedFireball(dev: DevContext, _cameras: SeededCamera[]): Promise<void> {
  const { context } = dev.server;
  const neighbour = ensureUser(context, NEIGHBOUR_EMAIL);
  let startMs: number | undefined;
  for (const [index, site] of FIREBALL_SITES.entries()) {
    dev.signal.throwIfAborted();
    const row = await ensureCamera(
      dev,
      { ...site, kind: 'own', deviceId: site.name, inNetwork: true },
      { shared: index < 2 },
      index === 0 ? dev.user.id : neighbour.id,
    );
    // The first camera's creation fixes the time, so that an interrupted seed resumes.
    startMs ??= findFireballTimeMs(row.createdAtMs);
    if (context.database.select().from(events).where(eq(events.cameraId, row.id)).get()) continue;
    await captureFireball({ url: dev.serverUrl, context }, row, {
      startMs,
      appearance: VIVID_APPEARANCE,
      frameSizePx: FRAME_SIZE_PX,
      exposureMs: DEFAULT_SETTING_VALUES.maxExposureMs,
    });
  }
}
