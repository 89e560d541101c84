import { formatEcsvFileName, parseEcsv } from '@nightdome/astronomy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { callApi } from '../../services/api-client.ts';
import { type ExportedFile, FileExportButton } from '../../components/FileExportButton.tsx';

async function fetchEcsvFile(eventId: string): Promise<ExportedFile> {
  const text = await callApi('exportEventEcsv', { params: { id: eventId } });
  return { text, fileName: formatEcsvFileName(parseEcsv(text, eventId)), mimeType: 'text/plain' };
}

/** Shares one of the user's own events as a Global Fireball Exchange file. */
export function EcsvExportButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <FileExportButton
        label={t('fireballs.exportEcsv')}
        createFile={() => fetchEcsvFile(eventId)}
        isDisabled={useIsOffline()}
      />
      <Text variant="caption" isCentered>
        {t('fireballs.exportEcsvNote')}
      </Text>
    </Stack>
  );
}
