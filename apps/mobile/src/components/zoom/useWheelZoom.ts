import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

const ZOOM_PER_WHEEL_PIXEL = 0.002;
/** Browsers report a trackpad pinch as small wheel steps with `ctrlKey` set. */
const ZOOM_PER_PINCH_PIXEL = 0.01;
const SETTLE_DELAY_MS = 150;

interface WheelEvent {
  deltaY: number;
  clientX: number;
  clientY: number;
  ctrlKey: boolean;
  preventDefault(): void;
}

/** The DOM element behind a `View` in react-native-web. */
interface WheelTarget {
  addEventListener(type: 'wheel', listener: (event: WheelEvent) => void): void;
  removeEventListener(type: 'wheel', listener: (event: WheelEvent) => void): void;
  getBoundingClientRect(): { left: number; top: number };
}

/** Zooms the referenced view by mouse wheel. The page scrolls when `onZoom` returns false. */
export function useWheelZoom(
  onZoom: (factor: number, focus: { x: number; y: number }) => boolean,
  onSettle: () => void,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const emitZoom = useEffectEvent(onZoom);
  const emitSettle = useEffectEvent(onSettle);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const target = viewRef.current as unknown as WheelTarget;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const handleWheel = (event: WheelEvent): void => {
      const { left, top } = target.getBoundingClientRect();
      const factor = Math.exp(
        -event.deltaY * (event.ctrlKey ? ZOOM_PER_PINCH_PIXEL : ZOOM_PER_WHEEL_PIXEL),
      );
      if (!emitZoom(factor, { x: event.clientX - left, y: event.clientY - top })) return;
      event.preventDefault();
      clearTimeout(timer);
      timer = setTimeout(() => emitSettle(), SETTLE_DELAY_MS);
    };
    // React registers onWheel as a passive listener, which cannot prevent scrolling.
    target.addEventListener('wheel', handleWheel);
    return () => {
      clearTimeout(timer);
      target.removeEventListener('wheel', handleWheel);
    };
  }, []);

  return viewRef;
}
