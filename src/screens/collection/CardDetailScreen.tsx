import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CardBadges from '../../components/card/CardBadges';
import CardHero from '../../components/card/CardHero';
import FinishPrices from '../../components/collection/FinishPrices';
import MissingCard from '../../components/collection/MissingCard';
import OwnedCardFacts from '../../components/collection/OwnedCardFacts';
import ActionBar from '../../components/shared/ActionBar';
import AppText from '../../components/shared/AppText';
import Badge from '../../components/shared/Badge';
import Banner from '../../components/shared/Banner';
import Button from '../../components/shared/Button';
import HeroScroll from '../../components/shared/HeroScroll';
import Screen from '../../components/shared/Screen';
import SectionLabel from '../../components/shared/SectionLabel';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardText} from '../../hooks/useCardText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {selectItem} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';

function CardDetailScreen({navigation, route}: RootScreenProps<'CardDetail'>) {
  const {ownedCardId} = route.params;
  const {t} = useTranslation(['collection', 'common']);
  const styles = useThemedStyles(createStyles);
  const {describePrinting, getCardName} = useCardText();
  const item = useAppSelector(state => selectItem(state, ownedCardId));

  if (item === undefined) {
    return <MissingCard />;
  }
  const {card, condition, finish, language, reservedQty} = item;
  return (
    <Screen tone="hero">
      <HeroScroll>
        <CardHero card={card} finish={finish} />
        <View style={styles.content}>
          <View>
            <AppText role="heading" variant="heading">
              {getCardName(card)}
            </AppText>
            <AppText variant="secondary" color="secondary">
              {joinDetails([describePrinting(card), card.rarity])}
            </AppText>
          </View>
          <CardBadges
            condition={condition}
            finish={finish}
            language={language}
            variant="full">
            {item.isPending && (
              <Badge
                tone="accent"
                icon="cloud-upload-outline"
                label={t('sync.pending')}
              />
            )}
          </CardBadges>
          {reservedQty > 0 && (
            <Banner
              icon="lock-outline"
              message={t('detail.reserved', {count: reservedQty})}
            />
          )}
          <SectionLabel label={t('detail.prices')} />
          <FinishPrices card={card} ownedFinish={finish} />
          <SectionLabel label={t('detail.copies')} />
          <OwnedCardFacts item={item} />
        </View>
      </HeroScroll>
      <ActionBar direction="row">
        <Button
          label={t('common:actions.edit')}
          icon="pencil-outline"
          variant="secondary"
          onPress={() => navigation.navigate('EditCard', {ownedCardId})}
        />
        <Button
          label={t('detail.publish')}
          icon="storefront-outline"
          onPress={() => navigation.navigate('PublishListing', {ownedCardId})}
          style={styles.mainAction}
        />
      </ActionBar>
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {gap: spacing.md, padding: spacing.lg},
    mainAction: {flex: 1},
  });

export default CardDetailScreen;
