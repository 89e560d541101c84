import {
  formatHotspotSsid,
  PAIRING_TIMEOUT_MS,
  type PairingLabel,
  SECOND_MS,
} from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { CopyRow } from '../../components/CopyRow.tsx';
import { Group } from '../../components/Group.tsx';
import type { IconName } from '../../components/Icon.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Row } from '../../components/Row.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { useWakeLock } from '../../hooks/useWakeLock.ts';
import { formatDuration } from '../../format/time.ts';
import { useTheme } from '../../theme/useTheme.ts';
import { PAIRING_STEPS, type PairingStep } from './pairing-flow.ts';
import type { PairingProgress } from './usePairing.ts';

const STEP_ICONS: Record<PairingStep, IconName> = {
  register: 'account-outline',
  join: 'access-point',
  send: 'wifi-lock',
  wait: 'cloud-outline',
};

function CurrentStepRow({ step, stepStartMs, isManualJoin }: PairingProgress): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const elapsedS = Math.max(0, Math.floor((useNowMs(SECOND_MS) - stepStartMs) / SECOND_MS));
  const duration = formatDuration(Math.max(0, PAIRING_TIMEOUT_MS - elapsedS * SECOND_MS));
  return (
    <Row
      icon={STEP_ICONS[step]}
      title={t(`pairing.steps.${step}`)}
      caption={
        step === 'wait' || isManualJoin ? t('pairing.progress.remaining', { duration }) : undefined
      }
      trailing={<ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
    />
  );
}

export function ProgressView({
  label,
  progress,
}: {
  label: PairingLabel;
  progress: PairingProgress;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  useWakeLock();
  const steps = progress.isDiagnosis ? [progress.step] : PAIRING_STEPS;
  const currentIndex = steps.indexOf(progress.step);
  return (
    <>
      {progress.isManualJoin && (
        <>
          <Notice
            icon="wifi-cog"
            title={t('pairing.progress.manualTitle')}
            message={t('pairing.progress.manualMessage')}
          />
          <Group>
            <CopyRow
              label={t('pairing.progress.hotspotName')}
              value={formatHotspotSsid(label.deviceId)}
            />
            <CopyRow label={t('pairing.progress.hotspotPassword')} value={label.pairingCode} />
          </Group>
        </>
      )}
      <Group>
        {steps.map((step, index) => {
          const title = t(`pairing.steps.${step}`);
          if (index === currentIndex) return <CurrentStepRow key={step} {...progress} />;
          return index < currentIndex ? (
            <Row
              key={step}
              icon="check"
              tone="good"
              title={title}
              value={t('pairing.progress.done')}
            />
          ) : (
            <Row key={step} icon={STEP_ICONS[step]} tone="neutral" title={title} />
          );
        })}
      </Group>
      {isOffline && progress.step === 'wait' && (
        <Notice icon="wifi" title={t('pairing.progress.reconnect')} />
      )}
    </>
  );
}
