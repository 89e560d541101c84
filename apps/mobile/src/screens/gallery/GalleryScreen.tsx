import type { Camera } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CameraGuard } from '../../components/CameraGuard.tsx';
import { CameraSwitcher } from '../../components/CameraSwitcher.tsx';
import { Chip } from '../../components/Chip.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { ScreenFrame } from '../../components/ScreenFrame.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { Stack } from '../../components/Stack.tsx';
import { formatLocalTime, UTC_RULES } from '../../format/time.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { GalleryImages, type GalleryPeriod } from './GalleryImages.tsx';

const NIGHT_COUNT = 7;
const PERIODS: GalleryPeriod[] = ['all', 'night', 'day'];

function Gallery({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<GalleryPeriod>('all');
  const [nightId, setNightId] = useState<string | null>(null);
  const query = useApiQuery('listNights', { query: { cameraId: camera.id, limit: NIGHT_COUNT } });
  const nights = query.data?.items ?? [];
  const selectedNight = nights.find(({ id }) => id === nightId);

  const filters = (
    <>
      <SegmentedControl
        label={t('gallery.period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`gallery.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: spacing.sm }}
      >
        <Chip
          label={t('gallery.allNights')}
          isSelected={!selectedNight}
          onPress={() => setNightId(null)}
        />
        {nights.map(({ id, date }) => (
          <Chip
            key={id}
            label={formatLocalTime(date, UTC_RULES, 'EEE d')}
            isSelected={id === nightId}
            onPress={() => setNightId(id)}
          />
        ))}
      </ScrollView>
    </>
  );

  return (
    <ScreenFrame title={t('gallery.title')} subtitle={<CameraSwitcher />} isWide>
      {(contentStyle) =>
        nights.length === 0 ? (
          <Stack style={contentStyle}>
            <QueryView query={query}>
              {() => (
                <EmptyState
                  icon="image-multiple-outline"
                  title={t('gallery.emptyTitle')}
                  message={t('gallery.emptyMessage')}
                />
              )}
            </QueryView>
          </Stack>
        ) : (
          <>
            <Stack gap="sm" style={[contentStyle, { paddingBottom: spacing.sm }]}>
              {filters}
            </Stack>
            <GalleryImages
              key={`${nightId} ${period}`}
              camera={camera}
              nights={selectedNight ? [selectedNight] : nights}
              period={period}
              contentStyle={contentStyle}
            />
          </>
        )
      }
    </ScreenFrame>
  );
}

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraGuard title={t('gallery.title')}>
      {(camera) => <Gallery key={camera.id} camera={camera} />}
    </CameraGuard>
  );
}
