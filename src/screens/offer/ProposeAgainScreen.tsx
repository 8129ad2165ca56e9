import {useTranslation} from 'react-i18next';
import RepeatedOfferEditor from '../../components/offer/RepeatedOfferEditor';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import TradeLoader from '../../components/trade/TradeLoader';
import type {RootScreenProps} from '../../navigation/routes';

function ProposeAgainScreen({
  navigation,
  route,
}: RootScreenProps<'ProposeAgain'>) {
  const {t} = useTranslation('offer');

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('again.title')} />
      <TradeLoader tradeId={route.params.tradeId}>
        {trade => (
          <RepeatedOfferEditor
            trade={trade}
            onSent={({id}) => navigation.replace('TradeRoom', {tradeId: id})}
          />
        )}
      </TradeLoader>
    </Screen>
  );
}

export default ProposeAgainScreen;
