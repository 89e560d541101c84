import { DEGREES_PER_RADIAN, getEnuAxes } from '@nightdome/astronomy';
import { MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import { sort } from 'd3-array';
import { type ReactNode, type Ref, useImperativeHandle, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { formatCoordinates } from '../../../format/quantities.ts';
import { useElementSize } from '../../../hooks/useElementSize.ts';
import type { SegmentProps } from '../segment-props.ts';
import { convertToUnitVector, type GlobeCenter, projectPoint } from './globe-projection.ts';
import { GlobeEarth } from './GlobeEarth.tsx';
import { GlobeTrack } from './GlobeTrack.tsx';
import { useGlobeColors } from './useGlobeColors.ts';
import { type GlobeRotation, ROTATION_DURATION_MS, useGlobeRotation } from './useGlobeRotation.ts';

/** Leaves room for the atmosphere and for low satellites beyond the limb. */
const RADIUS_FRACTION = 0.43;
/** A cubic ease-out that starts at the finger's speed travels that speed times this duration. */
const FLING_DURATION_S = ROTATION_DURATION_MS / SECOND_MS / 3;
/** A map pin, relative to its tip. */
const PIN_PATH = 'l-6 -11a7 7 0 1 1 12 0zm-2.5 -14.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z';

export type GlobeHandle = Pick<GlobeRotation, 'animateTo'>;

interface GlobeProps extends SegmentProps {
  ref: Ref<GlobeHandle>;
  nowMs: number;
  selectedId: number | undefined;
}

export function Globe({ ref, camera, overview, nowMs, selectedId }: GlobeProps): ReactNode {
  const { t } = useTranslation();
  const colors = useGlobeColors();
  const [{ width: size }, handleLayout] = useElementSize();
  const { center, rotateBy, animateBy, animateTo } = useGlobeRotation(camera);
  useImperativeHandle(ref, () => ({ animateTo }));

  const radius = size * RADIUS_FRACTION;
  const convertDrag = (x: number, y: number): GlobeCenter => ({
    lat: (y / radius) * DEGREES_PER_RADIAN,
    lon: (-x / radius) * DEGREES_PER_RADIAN,
  });
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onUpdate: ({ changeX, changeY }) => rotateBy(convertDrag(changeX, changeY)),
    onDeactivate: ({ velocityX, velocityY }) =>
      animateBy(convertDrag(velocityX * FLING_DURATION_S, velocityY * FLING_DURATION_S)),
  });

  const view = useMemo(() => ({ axes: getEnuAxes(center), size, radius }), [center, size, radius]);
  const cameraPoint = projectPoint(convertToUnitVector(camera), view);
  const label = t('satellites.globe.label', { coordinates: formatCoordinates(center, 0) });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.globe}
      >
        {size > 0 && (
          <Svg width={size} height={size}>
            <GlobeEarth view={view} timeMs={nowMs - (nowMs % MINUTE_MS)} />
            {sort(overview.groundTracks, ({ noradId }) => noradId === selectedId).map((track) => (
              <GlobeTrack
                key={track.noradId}
                track={track}
                view={view}
                offsetMs={nowMs - Date.parse(overview.at)}
                isSelected={track.noradId === selectedId}
              />
            ))}
            {cameraPoint && (
              <Path
                d={`M${cameraPoint.x} ${cameraPoint.y}${PIN_PATH}`}
                fill={colors.marker}
                fillRule="evenodd"
                stroke={colors.night}
              />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  globe: { width: '100%', maxWidth: 480, aspectRatio: 1, alignSelf: 'center' },
});
