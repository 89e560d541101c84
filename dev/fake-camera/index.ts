import type { DevContext, DevFakeCamera } from '../dev-context.ts';

export async function startDevFakeCamera(_dev: DevContext): Promise<DevFakeCamera | null> {
  return null;
}
