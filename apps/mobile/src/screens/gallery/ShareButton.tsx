import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { usePlatform } from '../../platform/usePlatform.ts';
import { resolveServerUrl } from '../../services/api-client.ts';
import { translateError } from '../../services/request-error.ts';
import { describeSharedFile } from './viewer-items.ts';

interface ShareButtonProps {
  url: string;
  /** The shared file's name without its extension. */
  fileStem: string;
  label: string;
  isOnMedia?: boolean;
}

export function ShareButton({ url, fileStem, label, isOnMedia }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () =>
      shareSheet.shareMedia({ url: resolveServerUrl(url), ...describeSharedFile(url, fileStem) }),
  });
  return (
    <>
      <IconButton
        icon={isPending ? 'progress-download' : 'share-variant-outline'}
        label={label}
        isOnMedia={isOnMedia}
        isDisabled={isPending}
        onPress={mutate}
      />
      {error && (
        <Dialog
          isVisible
          icon="alert-circle-outline"
          tone="danger"
          title={t('gallery.shareFailed')}
          message={translateError(error)}
          closeLabel={t('common.close')}
          onClose={reset}
        />
      )}
    </>
  );
}
