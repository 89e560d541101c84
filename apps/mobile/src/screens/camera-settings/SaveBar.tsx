import type { CameraKind } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Notice } from '../../components/Notice.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import type { SettingsEditor } from './useSettingsEditor.ts';

export function SaveBar({ kind, editor }: { kind: CameraKind; editor: SettingsEditor }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { saveState } = editor;
  return (
    <>
      {saveState === 'conflict' && (
        <Notice
          tone="danger"
          title={t('errors.SETTINGS_VERSION_CONFLICT')}
          message={t('cameraSettings.conflictMessage')}
          action={{ label: t('cameraSettings.reload'), onPress: editor.reloadSettings }}
        />
      )}
      {saveState === 'failed' && <ErrorNotice error={editor.saveError} />}
      {saveState === 'waiting' && (
        <Notice
          icon="timer-sand"
          title={t('cameraSettings.waiting')}
          message={t('cameraSettings.waitingMessage')}
        />
      )}
      {saveState === 'applied' && (
        <Notice tone="good" title={t(kind === 'own' ? 'cameraSettings.applied' : 'common.saved')} />
      )}
      <Button
        label={t('common.save')}
        isLoading={editor.isSaving}
        isDisabled={isOffline || !editor.isDirty || saveState === 'conflict'}
        onPress={editor.saveSettings}
      />
    </>
  );
}
