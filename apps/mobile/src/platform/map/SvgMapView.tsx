import type { GroundPoint } from '@nightdome/contracts';
import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import type { MapViewProps } from '../map-view.ts';
import type { MapViewport } from './map-viewport.ts';
import { MapFrame } from './MapFrame.tsx';
import { MarkerSymbol } from './MarkerSymbol.tsx';
import { useMapContent } from './useMapContent.ts';

function formatPath({ projectPoint }: MapViewport, lines: GroundPoint[][]): string {
  return lines
    .flatMap((line) =>
      line
        .map(projectPoint)
        .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`),
    )
    .join('');
}

/** The `MapView` of Android and the browser. */
export const SvgMapView = memo(function SvgMapView(props: MapViewProps): ReactNode {
  const { label, width, height, track, area } = props;
  const { map } = useTheme().colors;
  const { viewport, baseMap, placedMarkers } = useMapContent(props);
  return (
    <MapFrame label={label} viewport={viewport}>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={baseMap ? map.water : map.land} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          {baseMap && (
            <>
              <Path d={formatPath(viewport, baseMap.land)} fill={map.land} />
              <Path d={formatPath(viewport, baseMap.lakes)} fill={map.water} />
              <Path d={formatPath(viewport, baseMap.shores)} stroke={map.coast} strokeWidth={0.8} />
              <Path
                d={formatPath(viewport, baseMap.borders)}
                stroke={map.border}
                strokeWidth={1.2}
              />
            </>
          )}
          <Path
            d={formatPath(viewport, [area])}
            fill={map.areaFill}
            stroke={map.areaStroke}
            strokeWidth={1.5}
          />
          <Path d={formatPath(viewport, [track])} stroke={map.track} strokeWidth={3} />
        </G>
        {placedMarkers.map((marker, index) => (
          <MarkerSymbol key={index} marker={marker} />
        ))}
      </Svg>
    </MapFrame>
  );
});
