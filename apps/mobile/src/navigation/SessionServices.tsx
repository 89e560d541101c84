import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useCameras } from '../hooks/useCameras.ts';
import { useUnits } from '../hooks/useUnits.ts';
import { createLazyComponent } from './create-lazy-component.tsx';

const NotificationBridge = createLazyComponent(
  async () => (await import('../screens/events/NotificationBridge.tsx')).NotificationBridge,
);

/** Headless work that runs on every screen while a user is signed in. */
export function SessionServices(): ReactNode {
  // These observers keep both queries active, so a mutation that invalidates one awaits its refetch.
  useCameras();
  useUnits();
  return (
    <ErrorBoundary fallback={null}>
      <NotificationBridge />
    </ErrorBoundary>
  );
}
