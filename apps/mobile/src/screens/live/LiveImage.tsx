import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { ZoomableView } from '../../components/ZoomableView.tsx';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { CaptureDetails } from './CaptureDetails.tsx';
import type { FrameCamera, FrameImage, OverlayViewport } from './frame-types.ts';

/** Leaves the capture details visible below the image in a wide window. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.68;

export interface LiveImageProps {
  camera: FrameCamera;
  image: FrameImage;
  isStatusKnown: boolean;
  renderOverlays?: (viewport: OverlayViewport) => ReactNode;
}

export function LiveImage({
  camera,
  image,
  isStatusKnown,
  renderOverlays,
}: LiveImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useElementSize();
  const [scale, setScale] = useState(1);
  const aspectRatio = image.width / image.height;
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio;

  return (
    <Card style={styles.card}>
      <View style={styles.letterbox}>
        <ZoomableView onScaleSettled={setScale} style={{ width: '100%', maxWidth, aspectRatio }}>
          <CachedImage
            url={image.url}
            label={t('live.image', { name: camera.name })}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.overlays]}>
            {size.width > 0 && renderOverlays?.({ ...size, scale })}
          </View>
        </ZoomableView>
      </View>
      <CaptureDetails camera={camera} image={image} isStatusKnown={isStatusKnown} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  letterbox: { alignItems: 'center', backgroundColor: colors.media.background },
  overlays: { pointerEvents: 'box-none' },
}));
