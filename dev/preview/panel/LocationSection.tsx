import {useCallback, useEffect} from 'react';
import type {SafeZone, TradePage} from '../../../src/services/generatedApi';
import {
  MADRID_CENTER,
  moveNorth,
  type SimulatedLocation,
} from '../../standIns/location';
import {updateDeviceState} from '../deviceState';
import PanelSection from './PanelSection';
import {useDeviceState} from './useDeviceState';
import {useDevRequest} from './useDevRequest';

type LocationPreset = [label: string, location: SimulatedLocation];

const FIXED_PRESETS: LocationPreset[] = [
  ['Central Madrid', MADRID_CENTER],
  ['Mexico City', {lat: 19.4326, lng: -99.1332}],
  ['Permission denied', 'denied'],
  ['Location unavailable', 'unavailable'],
  ['Timeout', 'timeout'],
];

function getZonePresets({name, lat, lng}: SafeZone): LocationPreset[] {
  return [
    [`At ${name}`, {lat, lng}],
    [`At ${name}, inaccurate fix`, {lat, lng, accuracyMeters: 1000}],
    [`500 m from ${name}`, moveNorth({lat, lng}, 500)],
  ];
}

function describeLocation(location: SimulatedLocation): string {
  return typeof location === 'string'
    ? location
    : `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`;
}

const LocationSection = () => {
  const {token, location} = useDeviceState();
  const {result, error, sendRequest} = useDevRequest<TradePage>();

  const loadTrades = useCallback(() => {
    if (token !== null) {
      sendRequest('/trades?scope=open');
    }
  }, [token, sendRequest]);

  useEffect(loadTrades, [loadTrades]);

  const zonePresets = (result?.items ?? []).flatMap(trade =>
    getZonePresets(trade.safeZone),
  );
  const presets = new Map([...zonePresets, ...FIXED_PRESETS]);

  return (
    <PanelSection title="Location" error={error}>
      <select
        aria-label="Location"
        value=""
        onMouseEnter={loadTrades}
        onFocus={loadTrades}
        onChange={event =>
          updateDeviceState({location: presets.get(event.target.value)})
        }>
        <option value="">Now: {describeLocation(location)}</option>
        {[...presets.keys()].map(label => (
          <option key={label}>{label}</option>
        ))}
      </select>
      <p>Includes the safe zones of this user's open trades.</p>
    </PanelSection>
  );
};

export default LocationSection;
