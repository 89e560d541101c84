import type { GroundPoint } from '@nightdome/contracts';
import { memo, type ReactNode } from 'react';
import MapKitView, { type LatLng, LocalTile, Marker, Polygon, Polyline } from 'react-native-maps';
import Svg from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import type { MapViewProps } from '../map-view.ts';
import { MapFrame } from './MapFrame.tsx';
import { MarkerSymbol } from './MarkerSymbol.tsx';
import { useMapContent } from './useMapContent.ts';

/** A local tile layer replaces Apple's map, so nothing is downloaded. Missing files are blank. */
const BLANK_TILE_TEMPLATE = 'blank-tiles/{z}/{x}/{y}';
const MARKER_SIZE = { width: 320, height: 48 };
const NO_STROKE = { strokeColor: 'transparent', strokeWidth: 0 };

function convertToLatLng({ lat, lon }: GroundPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

/** The `MapView` of iOS: the bundled tiles as MapKit overlays. */
export const AppleMapView = memo(function AppleMapView(props: MapViewProps): ReactNode {
  const { label, width, height, track, area } = props;
  const {
    name: paletteName,
    colors: { map },
  } = useTheme();
  const { viewport, baseMap, placedMarkers } = useMapContent(props);
  const { west, south, east, north } = viewport.bounds;
  const region = {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  // MapKit may show more than `region`, so the ground extends to twice its size.
  const ground = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
  ].map(([latSign, lonSign]) => ({
    lat: Math.max(-90, Math.min(90, region.latitude + latSign * region.latitudeDelta)),
    lon: region.longitude + lonSign * region.longitudeDelta,
  }));
  const renderPolygons = (rings: GroundPoint[][], fillColor: string): ReactNode =>
    rings.map((ring, index) => (
      <Polygon
        key={index}
        coordinates={ring.map(convertToLatLng)}
        fillColor={fillColor}
        {...NO_STROKE}
      />
    ));
  const renderLines = (
    lines: GroundPoint[][],
    strokeColor: string,
    strokeWidth: number,
  ): ReactNode =>
    lines.map((line, index) => (
      <Polyline
        key={index}
        coordinates={line.map(convertToLatLng)}
        strokeColor={strokeColor}
        strokeWidth={strokeWidth}
      />
    ));
  const areas = area.length > 0 ? [area] : [];

  return (
    <MapFrame label={label} viewport={viewport}>
      <MapKitView
        // MapKit stacks overlays in the order of their last change, so any change remounts them all.
        key={JSON.stringify([region, paletteName, baseMap?.key, track, area])}
        style={{ width, height }}
        initialRegion={region}
        userInterfaceStyle={paletteName === 'light' ? 'light' : 'dark'}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
      >
        <LocalTile pathTemplate={BLANK_TILE_TEMPLATE} tileSize={256} />
        {renderPolygons([ground], baseMap ? map.water : map.land)}
        {renderPolygons(baseMap?.land ?? [], map.land)}
        {renderPolygons(baseMap?.lakes ?? [], map.water)}
        {renderLines(baseMap?.shores ?? [], map.coast, 0.8)}
        {renderLines(baseMap?.borders ?? [], map.border, 1.2)}
        {renderPolygons(areas, map.areaFill)}
        {renderLines(areas, map.areaStroke, 1.5)}
        {renderLines([track], map.track, 3)}
        {placedMarkers.map((marker, index) => (
          <Marker key={index} coordinate={convertToLatLng(marker)}>
            <Svg {...MARKER_SIZE}>
              <MarkerSymbol
                marker={{ ...marker, x: MARKER_SIZE.width / 2, y: MARKER_SIZE.height / 2 }}
              />
            </Svg>
          </Marker>
        ))}
      </MapKitView>
    </MapFrame>
  );
});
