import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip.tsx';
import { ChipRow } from '../ChipRow.tsx';
import type { IconName } from '../Icon.tsx';

const LAYER_ICONS = {
  constellations: 'vector-polyline',
  stars: 'star-four-points-outline',
  grid: 'web',
  planets: 'orbit',
  satellites: 'satellite-variant',
  balloons: 'balloon',
  overflights: 'satellite-variant',
  meteors: 'star-shooting-outline',
} as const satisfies Record<string, IconName>;

interface LayerChipsProps<Layer> {
  layers: readonly Layer[];
  enabledLayers: Layer[];
  onChange: (enabledLayers: Layer[]) => void;
}

export function LayerChips<Layer extends keyof typeof LAYER_ICONS>({
  layers,
  enabledLayers,
  onChange,
}: LayerChipsProps<Layer>): ReactNode {
  const { t } = useTranslation();
  const getLabel = (layer: keyof typeof LAYER_ICONS): string => t(`skyView.layers.${layer}`);
  const toggleLayer = (toggled: Layer): void =>
    onChange(layers.filter((layer) => enabledLayers.includes(layer) !== (layer === toggled)));
  return (
    <ChipRow>
      {layers.map((layer) => (
        <Chip
          key={layer}
          isFlexible
          label={getLabel(layer)}
          icon={LAYER_ICONS[layer]}
          isSelected={enabledLayers.includes(layer)}
          onPress={() => toggleLayer(layer)}
        />
      ))}
    </ChipRow>
  );
}
