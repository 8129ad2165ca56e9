import {useTranslation} from 'react-i18next';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import TradeLoader from '../../components/trade/TradeLoader';
import TradeRoom from '../../components/trade/TradeRoom';
import type {RootScreenProps} from '../../navigation/routes';

function TradeRoomScreen({route}: RootScreenProps<'TradeRoom'>) {
  const {t} = useTranslation('trade');
  return (
    <Screen>
      <TradeLoader
        tradeId={route.params.tradeId}
        header={<ScreenHeader title={t('room.title')} />}>
        {trade => <TradeRoom key={trade.id} trade={trade} />}
      </TradeLoader>
    </Screen>
  );
}

export default TradeRoomScreen;
