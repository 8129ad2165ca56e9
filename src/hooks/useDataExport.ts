import {formatISO} from 'date-fns/formatISO';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {buildCollectionCsv} from '../services/collection/csv';
import {selectFolders, selectItems} from '../store/collection/selectors';
import {fetchAccountData} from '../store/export/fetchAccountData';
import type {RootState} from '../store/types';
import type {SharedFile} from '../types/platformServices';
import {useAppDispatch} from './useAppDispatch';
import {useErrorMessage} from './useErrorMessage';
import {useFormatLocale} from './useFormatLocale';
import {usePlatform} from './usePlatform';
import {useToast} from './useToast';

const JSON_INDENT_WIDTH = 2;

/** The device's calendar date as `YYYY-MM-DD`. */
function getLocalDate(): string {
  return formatISO(new Date(), {representation: 'date'});
}

/** Each function opens the share sheet or shows why it cannot, and never rejects. */
export function useDataExport() {
  const {t} = useTranslation('settings');
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const {share, crashReporter} = usePlatform();
  const {showToast} = useToast();
  const locale = useFormatLocale();
  const getErrorMessage = useErrorMessage();

  async function shareFile(file: SharedFile) {
    try {
      await share.shareFile(file);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({tone: 'error', message: t('data.shareFailed')});
    }
  }

  async function exportCollection() {
    const state = store.getState();
    const items = selectItems(state);
    const folders = selectFolders(state);
    // Before the first sync, the store holds only the edits made on this device.
    if (state.collection.snapshot.version === null) {
      showToast({tone: 'error', message: t('data.collection.notLoaded')});
    } else if (items.length === 0 && folders.length === 0) {
      showToast({tone: 'info', message: t('data.collection.empty')});
    } else {
      await shareFile({
        name: t('data.collection.fileName', {date: getLocalDate()}),
        mimeType: 'text/csv',
        text: buildCollectionCsv(items, folders, locale),
      });
    }
  }

  async function exportAccountData() {
    try {
      const accountData = await dispatch(fetchAccountData());
      await shareFile({
        name: t('data.account.fileName', {date: getLocalDate()}),
        mimeType: 'application/json',
        text: JSON.stringify(accountData, null, JSON_INDENT_WIDTH),
      });
    } catch (error) {
      showToast({tone: 'error', message: getErrorMessage(error)});
    }
  }

  return {exportCollection, exportAccountData};
}
