import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useTheme} from '../../hooks/useTheme';
import {getErrorCode} from '../../services/apiError';
import {useGetMeQuery} from '../../services/generatedApi';
import {selectSessionStatus} from '../../store/session/sessionSlice';
import {signOut} from '../../store/session/sessionThunks';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ErrorState from '../shared/ErrorState';
import AppBackdrop from './AppBackdrop';

interface StartupGateProps {
  children: ReactNode;
}

/** Shows `children` once the user is known or signed out, and keeps the user up to date. */
function StartupGate({children}: StartupGateProps) {
  const {t} = useTranslation(['common', 'settings']);
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const {error, isFetching, refetch} = useGetMeQuery(undefined, {
    skip: status === 'restoring' || status === 'signedOut',
  });

  if (status === 'loadingUser' && error !== undefined && !isFetching) {
    return (
      <AppBackdrop>
        <ErrorState code={getErrorCode(error)} onRetry={refetch} />
        <Button
          variant="text"
          label={t('settings:signOut.action')}
          onPress={() => dispatch(signOut())}
        />
      </AppBackdrop>
    );
  }
  if (status === 'restoring' || status === 'loadingUser') {
    return (
      <AppBackdrop>
        <AppText variant="total" align="center">
          {t('appName')}
        </AppText>
        <ActivityIndicator aria-label={t('loading')} color={colors.onHero} />
      </AppBackdrop>
    );
  }
  return children;
}

export default StartupGate;
