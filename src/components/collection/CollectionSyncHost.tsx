import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useSyncRetry} from '../../hooks/useSyncRetry';
import {useToast} from '../../hooks/useToast';
import {
  noticeChanged,
  type SyncNotice,
} from '../../store/collection/collectionSlice';
import {selectSyncNotice} from '../../store/collection/selectors';

/** Mounted once. It retries failed syncs and explains lost edits, on any screen. */
function CollectionSyncHost() {
  const {t} = useTranslation(['collection', 'errors']);
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectSyncNotice);
  const {showToast} = useToast();
  useSyncRetry();

  useEffect(() => {
    function describeNotice(syncNotice: SyncNotice): string {
      if (syncNotice.type === 'storageFailed') {
        return t('sync.storageFailed');
      }
      const {count, code, rowName} = syncNotice;
      const reason = t(`errors:${code}`);
      return count === 1 && rowName !== null
        ? t('sync.rejectedRow', {name: rowName, reason})
        : t('sync.rejected', {count, reason});
    }

    if (notice !== null) {
      showToast({message: describeNotice(notice), tone: 'error'});
      dispatch(noticeChanged(null));
    }
  }, [dispatch, notice, showToast, t]);

  return null;
}

export default CollectionSyncHost;
