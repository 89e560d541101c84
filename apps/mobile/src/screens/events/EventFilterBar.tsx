import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.tsx';

const EVENT_FILTERS = [
  'all',
  'meteor',
  'fireball',
  'aurora',
  'lightning',
  'satellite',
  'aircraft',
  'dismissed',
] as const;
export type EventFilter = (typeof EVENT_FILTERS)[number];

interface EventFilterBarProps {
  value: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilterBar({ value, onChange }: EventFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('events.filterLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {EVENT_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`events.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, through its gutter.
  bar: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
