import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import type { SkyObject, SkyScene } from '../../components/sky/sky-scene.ts';
import { ObjectRow } from './ObjectRow.tsx';

const MAX_ROWS_PER_KIND = 3;
const MAX_METEOR_ROW_COUNT = 10;

interface ObjectListsProps {
  camera: Camera;
  scene: SkyScene;
  onSelect: (object: SkyObject) => void;
  onOpenEvent: (meteor: SkyObject) => void;
}

/** The chart's highlights as text, which is also how a screen reader reaches them. */
export function ObjectLists({ camera, scene, onSelect, onOpenEvent }: ObjectListsProps): ReactNode {
  const { t } = useTranslation();
  const { bodies = [], overflights = [], stars = [], meteors = [] } = scene;
  const highlights = [
    ...bodies,
    ...overflights.filter(({ isEclipsed }) => !isEclipsed).slice(0, MAX_ROWS_PER_KIND),
    ...stars.slice(0, MAX_ROWS_PER_KIND).filter(({ name }) => name),
  ];
  return (
    <>
      <Group title={t('skyView.upNow')}>
        {highlights.map((object) => (
          <ObjectRow key={object.id} camera={camera} object={object} onPress={onSelect} />
        ))}
      </Group>
      {meteors.length > 0 && (
        <Group title={t('skyView.recentMeteors')}>
          {meteors.slice(0, MAX_METEOR_ROW_COUNT).map((object) => (
            <ObjectRow key={object.id} camera={camera} object={object} onPress={onOpenEvent} />
          ))}
        </Group>
      )}
    </>
  );
}
