import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CachedImage } from '../../components/CachedImage.tsx';
import { ZoomableView } from '../../components/ZoomableView.tsx';
import type { ViewerItem } from './viewer-items.ts';

/** Paging faster than this downloads only thumbnails. */
const FULL_SIZE_DELAY_MS = 150;

interface ViewerPageProps {
  item: ViewerItem;
  /** The page fills the window when `position`, in page widths, equals `slot`. */
  slot: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  onScaleSettled: (scale: number) => void;
}

export function ViewerPage({
  item,
  slot,
  position,
  isCurrent,
  onScaleSettled,
}: ViewerPageProps): ReactNode {
  const { width } = useWindowDimensions();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (slot - position.get()) * width }],
  }));
  const [isFullSize, setIsFullSize] = useState(false);
  useEffect(() => {
    if (!isCurrent) return;
    const timer = setTimeout(() => setIsFullSize(true), FULL_SIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      <ZoomableView style={StyleSheet.absoluteFill} onScaleSettled={onScaleSettled}>
        <CachedImage
          url={isFullSize ? item.url : item.thumbUrl}
          label={isCurrent ? item.title : null}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    </Animated.View>
  );
}
