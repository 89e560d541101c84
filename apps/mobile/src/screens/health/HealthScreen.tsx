import type { Camera, Health } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen.tsx';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Row } from '../../components/Row.tsx';
import { formatAge } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { queryClient } from '../../services/query-client.ts';
import { listCheckRows } from './check-rows.ts';
import { IssueNotice } from './IssueNotice.tsx';
import { useHealth } from './useHealth.ts';

function CheckList({ health }: { health: Health }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const nowMs = useNowMs();
  const footer =
    health.uptimeS === null
      ? undefined
      : t('health.reportedAt', { age: formatAge(health.at, nowMs) });
  return (
    <Group title={t('health.checksTitle')} footer={footer}>
      {listCheckRows(health, units, nowMs).map((row) => (
        <Row key={row.title} {...row} />
      ))}
    </Group>
  );
}

function HealthContent({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useHealth(camera.id)}>
      {(health) => (
        <>
          {health.issues.length === 0 && (
            <Notice tone="good" title={t('health.allGood')} message={t('health.allGoodMessage')} />
          )}
          {health.issues.map((issue) => (
            <IssueNotice key={issue.code} camera={camera} issue={issue} />
          ))}
          <CheckList health={health} />
        </>
      )}
    </QueryView>
  );
}

export function HealthScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraScreen
      title={t('health.title')}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['getHealth'] })}
    >
      {(camera) => <HealthContent camera={camera} />}
    </CameraScreen>
  );
}
