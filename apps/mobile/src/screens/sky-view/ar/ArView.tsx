import {
  DEFAULT_PREVIEW_GEOMETRY,
  getMagneticDeclinationDeg,
  type PreviewGeometry,
} from '@nightdome/astronomy';
import { type Camera, DAY_MS } from '@nightdome/contracts';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaSurface } from '../../../components/MediaSurface.tsx';
import type { SkyObject } from '../../../components/sky/sky-scene.ts';
import { useNowMs } from '../../../hooks/useNowMs.ts';
import { useWakeLock } from '../../../hooks/useWakeLock.ts';
import { usePlatform } from '../../../platform/usePlatform.ts';
import { DARK_THEME } from '../../../theme/ThemeProvider.tsx';
import { ThemeContext, useTheme } from '../../../theme/useTheme.ts';
import { useSkyScene } from '../useSkyScene.ts';
import { ArSky } from './ArSky.tsx';
import { PositionRow } from './PositionRow.tsx';
import { useObserverSite } from './useObserverSite.ts';

/** About the limit of the naked eye outside a town. */
const MAX_STAR_MAGNITUDE = 5;
/** The fastest satellite moves about two points in this time. */
const OVERFLIGHT_INTERVAL_MS = 200;

interface ArViewProps {
  camera: Camera;
  onClose: () => void;
  onCameraDenied: () => void;
  onOpenEvent: (meteor: SkyObject) => void;
}

/** The device camera's picture below the sky of the device's own position. */
export function ArView({ camera, onClose, onCameraDenied, onOpenEvent }: ArViewProps): ReactNode {
  const theme = useTheme();
  const { CameraPreview } = usePlatform();
  const [geometry, setGeometry] = useState<Partial<PreviewGeometry>>({});
  const [hasPreview, setHasPreview] = useState(true);
  const [observerSite, setObserverSite] = useObserverSite();
  const site = observerSite ?? camera;
  const nowMs = useNowMs(OVERFLIGHT_INTERVAL_MS);
  const dayStartMs = nowMs - (nowMs % DAY_MS);
  const declinationDeg = useMemo(
    () => getMagneticDeclinationDeg(site, dayStartMs),
    [site, dayStartMs],
  );
  const { scene } = useSkyScene({ camera, site, nowMs, maxStarMagnitude: MAX_STAR_MAGNITUDE });
  useWakeLock();

  // AR is used in the dark, where the light palette would dazzle.
  return (
    <ThemeContext value={theme.name === 'light' ? DARK_THEME : theme}>
      {hasPreview && (
        <MediaSurface style={StyleSheet.absoluteFill}>
          <CameraPreview
            onGeometry={setGeometry}
            onFailure={(failure) =>
              failure === 'denied' ? onCameraDenied() : setHasPreview(false)
            }
          />
        </MediaSurface>
      )}
      <ArSky
        camera={camera}
        scene={scene}
        geometry={{ ...DEFAULT_PREVIEW_GEOMETRY, ...geometry }}
        declinationDeg={declinationDeg}
        hasPreview={hasPreview}
        onClose={onClose}
        onOpenEvent={onOpenEvent}
      >
        {!observerSite && (
          <PositionRow
            camera={camera}
            isLocating={observerSite === undefined}
            onSite={setObserverSite}
          />
        )}
      </ArSky>
    </ThemeContext>
  );
}
