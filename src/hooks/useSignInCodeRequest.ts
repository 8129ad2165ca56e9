import {useRequestSignInCodeMutation} from '../services/generatedApi';
import {selectLanguage} from '../store/settings/settingsSlice';
import {useAppSelector} from './useAppSelector';

/** Returns a function that e-mails a code in the app's language and resolves with `{error?}`. */
export function useSignInCodeRequest() {
  const language = useAppSelector(selectLanguage);
  const [requestSignInCode] = useRequestSignInCodeMutation();

  return (email: string) =>
    requestSignInCode({signInCodeRequest: {email, language}});
}
