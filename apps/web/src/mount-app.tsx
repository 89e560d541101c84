import { App } from '@nightdome/mobile/App.tsx';
import type { PlatformServices } from '@nightdome/mobile/platform/platform-services.ts';
import { useSessionStore } from '@nightdome/mobile/stores/session-store.ts';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import './global.css';

export function mountApp(platform: PlatformServices): void {
  // Removes inactive tabs from layout and from the keyboard's focus order.
  enableScreens();
  // A sign-out in one browser tab applies to the others.
  window.addEventListener('storage', ({ key }) => {
    if (key === useSessionStore.persist.getOptions().name) void useSessionStore.persist.rehydrate();
  });
  createRoot(document.getElementById('root')!).render(<App platform={platform} />);
}
