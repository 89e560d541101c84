import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { refetchVisibleQueries } from '../../services/query-client.ts';
import { IssueNotice } from '../health/IssueNotice.tsx';
import { BrightnessCard } from './BrightnessCard.tsx';
import { CalibrationGroup } from './CalibrationGroup.tsx';
import { CloudCard } from './CloudCard.tsx';
import { describeDiagnosis } from './sky-now-text.ts';
import { StarsGroup } from './StarsGroup.tsx';
import { useSkyNow } from './useSkyNow.ts';

function CameraSkyNow({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useSkyNow(camera.id)}>
      {(skyNow) =>
        skyNow.measuredAt === null ? (
          <EmptyState
            icon="star-four-points-outline"
            title={t('skyNow.emptyTitle')}
            message={t('skyNow.emptyMessage')}
          />
        ) : (
          <>
            {skyNow.diagnosis && (
              <IssueNotice camera={camera} issue={describeDiagnosis(skyNow.diagnosis)} />
            )}
            <CloudCard camera={camera} skyNow={skyNow} measuredAt={skyNow.measuredAt} />
            <BrightnessCard camera={camera} skyNow={skyNow} />
            <StarsGroup skyNow={skyNow} />
            <CalibrationGroup skyNow={skyNow} />
          </>
        )
      }
    </QueryView>
  );
}

export function SkyNowScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraScreen title={t('skyNow.title')} onRefresh={refetchVisibleQueries}>
      {(camera) => <CameraSkyNow camera={camera} />}
    </CameraScreen>
  );
}
