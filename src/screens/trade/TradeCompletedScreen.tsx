import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionBar from '../../components/shared/ActionBar';
import Button from '../../components/shared/Button';
import HeroGradient from '../../components/shared/HeroGradient';
import HeroScroll from '../../components/shared/HeroScroll';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import CompletionHero from '../../components/trade/CompletionHero';
import OfferSideList from '../../components/trade/OfferSideList';
import TradeLoader from '../../components/trade/TradeLoader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {RootScreenProps} from '../../navigation/routes';
import type {Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getOfferSides} from '../../utils/tradeRules';

function TradeCompletedScreen({
  navigation,
  route,
}: RootScreenProps<'TradeCompleted'>) {
  const {tradeId} = route.params;
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const getUserName = useUserName();
  const {id: userId} = useCurrentUser();

  function renderTrade(trade: Trade) {
    const {given, received} = getOfferSides(trade, userId);
    return (
      <>
        <HeroScroll>
          <CompletionHero
            partner={trade.counterparty}
            receivedItems={received.items}
          />
          <View style={styles.sides}>
            <Panel>
              <OfferSideList label={t('completed.received')} side={received} />
            </Panel>
            <Panel>
              <OfferSideList label={t('completed.given')} side={given} />
            </Panel>
          </View>
        </HeroScroll>
        <ActionBar>
          {trade.canRate && (
            <Button
              icon="star"
              label={t('outcome.rate', {name: getUserName(trade.counterparty)})}
              onPress={() => navigation.replace('Rate', {tradeId})}
            />
          )}
          <Button
            variant="text"
            size="compact"
            label={t('completed.collection')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Collection'})}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen tone="hero">
      <TradeLoader
        tradeId={tradeId}
        header={
          <HeroGradient>
            <ScreenHeader tone="hero" leading="close" />
          </HeroGradient>
        }>
        {renderTrade}
      </TradeLoader>
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({sides: {gap: spacing.md, padding: spacing.lg}});

export default TradeCompletedScreen;
