import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useStoreOffer} from '../../hooks/useStoreOffer';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {LimitName} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';
import PlanSummary from './PlanSummary';
import PurchaseActions from './PurchaseActions';
import SubscriptionActions from './SubscriptionActions';

interface ProActionsProps {
  limit: LimitName | undefined;
  onDismiss: () => void;
}

/** The content of Go Pro's action bar, for each state of the store and of the subscription. */
function ProActions({limit, onDismiss}: ProActionsProps) {
  const {t} = useTranslation(['pro', 'common']);
  const {sizes, spacing} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {isPro} = useCurrentUser();
  const {offer, loadOffer} = useStoreOffer();

  if (isPro) {
    return (
      <SubscriptionActions
        managementUrl={offer.status === 'ready' ? offer.managementUrl : null}
      />
    );
  }

  switch (offer.status) {
    case 'ready':
      return <PurchaseActions product={offer.product} />;
    case 'loading':
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="45%" height={spacing.xl} />
          <Skeleton width="80%" height={spacing.md} />
          <Skeleton width="100%" height={sizes.button} radius="row" />
        </SkeletonGroup>
      );
    case 'failed':
      return (
        <>
          <Banner tone="error" message={t('notice.unavailable')} />
          <Button label={t('common:actions.retry')} onPress={loadOffer} />
        </>
      );
    case 'unavailable':
      return (
        <>
          <PlanSummary
            titleVariant="bodyStrong"
            title={t('unavailable')}
            detail={t(`workaround.${limit ?? 'none'}`)}
          />
          <Button label={t('dismiss')} onPress={onDismiss} />
        </>
      );
  }
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    skeleton: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingBottom: sizes.touchTarget,
    },
  });

export default ProActions;
