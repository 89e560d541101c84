import { mountApp } from './mount-app.tsx';
import { browserPlatform } from './platform/index.ts';

mountApp(browserPlatform);
