import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CardForm from '../../components/collection/CardForm';
import MissingCard from '../../components/collection/MissingCard';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useReturnToFolder} from '../../hooks/useReturnToFolder';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/routes';
import type {CardFields} from '../../services/collection/types';
import {deleteCard, updateCard} from '../../store/collection/editThunks';
import {
  selectItem,
  selectViewedVersion,
} from '../../store/collection/selectors';

function EditCardScreen({route}: RootScreenProps<'EditCard'>) {
  const {ownedCardId} = route.params;
  const {t} = useTranslation('collection');
  const dispatch = useAppDispatch();
  const returnToFolder = useReturnToFolder();
  const {showToast} = useToast();
  const item = useAppSelector(state => selectItem(state, ownedCardId));
  // The form shows the quantity of this moment, whatever a later sync brings.
  const [viewedVersion] = useState(
    useAppSelector(state => selectViewedVersion(state, ownedCardId)),
  );

  function handleSave(_fields: CardFields, changes: Partial<CardFields>) {
    dispatch(updateCard(ownedCardId, changes, viewedVersion));
    returnToFolder();
    showToast({message: t('form.saved'), tone: 'success'});
  }

  function handleDelete() {
    returnToFolder();
    dispatch(deleteCard(ownedCardId, viewedVersion));
    showToast({message: t('form.deleted'), tone: 'success'});
  }

  if (item === undefined) {
    return <MissingCard />;
  }
  const {folderId, condition, finish, language, quantity, estPrice} = item;
  return (
    <Screen>
      <ScreenHeader title={t('form.editTitle')} leading="close" />
      <CardForm
        card={item.card}
        initialFields={{
          folderId,
          condition,
          finish,
          language,
          quantity,
          estPrice,
        }}
        reservedQty={item.reservedQty}
        onSave={handleSave}
        onDelete={handleDelete}
      />
    </Screen>
  );
}

export default EditCardScreen;
