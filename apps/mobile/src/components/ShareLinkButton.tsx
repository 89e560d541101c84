import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/usePlatform.ts';
import { resolveServerUrl } from '../services/api-client.ts';
import { Dialog } from './Dialog.tsx';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

interface ShareLinkButtonProps {
  /** Server-relative path of a page that opens without an account. */
  path: string;
  title: string;
}

export function ShareLinkButton({ path, title }: ShareLinkButtonProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const url = resolveServerUrl(path);
  const {
    mutate,
    reset,
    data: outcome,
    isError,
  } = useMutation({
    mutationFn: () => shareSheet.shareLink({ url, title }),
  });
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.shareLink')}
        onPress={() => mutate()}
      />
      <Dialog
        isVisible={outcome === 'copied' || isError}
        icon="link-variant"
        title={t(isError ? 'common.shareLink' : 'common.linkCopied')}
        message={isError ? t('common.copyFailed') : undefined}
        onClose={reset}
      >
        <Text selectable>{url}</Text>
      </Dialog>
    </>
  );
}
