import { memo, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createLazyComponent } from '../../navigation/create-lazy-component.tsx';

/** Another feature's part of Live. It loads after the image, and its failure leaves Live intact. */
function createSlot<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Content = createLazyComponent(importComponent, { isDeferred: true });
  return memo(function Slot(props: Props) {
    return (
      <ErrorBoundary fallback={null} resetKeys={[props]}>
        <Content {...props} />
      </ErrorBoundary>
    );
  });
}

export const LiveOverlays = createSlot(
  async () => (await import('../live-overlays/LiveOverlays.tsx')).LiveOverlays,
);

export const LiveOverlayToggles = createSlot(
  async () => (await import('../live-overlays/LiveOverlayToggles.tsx')).LiveOverlayToggles,
);

export const SUMMARY_CARDS = [
  createSlot(async () => (await import('../sky-now/SkyNowCard.tsx')).SkyNowCard),
  createSlot(async () => (await import('../weather/WeatherCard.tsx')).WeatherCard),
  createSlot(async () => (await import('../satellites/SatellitesCard.tsx')).SatellitesCard),
  createSlot(async () => (await import('../sky-view/SkyViewCard.tsx')).SkyViewCard),
  createSlot(async () => (await import('../readings/ReadingsCard.tsx')).ReadingsCard),
  createSlot(async () => (await import('../health/HealthCard.tsx')).HealthCard),
  createSlot(
    async () => (await import('../camera-settings/CameraSettingsCard.tsx')).CameraSettingsCard,
  ),
];
