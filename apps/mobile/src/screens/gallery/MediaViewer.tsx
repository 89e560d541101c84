import { spacing } from '@nightdome/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FullScreenModal } from '../../components/FullScreenModal.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { ShareButton } from './ShareButton.tsx';
import type { ViewerItem } from './viewer-items.ts';
import { ViewerPage } from './ViewerPage.tsx';

/** A swipe turns the page if it would pass this share of the width after `SWIPE_PROJECTION_S`. */
const MIN_SWIPE_SHARE = 0.25;
const SWIPE_PROJECTION_S = 0.15;

interface MediaViewerProps {
  itemCount: number;
  /** Called only for the visible page and its neighbours. */
  getItem: (index: number) => ViewerItem;
  index: number;
  /** More items follow those that are loaded. */
  hasMore?: boolean;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

function ViewerContent({
  itemCount,
  getItem,
  index,
  hasMore,
  onIndexChange,
  onClose,
}: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [scalesById, setScalesById] = useState<Record<string, number>>({});
  // Pages are placed by the number of turns, because `index` shifts when a list is refreshed.
  const [turnCount, setTurnCount] = useState(0);
  const position = useSharedValue(0);
  const item = getItem(index);
  const hasPage = (step: number): boolean => index + step >= 0 && index + step < itemCount;

  const turnPage = (requestedStep: number): void => {
    const step = hasPage(requestedStep) ? requestedStep : 0;
    const nextId = getItem(index + step).id;
    position.set(withTiming(turnCount + step));
    setTurnCount(turnCount + step);
    // Only these two pages stay mounted and keep their zoom.
    if (step !== 0) setScalesById({ [item.id]: scalesById[item.id], [nextId]: scalesById[nextId] });
    onIndexChange(index + step);
  };
  const swipe = usePanGesture({
    enabled: (scalesById[item.id] ?? 1) === 1,
    maxPointers: 1,
    activeOffsetX: [-spacing.lg, spacing.lg],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(turnCount - translationX / width);
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const share = (translationX + velocityX * SWIPE_PROJECTION_S) / width;
      scheduleOnRN(turnPage, Math.abs(share) < MIN_SWIPE_SHARE ? 0 : -Math.sign(share));
    },
  });

  const renderPage = (step: number): ReactNode => {
    const pageItem = getItem(index + step);
    return (
      <ViewerPage
        key={pageItem.id}
        item={pageItem}
        slot={turnCount + step}
        position={position}
        isCurrent={step === 0}
        onScaleSettled={(scale) => setScalesById({ ...scalesById, [pageItem.id]: scale })}
      />
    );
  };

  const barStyle = {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg + Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.viewport, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Stack direction="row" style={barStyle}>
        <IconButton icon="close" label={t('common.close')} isOnMedia onPress={onClose} />
        <Stack gap="none" isFlexible>
          <Text variant="label" color="onMedia" isCentered isHeading>
            {item.title}
          </Text>
          <Text variant="caption" color="onMedia" isCentered>
            {item.caption}
          </Text>
        </Stack>
        <ShareButton url={item.url} fileStem={item.fileStem} label={t('common.share')} isOnMedia />
      </Stack>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.viewport}>
          {[-1, 0, 1].filter(hasPage).map(renderPage)}
        </View>
      </GestureDetector>
      <Stack direction="row" justify="space-between" style={barStyle}>
        <IconButton
          icon="chevron-left"
          label={t('gallery.viewer.previous')}
          isOnMedia
          isDisabled={!hasPage(-1)}
          onPress={() => turnPage(-1)}
        />
        <Text variant="caption" color="onMedia">
          {t(hasMore ? 'gallery.viewer.positionInMore' : 'gallery.viewer.position', {
            position: index + 1,
            total: itemCount,
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('gallery.viewer.next')}
          isOnMedia
          isDisabled={!hasPage(1)}
          onPress={() => turnPage(1)}
        />
      </Stack>
    </View>
  );
}

/** A full-screen viewer with paging, zoom and the share sheet. */
export function MediaViewer(props: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FullScreenModal isVisible label={t('gallery.viewer.label')} onClose={props.onClose}>
      <ViewerContent {...props} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
