import type { Image as CameraImage, LocalTimeRules, Night } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
} from 'react-native';
import { MediaSurface } from '../../components/MediaSurface.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { formatNightDate, formatTimeWithSeconds } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';
import { resolveServerUrl } from '../../services/api-client.ts';
import { buildGridRows, type GridRow } from './grid-rows.ts';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 170;
const PREFETCH_SCREEN_COUNT = 6;
const TILE_GAP = spacing.sm;
/** At a font scale of 1. */
const CAPTION_HEIGHT = 20;
const HEADING_HEIGHT = 36;

interface ImageTileProps {
  image: CameraImage;
  size: number;
  rules: LocalTimeRules;
  onOpen: (imageId: string) => void;
}

/** Thumbnails bypass the offline cache, from which thousands of them would evict everything else. */
const ImageTile = memo(function ImageTile({ image, size, rules, onOpen }: ImageTileProps) {
  const time = formatTimeWithSeconds(image.takenAt, rules);
  return (
    <Touchable aria-label={t('gallery.image', { time })} onPress={() => onOpen(image.id)}>
      <MediaSurface style={[styles.thumbnail, { width: size, height: size }]}>
        <Image
          aria-hidden
          source={{ uri: resolveServerUrl(image.thumbUrl) }}
          style={StyleSheet.absoluteFill}
        />
      </MediaSurface>
      <Text variant="caption" isCentered>
        {time}
      </Text>
    </Touchable>
  );
});

interface ImageGridProps
  extends
    Pick<ImageTileProps, 'rules' | 'onOpen'>,
    Pick<
      FlatListProps<GridRow>,
      'contentContainerStyle' | 'refreshControl' | 'ListFooterComponent'
    > {
  images: CameraImage[];
  nights: Night[];
  /** Width inside the padding of `contentContainerStyle`. */
  contentWidth: number;
  /** Called repeatedly while the end is near. */
  onNearEnd: () => void;
}

export function ImageGrid({
  images,
  nights,
  contentWidth,
  rules,
  onOpen,
  onNearEnd,
  ...listProps
}: ImageGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(contentWidth / MAX_TILE_SIZE));
  const tileSize = Math.floor((contentWidth + TILE_GAP) / columnCount) - TILE_GAP;
  const rowHeight = tileSize + Math.ceil(CAPTION_HEIGHT * fontScale) + TILE_GAP;
  const headingHeight = Math.ceil(HEADING_HEIGHT * fontScale);
  const rows = useMemo(
    () => buildGridRows(images, { columnCount, rowHeight, headingHeight }),
    [images, columnCount, rowHeight, headingHeight],
  );

  const renderRow = ({ item: row }: { item: GridRow }): ReactElement => {
    const night = row.hasHeading && nights.find(({ id }) => id === row.images[0].nightId);
    return (
      <View style={{ height: row.length }}>
        {night && (
          <View style={[styles.heading, { height: headingHeight }]}>
            <Text variant="cardTitle" isHeading numberOfLines={1}>
              {formatNightDate(night.date)}
            </Text>
          </View>
        )}
        <View style={styles.tiles}>
          {row.images.map((image) => (
            <ImageTile key={image.id} image={image} size={tileSize} rules={rules} onOpen={onOpen} />
          ))}
        </View>
      </View>
    );
  };

  return (
    <FlatList
      role="group"
      aria-label={t('gallery.images')}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.images[0].id}
      getItemLayout={(_rows, index) => ({
        index,
        offset: rows[index].offset,
        length: rows[index].length,
      })}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      // onEndReached waits for the last row to be mounted, so it misses a jump to the end.
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        if (contentSize.height - contentOffset.y < PREFETCH_SCREEN_COUNT * layoutMeasurement.height)
          onNearEnd();
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'center' },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  thumbnail: { borderRadius: radii.control, marginBottom: spacing.xxs },
});
