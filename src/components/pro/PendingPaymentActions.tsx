import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {PurchaseOutcome} from '../../store/pro/purchaseThunks';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import PurchaseNotice from './PurchaseNotice';

interface PendingPaymentActionsProps {
  outcome: PurchaseOutcome | null;
  isBusy: boolean;
  onCheck: () => void;
  /** The store does not report a cancelled payment, so the user does. */
  onDiscard: () => void;
}

function PendingPaymentActions({
  outcome,
  isBusy,
  onCheck,
  onDiscard,
}: PendingPaymentActionsProps) {
  const {t} = useTranslation('pro');
  const isOnline = useIsOnline();
  const isStillPending = outcome?.status === 'nothingToRestore';

  return (
    <>
      <Banner
        icon="clock-outline"
        message={t(isStillPending ? 'notice.stillPending' : 'notice.pending')}
      />
      {!isStillPending && <PurchaseNotice outcome={outcome} />}
      <View>
        <Button
          label={t('actions.checkPayment')}
          isLoading={isBusy}
          isDisabled={!isOnline}
          onPress={onCheck}
        />
        <Button
          variant="text"
          size="compact"
          label={t('actions.discardPayment')}
          isDisabled={isBusy}
          onPress={onDiscard}
        />
      </View>
    </>
  );
}

export default PendingPaymentActions;
