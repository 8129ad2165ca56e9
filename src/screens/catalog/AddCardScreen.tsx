import {useTranslation} from 'react-i18next';
import CardForm from '../../components/collection/CardForm';
import CollectionGate from '../../components/collection/CollectionGate';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useFolderName} from '../../hooks/useFolderName';
import {useReturnToFolder} from '../../hooks/useReturnToFolder';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/routes';
import {getFolderKey} from '../../services/collection/browsing';
import {getDefaultFields} from '../../services/collection/cardForm';
import type {CardFields} from '../../services/collection/types';
import {addCard} from '../../store/collection/editThunks';

function AddCardScreen({route}: RootScreenProps<'AddCard'>) {
  const {card, folderId} = route.params;
  const {t, i18n} = useTranslation('collection');
  const dispatch = useAppDispatch();
  const getFolderName = useFolderName();
  const returnToFolder = useReturnToFolder();
  const {showToast} = useToast();

  function handleSave(fields: CardFields) {
    const folderKey = getFolderKey(fields.folderId);
    dispatch(addCard(card, fields));
    returnToFolder(folderKey);
    showToast({
      message: t('form.added', {folder: getFolderName(folderKey)}),
      tone: 'success',
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('addCard')} leading="close" />
      <CollectionGate>
        <CardForm
          card={card}
          initialFields={getDefaultFields(card, folderId, i18n.language)}
          onSave={handleSave}
        />
      </CollectionGate>
    </Screen>
  );
}

export default AddCardScreen;
