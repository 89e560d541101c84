import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCachedMedia } from '../hooks/useCachedMedia.ts';
import { buildMediaKey } from '../services/media-key.ts';
import { createStyles } from '../theme/create-styles.ts';
import { Icon } from './Icon.tsx';
import { MediaSurface } from './MediaSurface.tsx';

export interface CachedImageProps {
  /** Absolute or server-relative; null shows the placeholder. */
  url: string | null;
  /** Accessible name; null for a decorative image. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
}

interface ImageLayerProps extends Pick<CachedImageProps, 'resizeMode'> {
  mediaKey: string;
  url: string;
  onLoad: (mediaKey: string) => void;
}

function Placeholder(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={t('common.imageMissing')}
      style={[StyleSheet.absoluteFill, styles.placeholder]}
    >
      <Icon name="image-off-outline" size={24} />
    </View>
  );
}

function ImageLayer({ mediaKey, url, resizeMode, onLoad }: ImageLayerProps): ReactNode {
  const { uri, hasFailed } = useCachedMedia(mediaKey, url);
  const [isCorrupt, setIsCorrupt] = useState(false);
  // react-native-web reloads the image whenever one of these handlers changes.
  const handleLoad = useCallback(() => onLoad(mediaKey), [onLoad, mediaKey]);
  const handleError = useCallback(() => setIsCorrupt(true), []);
  if (hasFailed || isCorrupt) return <Placeholder />;
  if (uri === null) return null;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod="scale"
      fadeDuration={0}
      onLoad={handleLoad}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** An image from the media cache. When `url` changes, the old image stays until the new one loads. */
export function CachedImage({
  url,
  label,
  style,
  resizeMode = 'cover',
}: CachedImageProps): ReactNode {
  const [loadedKey, setLoadedKey] = useState<string | null>(null);
  const accessibilityProps =
    label === null
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);

  function renderLayers(currentUrl: string): ReactNode {
    const currentKey = buildMediaKey(currentUrl);
    // The loaded layer already holds its handle and no longer reads `url`.
    return [...new Set([loadedKey ?? currentKey, currentKey])].map((mediaKey) => (
      <ImageLayer
        key={mediaKey}
        mediaKey={mediaKey}
        url={currentUrl}
        resizeMode={resizeMode}
        onLoad={setLoadedKey}
      />
    ));
  }

  if (url === null && loadedKey !== null) setLoadedKey(null);
  return (
    <MediaSurface style={style} {...accessibilityProps}>
      {url === null ? <Placeholder /> : renderLayers(url)}
    </MediaSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tones.neutral.background,
  },
}));
