import type { LocalTimeRules, StripImage } from '@nightdome/contracts';
import { radii } from '@nightdome/design-tokens';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { formatTime } from '../../format/time.ts';
import { createStyles } from '../../theme/create-styles.ts';

const ITEM_WIDTH = 72;

interface ImageStripProps {
  images: StripImage[];
  selectedIndex: number;
  rules: LocalTimeRules;
  onSeek: (timeMs: number) => void;
}

/** Memoized, because its parent renders on every progress report of the video. */
export const ImageStrip = memo(function ImageStrip({
  images,
  selectedIndex,
  rules,
  onSeek,
}: ImageStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<StripImage>>(null);
  useEffect(() => {
    listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: selectedIndex > 0 ? 0.5 : 0,
    });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={images}
      getItemLayout={(_images, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: index * ITEM_WIDTH,
      })}
      renderItem={({ item, index }) => {
        const time = formatTime(item.takenAt, rules);
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            aria-label={t('nights.goToTime', { time })}
            onPress={() => onSeek(Date.parse(item.takenAt))}
            style={styles.item}
          >
            <View style={[styles.outline, isSelected && styles.selected]}>
              <CachedImage url={item.thumbUrl} label={null} style={styles.thumbnail} />
            </View>
            <Text variant="caption" color={isSelected ? 'accent' : 'textSecondary'} isCentered>
              {time}
            </Text>
          </Touchable>
        );
      }}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  item: { width: ITEM_WIDTH },
  outline: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.control },
  selected: { borderColor: colors.accent },
  thumbnail: { aspectRatio: 1, borderRadius: radii.tile },
}));
