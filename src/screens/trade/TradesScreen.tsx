import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import InboxButton from '../../components/notifications/InboxButton';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SegmentedControl from '../../components/shared/SegmentedControl';
import TradeList from '../../components/trade/TradeList';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOpenTrades} from '../../hooks/useOpenTrades';
import {usePagedList} from '../../hooks/usePagedList';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {TradeScope} from '../../services/generatedApi';
import {useTradePagesInfiniteQuery} from '../../services/pagedApi';
import type {Theme} from '../../theme/theme';
import {groupTrades} from '../../utils/tradeGroups';

function TradesScreen() {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {id: userId} = useCurrentUser();
  const [scope, setScope] = useState<TradeScope>('open');
  const openList = useOpenTrades();
  const closedList = usePagedList(
    useTradePagesInfiniteQuery({scope: 'closed'}),
  );

  const groups = useMemo(() => {
    // The lists refetch separately, so a trade that just closed can be in both.
    const closedIds = new Set(closedList.items.map(trade => trade.id));
    const openTrades = openList.items.filter(trade => !closedIds.has(trade.id));
    return groupTrades([...openTrades, ...closedList.items], userId);
  }, [openList.items, closedList.items, userId]);
  const total = groups.flatMap(group => group.trades).length;

  async function refreshBothLists() {
    await Promise.all([openList.refresh(), closedList.refresh()]);
  }

  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title={t('list.title')}
        actions={<InboxButton />}>
        <View style={styles.scope}>
          <SegmentedControl
            label={t('list.scope')}
            value={scope}
            onChange={setScope}
            options={[
              {
                value: 'open',
                label:
                  total > 0 ? t('list.openWithCount', {total}) : t('list.open'),
              },
              {value: 'closed', label: t('list.closed')},
            ]}
          />
        </View>
      </ScreenHeader>
      {scope === 'open' ? (
        <TradeList
          key={scope}
          scope={scope}
          list={{...openList, refresh: refreshBothLists}}
          rows={groups.flatMap(group => [group.name, ...group.trades])}
        />
      ) : (
        <TradeList
          key={scope}
          scope={scope}
          list={closedList}
          rows={closedList.items}
        />
      )}
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    scope: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  });

export default TradesScreen;
