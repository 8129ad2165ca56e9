import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePurchase} from '../../hooks/usePurchase';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {StoreProduct} from '../../types/platformServices';
import {getTrialDays} from '../../utils/subscription';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import LegalLinks from '../shared/LegalLinks';
import PendingPaymentActions from './PendingPaymentActions';
import PlanSummary from './PlanSummary';
import PurchaseNotice from './PurchaseNotice';

interface PurchaseActionsProps {
  product: StoreProduct;
}

function PurchaseActions({product}: PurchaseActionsProps) {
  const {t} = useTranslation('pro');
  const styles = useThemedStyles(createStyles);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const purchase = usePurchase(product);
  const {outcome, isBusy, unfinishedStatus} = purchase;
  const count = getTrialDays(user, product);

  // Offering the product again would charge the user twice.
  if (unfinishedStatus === 'pending') {
    return (
      <PendingPaymentActions
        outcome={outcome}
        isBusy={isBusy}
        onCheck={purchase.retryActivation}
        onDiscard={purchase.discardPendingPayment}
      />
    );
  }
  if (unfinishedStatus === 'paid') {
    return (
      <>
        <Banner
          tone={isBusy ? 'accent' : 'warning'}
          message={t(isBusy ? 'notice.activating' : 'notice.paid')}
        />
        <Button
          label={t('actions.activate')}
          isLoading={isBusy}
          onPress={purchase.retryActivation}
        />
      </>
    );
  }

  return (
    <>
      <PurchaseNotice outcome={outcome} />
      <PlanSummary
        title={t(`price.${product.period}`, {price: product.localizedPrice})}
        detail={count > 0 ? t('terms.trial', {count}) : t('terms.paid')}
      />
      <View>
        <Button
          label={
            count > 0
              ? t('actions.startTrial', {count})
              : t('actions.subscribe')
          }
          isDisabled={isBusy || !isOnline}
          onPress={purchase.startPurchase}
        />
        <View style={styles.links}>
          <Button
            variant="text"
            size="compact"
            label={t('actions.restore')}
            isDisabled={isBusy || !isOnline}
            onPress={purchase.restorePurchase}
          />
          <LegalLinks />
        </View>
      </View>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    links: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.sm,
    },
  });

export default PurchaseActions;
