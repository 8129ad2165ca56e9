import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {RequestErrorCode} from '../../services/apiError';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';

interface ProfileErrorProps {
  code: RequestErrorCode;
  onRetry: () => unknown;
}

/** A retry cannot resolve `not_found`, so that code links to Explore instead. */
function ProfileError({code, onRetry}: ProfileErrorProps) {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();

  if (code !== 'not_found') {
    return <ErrorState code={code} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="account-off-outline"
      tone="neutral"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{
        label: t('reviews.explore'),
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'Explore'}, {pop: true}),
      }}
    />
  );
}

export default ProfileError;
