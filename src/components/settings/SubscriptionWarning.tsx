import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import Banner from '../shared/Banner';
import Button from '../shared/Button';

/** Web addresses, since the subscription can belong to the other platform's store. */
const MANAGEMENT_URL_BY_STORE = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Shown to free users too: the store can hold a purchase that the server has not seen. */
function SubscriptionWarning() {
  const {t} = useTranslation('settings');
  const {subscription} = useCurrentUser();
  const openUrl = useOpenUrl();

  return (
    <>
      <Banner
        tone="warning"
        icon="crown-outline"
        message={t('deleteAccount.subscription.warning')}
      />
      {subscription !== null && (
        <Button
          variant="tinted"
          icon="open-in-new"
          label={t('deleteAccount.subscription.manage')}
          onPress={() => openUrl(MANAGEMENT_URL_BY_STORE[subscription.store])}
        />
      )}
    </>
  );
}

export default SubscriptionWarning;
