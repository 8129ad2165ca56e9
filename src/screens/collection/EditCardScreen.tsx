import {useTranslation} from 'react-i18next';
import EditCardForm from '../../components/collection/EditCardForm';
import MissingCard from '../../components/collection/MissingCard';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useAppSelector} from '../../hooks/useAppSelector';
import type {RootScreenProps} from '../../navigation/routes';
import {selectItem} from '../../store/collection/selectors';

function EditCardScreen({route}: RootScreenProps<'EditCard'>) {
  const {t} = useTranslation('collection');
  const item = useAppSelector(state =>
    selectItem(state, route.params.ownedCardId),
  );

  if (item === undefined) {
    return <MissingCard />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('form.editTitle')} leading="close" />
      <EditCardForm item={item} />
    </Screen>
  );
}

export default EditCardScreen;
