import {useTranslation} from 'react-i18next';
import type {RequestErrorCode} from '../../services/apiError';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  code: RequestErrorCode;
  onRetry: () => unknown;
}

function ErrorState({code, onRetry}: ErrorStateProps) {
  const {t} = useTranslation(['common', 'errors']);
  const isOffline = code === 'network';

  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'offline' : 'loadFailed')}
      message={t(`errors:${code}`)}
      action={{label: t('actions.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
}

export default ErrorState;
