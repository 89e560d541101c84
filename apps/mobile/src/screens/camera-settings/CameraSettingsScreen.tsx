import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGuard } from '../../components/CameraGuard.tsx';
import { CameraSwitcher } from '../../components/CameraSwitcher.tsx';
import { LeaveGuard } from '../../components/LeaveGuard.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { CameraGroup } from './CameraGroup.tsx';
import { SaveBar } from './SaveBar.tsx';
import { SettingsFields } from './SettingsFields.tsx';
import { SharingGroup } from './SharingGroup.tsx';
import { useSettingsEditor } from './useSettingsEditor.ts';

function SettingsContent({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const editor = useSettingsEditor(camera);
  return (
    <Screen
      title={t('cameraSettings.title')}
      subtitle={editor.isDirty ? camera.name : <CameraSwitcher />}
      footer={<SaveBar kind={camera.kind} editor={editor} />}
    >
      <LeaveGuard isActive={editor.isDirty} />
      <QueryView query={editor.query}>
        {() => (
          <SettingsFields
            kind={camera.kind}
            control={editor.control}
            isDisabled={isOffline || editor.isSaving}
          />
        )}
      </QueryView>
      <SharingGroup camera={camera} />
      <CameraGroup camera={camera} />
    </Screen>
  );
}

export function CameraSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraGuard title={t('cameraSettings.title')}>
      {(camera) => <SettingsContent camera={camera} />}
    </CameraGuard>
  );
}
