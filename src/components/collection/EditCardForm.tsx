import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useReturnToFolder} from '../../hooks/useReturnToFolder';
import {useToast} from '../../hooks/useToast';
import type {CardFields, CollectionItem} from '../../services/collection/types';
import {deleteCard, updateCard} from '../../store/collection/editThunks';
import {selectViewedVersion} from '../../store/collection/selectors';
import CardForm from './CardForm';

interface EditCardFormProps {
  item: CollectionItem;
}

function EditCardForm({item}: EditCardFormProps) {
  const {t} = useTranslation('collection');
  const dispatch = useAppDispatch();
  const returnToFolder = useReturnToFolder();
  const {showToast} = useToast();
  const {folderId, condition, finish, language, quantity, estPrice} = item;
  // The form shows the quantity of this moment, whatever a later sync brings.
  const [viewedVersion] = useState(
    useAppSelector(state => selectViewedVersion(state, item.id)),
  );

  function handleSave(_fields: CardFields, changes: Partial<CardFields>) {
    dispatch(updateCard(item.id, changes, viewedVersion));
    returnToFolder();
    showToast({message: t('form.saved'), tone: 'success'});
  }

  function handleDelete() {
    returnToFolder();
    dispatch(deleteCard(item.id, viewedVersion));
    showToast({message: t('form.deleted'), tone: 'success'});
  }

  return (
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
  );
}

export default EditCardForm;
