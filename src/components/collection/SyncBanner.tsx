import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  selectSyncError,
  selectUnsentEditCount,
} from '../../store/collection/selectors';
import {syncCollection} from '../../store/collection/syncCollection';
import Banner from '../shared/Banner';

/** Shown after a failed sync. Being offline with nothing to send is left to the app's own banner. */
function SyncBanner() {
  const {t} = useTranslation(['collection', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const syncError = useAppSelector(selectSyncError);
  const count = useAppSelector(selectUnsentEditCount);

  if (syncError === null || (!isOnline && count === 0)) {
    return null;
  }
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => dispatch(syncCollection()),
  };
  return (
    <Banner
      variant="strip"
      tone={isOnline ? 'warning' : 'accent'}
      icon={count > 0 ? 'cloud-upload-outline' : undefined}
      message={count > 0 ? t('sync.unsent', {count}) : t('sync.failed')}
      action={isOnline ? retryAction : undefined}
    />
  );
}

export default SyncBanner;
