import type { Camera } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SkyObject } from '../../components/sky/sky-scene.ts';
import { ObjectRow } from './ObjectRow.tsx';

interface SelectionPanelProps {
  camera: Camera;
  selected: SkyObject | undefined;
  /** Shown while nothing is selected. */
  hint: ReactNode;
  onOpenEvent: (meteor: SkyObject) => void;
}

export function SelectionPanel({
  camera,
  selected,
  hint,
  onOpenEvent,
}: SelectionPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('skyView.selection')}>
      {selected ? (
        <ObjectRow
          camera={camera}
          object={selected}
          onPress={selected.kind === 'meteor' ? onOpenEvent : undefined}
        />
      ) : (
        hint
      )}
    </View>
  );
}
