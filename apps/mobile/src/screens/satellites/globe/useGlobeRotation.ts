import { clampValue, subtractDegrees } from '@nightdome/astronomy';
import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { GlobeCenter } from './globe-projection.ts';

export const ROTATION_DURATION_MS = 700;

export interface GlobeRotation {
  center: GlobeCenter;
  /** Moves the centre by `change` at once, and stops any animation. */
  rotateBy: (change: GlobeCenter) => void;
  animateBy: (change: GlobeCenter) => void;
  animateTo: (target: GlobeCenter) => void;
}

function offsetCenter(center: GlobeCenter, change: GlobeCenter, fraction = 1): GlobeCenter {
  return {
    lat: clampValue(center.lat + change.lat * fraction, -90, 90),
    lon: subtractDegrees(center.lon + change.lon * fraction, 0),
  };
}

export function useGlobeRotation(initialCenter: GlobeCenter): GlobeRotation {
  const [center, setCenter] = useState(initialCenter);
  const [animatedChange, setAnimatedChange] = useState<GlobeCenter | null>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!animatedChange) return;
    const startMs = Date.now();
    let previousProgress = 0;
    const renderFrame = (): void => {
      const progress = Easing.out(Easing.cubic)(
        clampValue((Date.now() - startMs) / ROTATION_DURATION_MS, 0, 1),
      );
      const fraction = progress - previousProgress;
      previousProgress = progress;
      setCenter((previous) => offsetCenter(previous, animatedChange, fraction));
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    };
    let frameId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(frameId);
  }, [animatedChange]);

  const rotateBy = (change: GlobeCenter): void => {
    setAnimatedChange(null);
    setCenter((previous) => offsetCenter(previous, change));
  };
  const animateBy = (change: GlobeCenter): void =>
    setAnimatedChange(isMotionReduced ? null : change);
  const animateTo = ({ lat, lon }: GlobeCenter): void => {
    const change = { lat: lat - center.lat, lon: subtractDegrees(lon, center.lon) };
    if (isMotionReduced) rotateBy(change);
    else animateBy(change);
  };
  return { center, rotateBy, animateBy, animateTo };
}
