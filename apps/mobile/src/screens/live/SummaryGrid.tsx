import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/Stack.tsx';
import { SUMMARY_CARD_MIN_HEIGHT } from '../../components/SummaryCard.tsx';
import { SUMMARY_CARDS } from './lazy-slots.tsx';
import type { CameraCardProps } from './slot-props.ts';

export const SummaryGrid = memo(function SummaryGrid({ camera }: CameraCardProps) {
  return (
    <Stack direction="row" align="stretch" isWrapping>
      {SUMMARY_CARDS.map((FeatureCard, index) => (
        <View key={index} style={styles.cell}>
          <FeatureCard camera={camera} />
        </View>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1, minHeight: SUMMARY_CARD_MIN_HEIGHT },
});
