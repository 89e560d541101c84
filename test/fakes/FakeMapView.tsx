import { Text, View } from 'react-native';
import type { MapViewProps } from '../../apps/mobile/src/platform/map-view.ts';

/** Lists what a map would draw, without tiles or a native view. */
export function FakeMapView({ label, track, area, markers }: MapViewProps) {
  return (
    <View aria-label={label}>
      {track.length > 0 && <Text>track</Text>}
      {area.length > 0 && <Text>area</Text>}
      {markers.map((marker, index) => (
        <Text key={index}>{`${marker.kind}: ${marker.label}`}</Text>
      ))}
    </View>
  );
}
