import { MINUTE_MS, type ReadingSeries } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { callApi } from '../../services/api-client.ts';
import { FileExportButton } from '../../components/FileExportButton.tsx';

const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

/** A year of single frames would exceed a spreadsheet's million rows, so it is exported by hour. */
export function ExportButton({
  cameraId,
  series,
}: {
  cameraId: string;
  series: ReadingSeries;
}): ReactNode {
  const { t } = useTranslation();
  const { range, date } = series;
  const resolution = range === 'night' || range === 'month' ? 'frame' : 'hour';
  return (
    <FileExportButton
      label={t(resolution === 'frame' ? 'readings.exportFrames' : 'readings.exportHours')}
      isDisabled={useIsOffline()}
      createFile={async () => ({
        text: await callApi(
          'exportReadings',
          { params: { id: cameraId }, query: { range, date, resolution } },
          { timeoutMs: EXPORT_TIMEOUT_MS },
        ),
        fileName: `readings-${range}-${date}.csv`,
        mimeType: 'text/csv',
      })}
    />
  );
}
