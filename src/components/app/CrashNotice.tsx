import {useTranslation} from 'react-i18next';
import EmptyState from '../shared/EmptyState';
import AppBackdrop from './AppBackdrop';

interface CrashNoticeProps {
  onRestart: () => void;
}

function CrashNotice({onRestart}: CrashNoticeProps) {
  const {t} = useTranslation('auth');

  return (
    <AppBackdrop>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </AppBackdrop>
  );
}

export default CrashNotice;
