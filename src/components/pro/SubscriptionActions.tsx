import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useRenewalText} from '../../hooks/useRenewalText';
import {useToast} from '../../hooks/useToast';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import PlanSummary from './PlanSummary';

interface SubscriptionActionsProps {
  /** Null when this device's store is unavailable. */
  managementUrl: string | null;
}

function SubscriptionActions({managementUrl}: SubscriptionActionsProps) {
  const {t} = useTranslation('pro');
  const {showToast} = useToast();
  const {subscription} = useCurrentUser();
  const renewalText = useRenewalText();

  function openManagementPage(url: string) {
    return Linking.openURL(url).catch(() =>
      showToast({message: t('notice.unavailable'), tone: 'error'}),
    );
  }

  return (
    <>
      <PlanSummary
        title={t(subscription?.isTrial ? 'active.trial' : 'active.paid')}
        detail={renewalText}
      />
      {managementUrl !== null && (
        <Button
          variant="tinted"
          icon="open-in-new"
          label={t('actions.manage')}
          onPress={() => openManagementPage(managementUrl)}
        />
      )}
      {subscription !== null && (
        <AppText variant="metadata" color="secondary" align="center">
          {t(`active.store.${subscription.store}`)}
        </AppText>
      )}
    </>
  );
}

export default SubscriptionActions;
