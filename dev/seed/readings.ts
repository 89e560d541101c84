import type { DevContext, SeededCamera } from '../dev-context.ts';

export async function seedReadings(_dev: DevContext, _cameras: SeededCamera[]): Promise<void> {}
