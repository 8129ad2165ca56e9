import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {usePendingAction} from '../../hooks/usePendingAction';
import {useTheme} from '../../hooks/useTheme';
import {signInWithPlatform} from '../../store/session/signInWithPlatform';
import type {PlatformSignInService} from '../../types/platformServices';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import LabeledDivider from './LabeledDivider';

interface PlatformSignInProps {
  service: PlatformSignInService;
}

function PlatformSignIn({service}: PlatformSignInProps) {
  const {t} = useTranslation('auth');
  const {isDark} = useTheme();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {isPending, runAction} = usePendingAction(signIn);
  const provider = t(`platformSignIn.providers.${service.provider}`);

  async function signIn() {
    setErrorMessage(null);
    try {
      const status = await dispatch(signInWithPlatform(service));
      if (status === 'failed' || status === 'unavailable') {
        setErrorMessage(t(`platformSignIn.${status}`, {provider}));
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      {errorMessage === null ? (
        <LabeledDivider label={t('platformSignIn.separator')} />
      ) : (
        <Banner tone="error" message={errorMessage} />
      )}
      {service.provider === 'google' ? (
        <service.Button
          isDark={isDark}
          isDisabled={isPending}
          onPress={runAction}
        />
      ) : (
        <Button
          variant="inverse"
          icon="apple"
          label={t('platformSignIn.submit', {provider})}
          isLoading={isPending}
          onPress={runAction}
        />
      )}
    </>
  );
}

export default PlatformSignIn;
