import type { DevContext, SeededCamera } from '../dev-context.ts';

export async function seedFireball(_dev: DevContext, _cameras: SeededCamera[]): Promise<void> {}
