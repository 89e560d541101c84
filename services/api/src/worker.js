// Worker entry when the server runs from source. The build emits `dist/worker.js` in its place.
import { register } from 'tsx/esm/api';

register();
export default (await import('./workers/worker-main.ts')).default;
