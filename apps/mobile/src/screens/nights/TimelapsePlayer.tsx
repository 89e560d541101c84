import { radii, spacing } from '@nightdome/design-tokens';
import { useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { CachedImage } from '../../components/CachedImage.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { MediaSurface } from '../../components/MediaSurface.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { resolveServerUrl } from '../../services/api-client.ts';
import { createStyles } from '../../theme/create-styles.ts';
import { useTheme } from '../../theme/useTheme.ts';
import { SeekSurface } from '../../components/SeekSurface.tsx';
import { useVideoPlayback, type VideoPlayback } from './useVideoPlayback.ts';

/** Leaves room for the time axis below the picture. */
const MAX_WINDOW_HEIGHT_SHARE = 0.5;

export type TimelapsePlayerHandle = Pick<VideoPlayback, 'seekTo'>;

export interface TimelapsePlayerProps {
  /** Null shows only the poster. */
  url: string | null;
  /** Shown before playback starts, and when the video is unavailable. */
  posterUrl?: string | null;
  aspectRatio?: number | null;
  ref?: Ref<TimelapsePlayerHandle>;
  onProgress?: (positionS: number) => void;
  /** Replaces the seek bar between the buttons. */
  children?: ReactNode;
}

function SeekBar({
  playback: { positionS, durationS, seekTo },
}: {
  playback: VideoPlayback;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fraction = durationS > 0 ? Math.min(1, positionS / durationS) : 0;
  return (
    <SeekSurface
      label={t('nights.player.position')}
      fraction={fraction}
      onSeek={(target) => seekTo(target * durationS)}
      onStep={(direction) => seekTo(Math.max(0, positionS + direction))}
      style={styles.seekBar}
    >
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
      </View>
    </SeekSurface>
  );
}

export function TimelapsePlayer({
  url,
  posterUrl,
  aspectRatio,
  ref,
  onProgress,
  children,
}: TimelapsePlayerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paletteName = useTheme().name;
  const isOffline = useIsOffline();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const [{ width }, handleLayout] = useElementSize();
  const videoRef = useRef<VideoRef>(null);
  const playback = useVideoPlayback(videoRef, url, onProgress);
  const { hasStarted, isPlaying, isLoaded, hasFailed, seekTo } = playback;
  const source = useMemo(() => url && { uri: resolveServerUrl(url) }, [url]);
  useImperativeHandle(ref, () => ({ seekTo }));

  return (
    <View style={styles.player}>
      <View style={[styles.picture, { aspectRatio: aspectRatio ?? 1, maxHeight }]}>
        <MediaSurface onLayout={handleLayout} style={StyleSheet.absoluteFill}>
          {/* In a browser, React drops the events of a video that loads before it is committed. */}
          {source && width > 0 && !hasFailed ? (
            <Video
              ref={videoRef}
              source={source}
              muted
              disableFocus
              mixWithOthers="mix"
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
              {...playback.videoProps}
            />
          ) : null}
        </MediaSurface>
        {posterUrl && !(hasStarted && isLoaded) ? (
          <CachedImage
            url={posterUrl}
            label={null}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {hasFailed && (
          <Text role="alert" variant="caption" color="onMedia" isCentered style={styles.failure}>
            {t(isOffline ? 'nights.player.offline' : 'nights.player.failed')}
          </Text>
        )}
      </View>
      <Stack direction="row" gap="sm" style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'nights.player.pause' : 'nights.player.play')}
          isOnMedia
          isDisabled={url === null}
          onPress={playback.togglePlaying}
        />
        {children ?? <SeekBar playback={playback} />}
        {/* The system's full-screen player lies outside the red-light tint. */}
        {paletteName !== 'red' && (
          <IconButton
            icon="fullscreen"
            label={t('nights.player.fullScreen')}
            isOnMedia
            isDisabled={!isLoaded}
            onPress={() => videoRef.current?.presentFullscreenPlayer()}
          />
        )}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  player: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.media.background,
  },
  picture: { width: '100%', alignSelf: 'center', justifyContent: 'flex-end' },
  failure: { padding: spacing.sm, backgroundColor: colors.media.scrim },
  controls: { padding: spacing.sm },
  seekBar: { flex: 1, marginHorizontal: spacing.xs },
  track: {
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.media.control,
  },
  progress: { height: '100%', backgroundColor: colors.media.text },
}));
