import {useTranslation} from 'react-i18next';
import CounterofferEditor from '../../components/offer/CounterofferEditor';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import TradeLoader from '../../components/trade/TradeLoader';
import type {RootScreenProps} from '../../navigation/routes';

function CounterofferScreen({
  navigation,
  route,
}: RootScreenProps<'Counteroffer'>) {
  const {tradeId} = route.params;
  const {t} = useTranslation('offer');

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('counter.title')} />
      <TradeLoader tradeId={tradeId}>
        {trade => (
          <CounterofferEditor
            trade={trade}
            onSent={() => navigation.popTo('TradeRoom', {tradeId})}
          />
        )}
      </TradeLoader>
    </Screen>
  );
}

export default CounterofferScreen;
