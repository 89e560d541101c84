import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.tsx';
import { LayerChips } from '../../components/sky/LayerChips.tsx';
import { Stack } from '../../components/Stack.tsx';
import { IssueNotice } from '../health/IssueNotice.tsx';
import type { LiveOverlayTogglesProps } from '../live/slot-props.ts';
import { describeDiagnosis } from '../sky-now/sky-now-text.ts';
import { OverflightNotices } from './OverflightNotices.tsx';
import { OVERLAY_LAYERS, useOverlayState } from './useOverlayState.ts';

export function LiveOverlayToggles(props: LiveOverlayTogglesProps): ReactNode {
  const { t } = useTranslation();
  const state = useOverlayState(props);
  const { layers, setLayers, lens, diagnosis } = state;
  return (
    <Stack role="group" aria-label={t('liveOverlays.title')}>
      {lens === null && diagnosis && (
        <IssueNotice camera={props.camera} issue={describeDiagnosis(diagnosis)} />
      )}
      {lens === null && !diagnosis && (
        <Notice
          icon="weather-night"
          title={t('liveOverlays.waitingTitle')}
          message={t('liveOverlays.waitingMessage')}
        />
      )}
      <LayerChips layers={OVERLAY_LAYERS} enabledLayers={layers} onChange={setLayers} />
      <OverflightNotices {...state} />
    </Stack>
  );
}
