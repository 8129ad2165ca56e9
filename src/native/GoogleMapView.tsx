import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Circle,
  PROVIDER_GOOGLE,
  type Details,
  type Region,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../hooks/useTheme';
import type {MapViewProps} from '../types/platformServices';
import GoogleMapMarker from './GoogleMapMarker';
import {toMapRegion, toViewport} from './mapRegion';

function GoogleMapView({
  viewport,
  onViewportChange,
  markers = [],
  circles = [],
  onPress,
}: MapViewProps) {
  const {colors, durations, isDark, sizes} = useTheme();
  const animationMs = useReducedMotion() ? 0 : durations.medium;
  const mapRef = useRef<MapView>(null);
  const displayedViewportRef = useRef(viewport);
  const [isReady, setIsReady] = useState(false);
  const colorScheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    if (isReady && viewport !== displayedViewportRef.current) {
      displayedViewportRef.current = viewport;
      mapRef.current?.animateToRegion(toMapRegion(viewport), animationMs);
    }
  }, [animationMs, isReady, viewport]);

  function reportGesture(region: Region, {isGesture}: Details) {
    if (isGesture) {
      displayedViewportRef.current = toViewport(region);
      onViewportChange(displayedViewportRef.current);
    }
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={toMapRegion(viewport)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportGesture}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.();
        }
      }}>
      {circles.map(({lat, lng, radiusMeters}, index) => (
        <Circle
          key={index}
          center={{latitude: lat, longitude: lng}}
          radius={radiusMeters}
          fillColor={colors.mapCircle}
          strokeColor={colors.accent}
          strokeWidth={sizes.border}
        />
      ))}
      {markers.map(marker => (
        <GoogleMapMarker
          // A marker is drawn once, so a change of appearance needs a new one.
          key={`${marker.id}/${marker.label}/${marker.isSelected}`}
          marker={marker}
        />
      ))}
    </MapView>
  );
}

export default GoogleMapView;
