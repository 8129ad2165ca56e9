import BillingSection from './BillingSection';
import ClockSection from './ClockSection';
import DeviceSection from './DeviceSection';
import LocationSection from './LocationSection';
import LoginSection from './LoginSection';
import PlatformSignInSection from './PlatformSignInSection';
import PushSection from './PushSection';
import SignInCodeSection from './SignInCodeSection';
import {useDeviceState} from './useDeviceState';

const Workbench = () => {
  const {storageName, locale, signInProvider} = useDeviceState();

  // A new key restarts the app, which reads these values only at start-up.
  const phoneKey = `${storageName} ${locale.languageCode} ${locale.countryCode} ${signInProvider}`;

  return (
    <main className="workbench" lang="en">
      <iframe key={phoneKey} title="Phone" src="/" />
      <aside className="panel">
        <h1>Trocarta preview</h1>
        <LoginSection />
        <SignInCodeSection />
        <PlatformSignInSection />
        <LocationSection />
        <DeviceSection />
        <BillingSection />
        <ClockSection />
        <PushSection key={storageName} />
      </aside>
    </main>
  );
};

export default Workbench;
