import { spacing } from '@nightdome/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import { IconButton } from './IconButton.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface HeaderProps {
  title: string;
  /** Text is shown below the title; a control, such as the camera switcher, beside it. */
  subtitle?: ReactNode;
  actions?: ReactNode;
}

function HeaderContent({
  title,
  subtitle,
  actions,
  variant,
}: HeaderProps & { variant: 'pageTitle' | 'barTitle' }): ReactNode {
  const isText = typeof subtitle === 'string';
  const hasControl = Boolean(subtitle) && !isText;
  return (
    <>
      <Stack gap="none" style={hasControl ? styles.fixedTitles : styles.titles}>
        <Text variant={variant} isHeading numberOfLines={2}>
          {title}
        </Text>
        {isText && (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {hasControl && (
        <Stack direction="row" justify="flex-end" isFlexible>
          {subtitle}
        </Stack>
      )}
      {actions}
    </>
  );
}

/** The large title of a tab, which scrolls with the page. */
export function TabHeader(props: HeaderProps): ReactNode {
  return (
    <Stack direction="row" gap="sm" style={styles.tabHeader}>
      <HeaderContent variant="pageTitle" {...props} />
    </Stack>
  );
}

/** The floating bar of a pushed screen. */
export function BackHeader(props: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <HeaderContent variant="barTitle" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 50 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.sm },
  titles: { flex: 1 },
  fixedTitles: { maxWidth: '55%' },
});
