import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getFolderKey} from '../services/collection/browsing';
import {getDefaultFields} from '../services/collection/cardForm';
import type {CatalogCard} from '../services/generatedApi';
import {addCard, removeCopies} from '../store/collection/editThunks';
import {useAppDispatch} from './useAppDispatch';
import {useCardText} from './useCardText';
import {useFolderName} from './useFolderName';
import {useToast} from './useToast';

/** Returns a function that adds one default copy to `folderId` and offers to undo it. */
export function useQuickAdd(
  folderId: string | null,
): (card: CatalogCard) => void {
  const {t, i18n} = useTranslation('catalog');
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const {describeCopy} = useCardText();
  const folderName = useFolderName()(getFolderKey(folderId));

  return useCallback(
    card => {
      const fields = getDefaultFields(card, folderId, i18n.language);
      const ownedCardId = dispatch(addCard(card, fields));
      showToast({
        message: t('quickAdd.added', {
          copy: describeCopy(fields),
          folder: folderName,
        }),
        onUndo: () => dispatch(removeCopies(ownedCardId, fields.quantity)),
      });
    },
    [describeCopy, dispatch, folderId, folderName, i18n.language, showToast, t],
  );
}
