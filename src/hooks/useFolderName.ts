import {useTranslation} from 'react-i18next';
import {ALL_CARDS_KEY} from '../services/collection/browsing';
import {selectFoldersById} from '../store/collection/selectors';
import {useAppSelector} from './useAppSelector';

/** Returns a function from a folder key to its name. A deleted folder reads as Unfiled, where its cards are. */
export function useFolderName(): (folderKey: string) => string {
  const {t} = useTranslation('collection');
  const folders = useAppSelector(selectFoldersById);
  return folderKey =>
    folderKey === ALL_CARDS_KEY
      ? t('folders.all')
      : (folders[folderKey]?.name ?? t('folders.unfiled'));
}
