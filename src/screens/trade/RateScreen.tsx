import {useTranslation} from 'react-i18next';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import RatingForm from '../../components/trade/RatingForm';
import TradeLoader from '../../components/trade/TradeLoader';
import type {RootScreenProps} from '../../navigation/routes';

function RateScreen({route}: RootScreenProps<'Rate'>) {
  const {t} = useTranslation('trade');
  return (
    <Screen background="surface">
      <ScreenHeader title={t('rate.title')} leading="close" />
      <TradeLoader tradeId={route.params.tradeId}>
        {trade => <RatingForm trade={trade} />}
      </TradeLoader>
    </Screen>
  );
}

export default RateScreen;
