import type { Camera, HorizontalDirection } from '@nightdome/contracts';
import { contentWidths, MIN_TOUCH_TARGET, radii, spacing } from '@nightdome/design-tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton.tsx';
import { Row } from '../../../components/Row.tsx';
import type { SkyObject } from '../../../components/sky/sky-scene.ts';
import { Text } from '../../../components/Text.tsx';
import { formatAzimuth, formatDegrees } from '../../../format/quantities.ts';
import { createStyles } from '../../../theme/create-styles.ts';
import { SelectionPanel } from '../SelectionPanel.tsx';
import { MediaButton } from './MediaButton.tsx';

export interface ArHudProps {
  camera: Camera;
  /** Where the device points; undefined before the compass reports. */
  direction: HorizontalDirection | undefined;
  selected: SkyObject | undefined;
  correctionDeg: number;
  hasPreview: boolean;
  onResetCorrection: () => void;
  onClose: () => void;
  onOpenEvent: (meteor: SkyObject) => void;
  /** Further rows of the bottom panel. */
  children: ReactNode;
}

const HintRow = memo(function HintRow({ hint }: { hint: 'findNorth' | 'raise' | 'aim' }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="target"
      tone="neutral"
      title={t(`skyView.ar.hints.${hint}Title`)}
      caption={t(`skyView.ar.hints.${hint}Message`)}
    />
  );
});

/** The controls and readouts over the AR picture. */
export function ArHud({
  camera,
  direction,
  selected,
  correctionDeg,
  hasPreview,
  onResetCorrection,
  onClose,
  onOpenEvent,
  children,
}: ArHudProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hud, insets]}>
      <View style={styles.header}>
        <IconButton isOnMedia icon="close" label={t('skyView.ar.close')} onPress={onClose} />
        <View style={styles.readout}>
          {!hasPreview && (
            <Text variant="caption" color="onMedia">
              {t('skyView.ar.noCamera')}
            </Text>
          )}
          <Text variant="label" color="onMedia" style={styles.figure}>
            {formatAzimuth(direction?.azimuthDeg)}
          </Text>
        </View>
      </View>
      {correctionDeg !== 0 && (
        <MediaButton
          icon="undo"
          label={t('skyView.ar.resetCompass', { angle: formatDegrees(Math.abs(correctionDeg)) })}
          onPress={onResetCorrection}
        />
      )}
      <View style={styles.panel}>
        <SelectionPanel
          camera={camera}
          selected={selected}
          onOpenEvent={onOpenEvent}
          hint={
            <HintRow
              hint={!direction ? 'findNorth' : direction.altitudeDeg < 0 ? 'raise' : 'aim'}
            />
          }
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hud: { position: 'absolute', padding: spacing.lg, gap: spacing.md, pointerEvents: 'box-none' },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  readout: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.media.control,
  },
  figure: { fontVariant: ['tabular-nums'] },
  panel: {
    width: '100%',
    maxWidth: contentWidths.dialog,
    alignSelf: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
}));
