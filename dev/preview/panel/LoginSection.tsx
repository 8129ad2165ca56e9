import {useEffect} from 'react';
import type {SessionToken} from '../../../src/services/generatedApi';
import {createStorageName, updateDeviceState} from '../deviceState';
import PanelSection from './PanelSection';
import {useDevRequest} from './useDevRequest';

interface TestLogin {
  email: string;
  displayName: string;
  isPro: boolean;
  description: string;
}

const LoginSection = () => {
  const {result, error, sendRequest} = useDevRequest<{items: TestLogin[]}>();
  const sessionRequest = useDevRequest<SessionToken>();

  useEffect(() => {
    sendRequest('/dev/logins');
  }, [sendRequest]);

  const signIn = async (email: string) => {
    const session = await sessionRequest.sendRequest('/dev/session', {email});
    if (session) {
      updateDeviceState({
        token: session.token,
        storageName: createStorageName(),
      });
    }
  };

  return (
    <PanelSection title="Test login" error={error ?? sessionRequest.error}>
      <select
        aria-label="Test login"
        value=""
        onChange={event => signIn(event.target.value)}>
        <option value="">Sign in as…</option>
        {result?.items.map(({email, displayName, isPro, description}) => (
          <option key={email} value={email}>
            {displayName} ({isPro ? 'Pro' : 'free'}): {description}
          </option>
        ))}
      </select>
      {error && (
        <button onClick={() => sendRequest('/dev/logins')}>Retry</button>
      )}
      <p>Each tab is a separate phone. Open another for the other party.</p>
    </PanelSection>
  );
};

export default LoginSection;
