import {useRef, useState} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../../src/hooks/useTheme';
import type {MapViewProps} from '../../../src/types/platformServices';
import {createProjection, type Size} from './projection';
import Terrain from './Terrain';

/** Used until the first layout, which never happens in Jest. */
const INITIAL_SIZE: Size = {width: 390, height: 600};
const NO_DRAG = {dx: 0, dy: 0};
const MAX_TAP_DISTANCE = 4;
const MARKER_BOX_SIZE = 120;

/** A drawn map. Only its markers and circles are at real positions. */
function StandInMapView({
  viewport,
  onViewportChange,
  markers = [],
  circles = [],
  onPress,
}: MapViewProps) {
  const {colors} = useTheme();
  const [size, setSize] = useState(INITIAL_SIZE);
  const [drag, setDrag] = useState(NO_DRAG);
  const dragStartRef = useRef({pageX: 0, pageY: 0});
  const {panViewport} = createProjection(viewport, size);
  const projection = createProjection(panViewport(drag.dx, drag.dy), size);

  function measureDrag({nativeEvent}: GestureResponderEvent) {
    return {
      dx: nativeEvent.pageX - dragStartRef.current.pageX,
      dy: nativeEvent.pageY - dragStartRef.current.pageY,
    };
  }

  function finishDrag(event: GestureResponderEvent) {
    const {dx, dy} = measureDrag(event);
    setDrag(NO_DRAG);
    if (Math.hypot(dx, dy) <= MAX_TAP_DISTANCE) {
      onPress?.();
    } else {
      onViewportChange(panViewport(dx, dy));
    }
  }

  return (
    <View
      testID="map"
      style={[styles.map, {backgroundColor: colors.mapLand}]}
      onLayout={({nativeEvent: {layout}}) => {
        // A covered screen has no size in a browser.
        if (layout.width > 0 && layout.height > 0) {
          setSize(layout);
        }
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({nativeEvent: {pageX, pageY}}) => {
        dragStartRef.current = {pageX, pageY};
      }}
      onResponderMove={event => setDrag(measureDrag(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDrag(NO_DRAG)}>
      <Svg width={size.width} height={size.height}>
        <Terrain center={viewport} projection={projection} />
        {circles.map((circle, index) => {
          const {x, y} = projection.toPoint(circle);
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={circle.radiusMeters * projection.pixelsPerMeter}
              fill={colors.mapCircle}
              stroke={colors.accent}
            />
          );
        })}
      </Svg>
      {markers.map(marker => {
        const {x, y} = projection.toPoint(marker);
        const isVisible =
          x >= 0 && x <= size.width && y >= 0 && y <= size.height;
        return (
          isVisible && (
            <View
              key={marker.id}
              style={[
                styles.marker,
                marker.isSelected && styles.raised,
                {left: x, top: y},
              ]}>
              <Pressable
                role={marker.onPress ? 'button' : 'img'}
                aria-label={marker.label}
                onPress={marker.onPress}>
                {marker.content}
              </Pressable>
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  raised: {zIndex: 1},
});

export default StandInMapView;
