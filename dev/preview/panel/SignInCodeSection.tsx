import {useState, type FormEvent} from 'react';
import PanelSection from './PanelSection';
import {useDevRequest} from './useDevRequest';

const SignInCodeSection = () => {
  const [email, setEmail] = useState('');
  const {result, error, sendRequest} = useDevRequest<{code: string}>();

  const showCode = (event: FormEvent) => {
    event.preventDefault();
    sendRequest(`/dev/sign-in-code?${new URLSearchParams({email})}`);
  };

  return (
    <PanelSection title="Sign-in code" error={error}>
      <form className="row" onSubmit={showCode}>
        <input
          required
          type="email"
          aria-label="E-mail address"
          placeholder="E-mail address"
          value={email}
          onChange={event => setEmail(event.target.value)}
        />
        <button>Show code</button>
      </form>
      {result && <output aria-label="Sign-in code">{result.code}</output>}
    </PanelSection>
  );
};

export default SignInCodeSection;
