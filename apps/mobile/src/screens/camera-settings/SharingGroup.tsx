import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '../../components/CopyRow.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { Group } from '../../components/Group.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { usePendingBody } from '../../hooks/usePendingBody.ts';
import { resolveServerUrl } from '../../services/api-client.ts';
import { useCameraUpdate } from './useCameraUpdate.ts';

const SWITCHES = [
  { name: 'shared', icon: 'share-variant-outline' },
  { name: 'publicPage', icon: 'web' },
  { name: 'inNetwork', icon: 'vector-triangle' },
] as const;

export function SharingGroup({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const update = useCameraUpdate();
  const values = { ...camera, ...usePendingBody('updateCamera', camera.id) };
  return (
    <>
      <Group title={t('cameraSettings.sharing.title')} footer={t('cameraSettings.sharing.footer')}>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            tone="violet"
            title={t(`cameraSettings.sharing.${name}.title`)}
            caption={t(`cameraSettings.sharing.${name}.caption`)}
            value={values[name]}
            isDisabled={
              isOffline || (name === 'publicPage' && !values.shared && !values.publicPage)
            }
            onValueChange={(value) =>
              update.mutate({ params: { id: camera.id }, body: { [name]: value } })
            }
          />
        ))}
        {camera.shared && camera.publicPage && (
          <CopyRow
            label={t('cameraSettings.sharing.link')}
            value={resolveServerUrl(`/app/public/${camera.slug}`)}
          />
        )}
      </Group>
      <ErrorNotice error={update.error} />
    </>
  );
}
