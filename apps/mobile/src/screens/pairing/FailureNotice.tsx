import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Notice } from '../../components/Notice.tsx';
import { useSessionStore } from '../../stores/session-store.ts';
import type { Pairing } from './usePairing.ts';

export function FailureNotice({ result, startDiagnosis }: Pairing): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((session) => session.serverUrl);
  if (result === null || result.kind === 'online') return null;
  if (result.kind === 'error') return <ErrorNotice error={result.error} />;
  if (result.kind === 'diagnosed') {
    const cause = result.status.lastFailure ?? 'unknown';
    return <Notice tone="danger" title={t(`pairing.causes.${cause}`, { serverUrl })} />;
  }
  const action = { label: t('pairing.askCamera'), onPress: startDiagnosis };
  return (
    <Notice
      tone="danger"
      title={t(`pairing.outcomes.${result.kind}.title`)}
      message={t(`pairing.outcomes.${result.kind}.message`)}
      action={result.kind === 'cameraNotSeen' ? action : undefined}
    />
  );
}
