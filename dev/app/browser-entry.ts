import { mountApp } from '../../apps/web/src/mount-app.tsx';
import { browserPlatform } from '../../apps/web/src/platform/index.ts';
import { addFakes } from './add-fakes.ts';

mountApp(addFakes(browserPlatform));
