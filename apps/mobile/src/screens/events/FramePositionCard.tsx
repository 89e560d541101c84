import type { Image, SkyEventDetail } from '@nightdome/contracts';
import { radii } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { ZoomableView } from '../../components/ZoomableView.tsx';
import { createStyles } from '../../theme/create-styles.ts';

function getMarkerBounds(
  { left, top, width, height }: SkyEventDetail['cropBox'],
  frame: Image,
): ViewStyle {
  return {
    left: `${(100 * left) / frame.width}%`,
    top: `${(100 * top) / frame.height}%`,
    width: `${(100 * width) / frame.width}%`,
    height: `${(100 * height) / frame.height}%`,
  };
}

export function FramePositionCard({
  event: { frame, cropBox },
}: {
  event: SkyEventDetail;
}): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'events.frame' });
  const styles = useStyles();
  return (
    <Card title={t('title')}>
      {frame ? (
        <ZoomableView style={[styles.frame, { aspectRatio: frame.width / frame.height }]}>
          <CachedImage url={frame.url} label={t('label')} style={StyleSheet.absoluteFill} />
          <View style={[styles.marker, getMarkerBounds(cropBox, frame)]} />
        </ZoomableView>
      ) : (
        <Text color="textSecondary">{t('missing')}</Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { width: '100%', borderRadius: radii.control },
  marker: { position: 'absolute', borderWidth: 1, borderRadius: 4, borderColor: colors.media.text },
}));
