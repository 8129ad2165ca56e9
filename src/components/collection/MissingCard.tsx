import {useTranslation} from 'react-i18next';
import {useReturnToFolder} from '../../hooks/useReturnToFolder';
import EmptyState from '../shared/EmptyState';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import CollectionGate from './CollectionGate';

/** Replaces a card's screen when a trade or another device removes the card. */
function MissingCard() {
  const {t} = useTranslation(['collection', 'common']);
  const returnToFolder = useReturnToFolder();

  return (
    <Screen>
      <ScreenHeader />
      <CollectionGate>
        <EmptyState
          icon="cards-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{
            label: t('common:actions.close'),
            onPress: () => returnToFolder(),
          }}
        />
      </CollectionGate>
    </Screen>
  );
}

export default MissingCard;
