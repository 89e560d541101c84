import type { FireballContributor, PublicFireball } from '@nightdome/contracts';
import { radii, spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CachedImage } from '../../components/CachedImage.tsx';
import { Pill } from '../../components/Pill.tsx';
import { Row } from '../../components/Row.tsx';
import { Stack } from '../../components/Stack.tsx';
import { formatCoordinates, formatDegrees } from '../../format/quantities.ts';
import { EcsvExportButton } from './EcsvExportButton.tsx';

interface ContributorRowProps {
  contributor: PublicFireball['contributors'][number] & Partial<FireballContributor>;
}

export function ContributorRow({ contributor }: ContributorRowProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'fireballs.contributors' });
  const navigation = useNavigation();
  const { camera, imageUrl, residualDeg, eventId } = contributor;
  if (!camera) return <Row icon="incognito" tone="neutral" title={t('anonymous')} />;

  const { name, slug } = camera;
  const position = formatCoordinates(camera, 1);
  const residual =
    residualDeg !== null && t('residual', { angle: formatDegrees(Math.max(residualDeg, 0.01), 2) });

  function openSource(): void {
    if (eventId) navigation.navigate('EventDetail', { eventId });
    else if (slug) navigation.navigate('PublicCamera', { slug });
  }

  return (
    <>
      <Row
        icon="camera-iris"
        title={name}
        caption={residual ? `${position}\n${residual}` : position}
        trailing={eventId && <Pill label={t('own')} tone="accent" />}
        onPress={eventId || slug ? openSource : undefined}
      />
      <Stack style={styles.details}>
        <CachedImage
          url={imageUrl}
          label={t('crop', { name })}
          resizeMode="contain"
          style={styles.crop}
        />
        {eventId && <EcsvExportButton eventId={eventId} />}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  crop: { height: 180, borderRadius: radii.tile },
});
