import type {DeviceLocale} from '../../../src/types/platformServices';
import {updateDeviceState} from '../deviceState';
import PanelSection from './PanelSection';
import {useDeviceState} from './useDeviceState';

const LOCALES: DeviceLocale[] = [
  {languageCode: 'es', countryCode: 'ES'},
  {languageCode: 'es', countryCode: 'MX'},
  {languageCode: 'es', countryCode: 'CO'},
  {languageCode: 'en', countryCode: 'US'},
];

function formatLocale({languageCode, countryCode}: DeviceLocale): string {
  return `${languageCode}-${countryCode}`;
}

const DeviceSection = () => {
  const {isConnected, isCameraAllowed, locale} = useDeviceState();

  return (
    <PanelSection title="Device">
      <label className="row">
        <input
          type="checkbox"
          checked={isConnected}
          onChange={event =>
            updateDeviceState({isConnected: event.target.checked})
          }
        />
        Connected
      </label>
      <label className="row">
        <input
          type="checkbox"
          checked={isCameraAllowed}
          onChange={event =>
            updateDeviceState({isCameraAllowed: event.target.checked})
          }
        />
        Camera permission
      </label>
      <label className="row">
        Locale
        <select
          value={formatLocale(locale)}
          onChange={event =>
            updateDeviceState({locale: LOCALES[event.target.selectedIndex]})
          }>
          {LOCALES.map(formatLocale).map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
};

export default DeviceSection;
