import {useEffect, useState} from 'react';
import {Marker} from 'react-native-maps';
import type {MapMarker} from '../types/platformServices';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** Covers the native layout of the content, which follows the mount. */
const TRACKING_DURATION_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapMarker;
}

/** Stops tracking its content once drawn: iOS redraws a tracked marker on every frame. */
function GoogleMapMarker({marker}: GoogleMapMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}>
      {marker.content}
    </Marker>
  );
}

export default GoogleMapMarker;
