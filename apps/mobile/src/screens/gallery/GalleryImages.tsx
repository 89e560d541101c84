import type { Camera, Night } from '@nightdome/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { EmptyState } from '../../components/EmptyState.tsx';
import { LoadMoreButton } from '../../components/LoadMoreButton.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { useApiPages } from '../../hooks/useApiPages.ts';
import { useElementSize } from '../../hooks/useElementSize.ts';
import { useRefreshControl } from '../../hooks/useRefreshControl.tsx';
import { ImageGrid } from './ImageGrid.tsx';
import { MediaViewer } from './MediaViewer.tsx';
import { createImageItem } from './viewer-items.ts';

const PAGE_SIZE = 180;
/** The viewer requests the next page this many images before the end. */
const VIEWER_LOOKAHEAD_COUNT = 10;

export type GalleryPeriod = 'all' | 'night' | 'day';

interface GalleryImagesProps {
  camera: Camera;
  /** Newest first and not empty. */
  nights: Night[];
  period: GalleryPeriod;
  contentStyle: ViewStyle;
}

export function GalleryImages({
  camera,
  nights,
  period,
  contentStyle,
}: GalleryImagesProps): ReactNode {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useElementSize();
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  const filter = {
    from: nights[nights.length - 1].startAt,
    to: nights[0].endAt,
    period: period === 'all' ? undefined : period,
  };
  const query = useApiPages(
    'listImages',
    { params: { id: camera.id }, query: { ...filter, limit: PAGE_SIZE } },
    // An automatic refetch would reload every page and shift the grid under the reader.
    { isPersisted: false, staleTimeMs: Infinity },
  );
  const refreshControl = useRefreshControl(query.refetch);
  const images = query.data?.items ?? [];
  const openIndex = images.findIndex(({ id }) => id === openImageId);

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  };
  const openImage = (index: number): void => {
    setOpenImageId(images[index].id);
    if (index + VIEWER_LOOKAHEAD_COUNT >= images.length) loadNextPage();
  };

  return (
    <>
      <View style={[contentStyle, { paddingTop: 0, paddingBottom: 0 }]}>
        <View onLayout={handleLayout}>
          <QueryView query={query}>
            {({ items }) =>
              items.length === 0 && (
                <EmptyState
                  icon="image-search-outline"
                  title={t('gallery.noMatchTitle')}
                  message={t('gallery.noMatchMessage')}
                />
              )
            }
          </QueryView>
        </View>
      </View>
      {width > 0 && (
        <ImageGrid
          images={images}
          nights={nights}
          rules={camera}
          contentWidth={width}
          contentContainerStyle={[contentStyle, { paddingTop: 0 }]}
          refreshControl={refreshControl}
          onOpen={setOpenImageId}
          onNearEnd={loadNextPage}
          ListFooterComponent={query.hasNextPage ? <LoadMoreButton query={query} /> : null}
        />
      )}
      {openIndex >= 0 && (
        <MediaViewer
          itemCount={images.length}
          getItem={(index) => createImageItem(images[index], camera)}
          index={openIndex}
          hasMore={query.hasNextPage}
          onIndexChange={openImage}
          onClose={() => setOpenImageId(null)}
        />
      )}
    </>
  );
}
