import { spacing } from '@nightdome/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/usePlatform.ts';
import { IconButton } from './IconButton.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface CopyRowProps {
  label: string;
  value: string;
}

export function CopyRow({ label, value }: CopyRowProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const [isCopied, setIsCopied] = useState<boolean | null>(null);
  return (
    <Stack direction="row" role="group" aria-label={label} style={{ padding: spacing.lg }}>
      <Stack gap="xxs" isFlexible>
        <Text variant="caption">{label}</Text>
        <Text selectable>{value}</Text>
        {isCopied !== null && (
          <Text role="status" variant="micro" color={isCopied ? 'good' : 'danger'}>
            {t(isCopied ? 'common.copied' : 'common.copyFailed')}
          </Text>
        )}
      </Stack>
      <IconButton
        icon="content-copy"
        label={t('common.copy', { label })}
        onPress={async () => setIsCopied(await clipboard.copyText(value))}
      />
    </Stack>
  );
}
