import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useListingText} from '../../hooks/useListingText';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Match} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {buildMatchItems} from '../../utils/matches';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Button from '../shared/Button';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';
import ProfileLink from '../user/ProfileLink';
import MatchSide from './MatchSide';

interface MatchPanelProps {
  match: Match;
}

function MatchPanel({match}: MatchPanelProps) {
  const {user} = match;
  const [firstListing] = match.theirListings;
  const {t} = useTranslation('watchlist');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {describeDistance} = useListingText();
  const {received, given} = buildMatchItems(match);
  const value = useOfferPricing().getOfferValue({
    items: [...received, ...given],
    cash: null,
  });
  const isMutual = given.length > 0;

  return (
    <Panel style={styles.panel}>
      <ProfileLink
        user={user}
        details={[describeDistance(match, 'approximateDistance')]}
        badge={
          isMutual && (
            <Badge
              tone="success"
              icon="swap-horizontal"
              label={t('matches.mutual')}
            />
          )
        }
      />
      <HeroGradient style={styles.sides}>
        <MatchSide
          title={t('matches.theyHave', {count: received.length})}
          cards={received.map(item => item.card)}
          value={value.received}
        />
        <View style={styles.swap}>
          <Icon name="swap-horizontal" color={isMutual ? 'pro' : 'secondary'} />
        </View>
        {isMutual ? (
          <MatchSide
            title={t('matches.theyWant', {count: given.length})}
            cards={given.map(item => item.card)}
            value={value.given}
          />
        ) : (
          <View accessible style={styles.emptySide}>
            <Icon name="cards-outline" size="xxl" color="secondary" />
            <AppText variant="secondaryStrong" align="center">
              {t('matches.yourSide')}
            </AppText>
            <AppText variant="metadata" color="secondary" align="center">
              {t('matches.yourSideHint')}
            </AppText>
          </View>
        )}
      </HeroGradient>
      {firstListing && (
        <Button
          label={t('matches.propose')}
          icon="swap-horizontal"
          variant={isMutual ? 'primary' : 'tinted'}
          onPress={() =>
            navigation.navigate('Propose', {
              listingId: firstListing.id,
              match,
            })
          }
        />
      )}
    </Panel>
  );
}

const createStyles = ({radii, spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.md, marginBottom: spacing.xs},
    sides: {
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
      overflow: 'hidden',
      borderRadius: radii.row,
    },
    swap: {alignSelf: 'center'},
    emptySide: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
  });

export default MatchPanel;
