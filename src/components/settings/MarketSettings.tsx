import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useExchangeRateText} from '../../hooks/useExchangeRateText';
import {useToast} from '../../hooks/useToast';
import {useUpdateMeMutation, type Currency} from '../../services/generatedApi';
import {CURRENCIES} from '../../utils/currencies';
import {findHomeRegion} from '../../utils/region';
import RegionListSheet from '../region/RegionListSheet';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import PickerRow from './PickerRow';

/** The settings that the server stores: regions and currency. */
function MarketSettings() {
  const {t} = useTranslation('settings');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const homeRegion = findHomeRegion(user);
  const exchangeRateText = useExchangeRateText(user.currency);
  const [updateMe, {isLoading}] = useUpdateMeMutation();
  const [isRegionVisible, setIsRegionVisible] = useState(false);

  async function saveCurrency(currency: Currency) {
    const {error} = await updateMe({userChanges: {currency}});
    if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return (
    <Panel padding="none">
      {homeRegion && (
        <>
          <ListRow
            hasDivider
            icon="map-marker-radius-outline"
            title={t('region.title')}
            subtitle={t('region.summary', {
              name: homeRegion.name,
              radiusKm: homeRegion.radiusKm,
            })}
            onPress={() => setIsRegionVisible(true)}
          />
          <RegionListSheet
            isVisible={isRegionVisible}
            onClose={() => setIsRegionVisible(false)}
          />
        </>
      )}
      <PickerRow
        icon="cash-multiple"
        title={t('currency.title')}
        hasDivider={exchangeRateText !== undefined}
        searchPlaceholder={t('currency.search')}
        options={CURRENCIES.map(currency => ({
          value: currency,
          label: t(`currency.names.${currency}`),
          description: currency,
        }))}
        value={user.currency}
        valueLabel={user.currency}
        isDisabled={isLoading}
        onSelect={saveCurrency}
      />
      {exchangeRateText !== undefined && (
        <ListRow
          icon="swap-horizontal"
          title={t('currency.rateTitle')}
          subtitle={exchangeRateText}
        />
      )}
    </Panel>
  );
}

export default MarketSettings;
