import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../services/request-error.ts';
import { Dialog } from './Dialog.tsx';
import { Text } from './Text.tsx';

export interface CertificateDialogProps {
  /** Null hides the dialog. */
  fingerprint: string | null;
  onTrust: (fingerprint: string) => void;
  onClose: () => void;
}

export function getUntrustedFingerprint(error: unknown): string | null {
  if (!(error instanceof RequestError) || error.code !== 'CERTIFICATE_UNTRUSTED') return null;
  return error.details?.fingerprint?.toString() ?? null;
}

/** Asks the owner to confirm a camera's self-signed certificate, which the server then pins. */
export function CertificateDialog({
  fingerprint,
  onTrust,
  onClose,
}: CertificateDialogProps): ReactNode {
  const { t } = useTranslation();
  if (fingerprint === null) return null;
  return (
    <Dialog
      isVisible
      icon="shield-key-outline"
      tone="warning"
      title={t('addCamera.certificate.title')}
      message={t('addCamera.certificate.message')}
      confirm={{ label: t('addCamera.certificate.confirm'), onPress: () => onTrust(fingerprint) }}
      onClose={onClose}
    >
      <Text variant="label" isCentered selectable>
        {fingerprint.replace(/(\w\w:){8}/g, '$&\n')}
      </Text>
    </Dialog>
  );
}
