import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { App } from './App.tsx';
import type { PlatformServices } from './platform/platform-services.ts';

/** Registers the root component that the iOS and Android projects start. */
export function registerApp(platform: PlatformServices): void {
  AppRegistry.registerComponent(appConfig.name, () => () => <App platform={platform} />);
}
