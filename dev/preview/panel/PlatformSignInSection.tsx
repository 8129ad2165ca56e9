import {
  SIGN_IN_ANSWERS,
  SIGN_IN_PROVIDERS,
} from '../../standIns/platformSignIn';
import {updateDeviceState} from '../deviceState';
import PanelSection from './PanelSection';
import {useDeviceState} from './useDeviceState';

const PlatformSignInSection = () => {
  const {signInProvider, signInAnswer, signInEmail} = useDeviceState();

  return (
    <PanelSection title="Apple and Google">
      <label className="row">
        Provider
        <select
          value={signInProvider}
          onChange={event =>
            updateDeviceState({
              signInProvider: SIGN_IN_PROVIDERS[event.target.selectedIndex],
            })
          }>
          {SIGN_IN_PROVIDERS.map(provider => (
            <option key={provider}>{provider}</option>
          ))}
        </select>
      </label>
      <label className="row">
        Account address
        <input
          type="email"
          value={signInEmail}
          onChange={event =>
            updateDeviceState({signInEmail: event.target.value})
          }
        />
      </label>
      <label className="row">
        Outcome
        <select
          value={signInAnswer}
          onChange={event =>
            updateDeviceState({
              signInAnswer: SIGN_IN_ANSWERS[event.target.selectedIndex],
            })
          }>
          {SIGN_IN_ANSWERS.map(answer => (
            <option key={answer}>{answer}</option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
};

export default PlatformSignInSection;
