import '@nightdome/mobile/polyfills.ts';
import { nativePlatform } from '@nightdome/mobile/platform/native/index.ts';
import { registerApp } from '@nightdome/mobile/register-app.tsx';
import { addFakes } from './add-fakes.ts';

registerApp(addFakes(nativePlatform));
