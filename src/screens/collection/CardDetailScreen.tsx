import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CardBadges from '../../components/card/CardBadges';
import CardHero from '../../components/card/CardHero';
import OtherPrintings from '../../components/catalog/OtherPrintings';
import FinishPrices from '../../components/collection/FinishPrices';
import ListingStatus from '../../components/collection/ListingStatus';
import MissingCard from '../../components/collection/MissingCard';
import OwnedCardFacts from '../../components/collection/OwnedCardFacts';
import OwnedCardActions from '../../components/collection/OwnedCardActions';
import OwnedCopies from '../../components/collection/OwnedCopies';
import AppText from '../../components/shared/AppText';
import Badge from '../../components/shared/Badge';
import Banner from '../../components/shared/Banner';
import HeroScroll from '../../components/shared/HeroScroll';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SectionLabel from '../../components/shared/SectionLabel';
import WatchButton from '../../components/watchlist/WatchButton';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardText} from '../../hooks/useCardText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import {useListMyListingsQuery} from '../../services/generatedApi';
import {selectItem} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';

function CardDetailScreen({route}: RootScreenProps<'CardDetail'>) {
  const {ownedCardId} = route.params;
  const {t} = useTranslation('collection');
  const styles = useThemedStyles(createStyles);
  const {describePrinting, describeRarity, getCardName} = useCardText();
  const item = useAppSelector(state => selectItem(state, ownedCardId));
  const {currentData: listingPage} = useListMyListingsQuery(
    item ? {ownedCardId} : skipToken,
    {refetchOnMountOrArgChange: true},
  );
  const listing = listingPage?.items[0];

  if (item === undefined) {
    return <MissingCard />;
  }
  const {card, condition, finish, language, reservedQty} = item;
  return (
    <Screen tone="hero">
      <HeroScroll
        renderHeader={isScrolled => (
          <ScreenHeader
            tone="hero"
            title={isScrolled ? getCardName(card) : undefined}
            actions={<WatchButton card={card} color="onHero" />}
          />
        )}>
        <CardHero card={card} finish={finish} />
        <View style={styles.content}>
          <View>
            <AppText role="heading" variant="heading">
              {getCardName(card)}
            </AppText>
            <AppText variant="secondary" color="secondary">
              {joinDetails([describePrinting(card), describeRarity(card)])}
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
          {listing && <ListingStatus listing={listing} />}
          <SectionLabel label={t('detail.prices')} />
          <FinishPrices card={card} ownedFinish={finish} />
          <SectionLabel label={t('detail.copies')} />
          <OwnedCardFacts item={item} />
          <OwnedCopies item={item} />
          <OtherPrintings card={card} folderId={item.folderId} />
        </View>
      </HeroScroll>
      <OwnedCardActions item={item} listing={listing} />
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {gap: spacing.md, padding: spacing.lg},
  });

export default CardDetailScreen;
