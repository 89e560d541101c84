import {
  type DeviceOrientation,
  getRotationAngleDeg,
  smoothOrientation,
} from '@nightdome/astronomy';
import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive.ts';
import { usePlatform } from '../../../platform/usePlatform.ts';

/** A smaller remaining rotation moves the sky by less than a quarter of a point. */
const SETTLED_ANGLE_DEG = 0.02;
const NOMINAL_FRAME_MS = 1000 / 60;

/** The filtered orientation, updated at most once per frame; null before the first reading. */
export function useSmoothedOrientation(): DeviceOrientation | null {
  const { orientationSensor } = usePlatform();
  const isActive = useIsScreenActive();
  const [orientation, setOrientation] = useState<DeviceOrientation | null>(null);

  useEffect(() => {
    if (!isActive) return;
    let current: DeviceOrientation | undefined;
    let target: DeviceOrientation;
    let frameId: number | undefined;

    const scheduleFrame = (previousFrameMs?: number): void => {
      if (frameId !== undefined) return;
      if (current && getRotationAngleDeg(current, target) < SETTLED_ANGLE_DEG) return;
      frameId = requestAnimationFrame((frameMs) => {
        frameId = undefined;
        const elapsedMs =
          previousFrameMs === undefined ? NOMINAL_FRAME_MS : frameMs - previousFrameMs;
        current = smoothOrientation(current ?? target, target, elapsedMs);
        setOrientation(current);
        scheduleFrame(frameMs);
      });
    };
    const unsubscribe = orientationSensor.subscribe((reading) => {
      target = reading;
      scheduleFrame();
    });
    return () => {
      unsubscribe();
      if (frameId !== undefined) cancelAnimationFrame(frameId);
    };
  }, [isActive, orientationSensor]);

  return orientation;
}
