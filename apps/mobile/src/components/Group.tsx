import { spacing } from '@nightdome/design-tokens';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { Card } from './Card.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows in one card, separated by dividers. */
export function Group({ title, footer, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Text variant="label" color="textSecondary" isHeading style={styles.note}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" style={styles.note}>
          {footer}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  note: { paddingHorizontal: spacing.xs },
}));
