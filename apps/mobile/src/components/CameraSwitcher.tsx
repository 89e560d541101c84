import { MIN_TOUCH_TARGET, radii, spacing } from '@nightdome/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameras } from '../hooks/useCameras.ts';
import { useSelectedCamera } from '../hooks/useSelectedCamera.ts';
import { selectCamera } from '../stores/session-store.ts';
import { createStyles } from '../theme/create-styles.ts';
import { formatCameraStatus } from './CameraStatusPill.tsx';
import { ChoiceRow } from './ChoiceRow.tsx';
import { Dialog } from './Dialog.tsx';
import { Group } from './Group.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

/** Names the selected camera and, if there are several, opens a list to select another. */
export function CameraSwitcher(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameras = useCameras().data?.items ?? [];
  const selectedCamera = useSelectedCamera();
  const [isOpen, setIsOpen] = useState(false);
  if (selectedCamera === null) return null;

  const name = (
    <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.name}>
      {selectedCamera.name}
    </Text>
  );
  if (cameras.length < 2) return name;

  function handleSelect(cameraId: string): void {
    setIsOpen(false);
    selectCamera(cameraId);
  }

  return (
    <>
      <Touchable
        aria-label={t('cameras.switchLabel', { name: selectedCamera.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {name}
        <Icon name="unfold-more-horizontal" size={18} />
      </Touchable>
      <Dialog isVisible={isOpen} title={t('cameras.switchTitle')} onClose={() => setIsOpen(false)}>
        <Group>
          {cameras.map((camera) => (
            <ChoiceRow
              key={camera.id}
              title={camera.name}
              caption={formatCameraStatus(camera)}
              isSelected={camera.id === selectedCamera.id}
              onPress={() => handleSelect(camera.id)}
            />
          ))}
        </Group>
      </Dialog>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flexShrink: 1, paddingRight: spacing.sm },
}));
