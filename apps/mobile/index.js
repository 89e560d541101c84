import './src/polyfills.ts';
import { nativePlatform } from './src/platform/native/index.ts';
import { registerApp } from './src/register-app.tsx';

registerApp(nativePlatform);
