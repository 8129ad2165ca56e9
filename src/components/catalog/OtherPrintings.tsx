import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePagedList} from '../../hooks/usePagedList';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard} from '../../services/generatedApi';
import {useCardPrintingPagesInfiniteQuery} from '../../services/pagedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import SectionLabel from '../shared/SectionLabel';
import SkeletonList from '../shared/SkeletonList';
import PrintingTile from './PrintingTile';

interface OtherPrintingsProps {
  card: CatalogCard;
  /** The folder that Add card starts with. */
  folderId: string | null;
}

function OtherPrintings({card, folderId}: OtherPrintingsProps) {
  const {t} = useTranslation(['cardDetail', 'common']);
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const list = usePagedList(useCardPrintingPagesInfiniteQuery({id: card.id}));
  const printings = list.items.filter(({id}) => id !== card.id);

  const openPrinting = useCallback(
    (printing: CatalogCard) =>
      navigation.navigate('AddCard', {card: printing, folderId}),
    [navigation, folderId],
  );

  function renderStatus() {
    if (list.status === 'ready' && !list.hasMore) {
      return (
        printings.length === 0 && (
          <AppText variant="secondary" color="secondary">
            {t('printings.none')}
          </AppText>
        )
      );
    }
    if (!isOnline) {
      return (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={t('printings.offline')}
        />
      );
    }
    if (list.error !== undefined) {
      const onPress = list.hasMore ? list.loadMore : list.refresh;
      return (
        <Banner
          tone="error"
          message={t('printings.failed')}
          action={{label: t('common:actions.retry'), onPress}}
        />
      );
    }
    return list.status === 'loading' && <SkeletonList rowCount={1} />;
  }

  return (
    <>
      <SectionLabel label={t('printings.title')} />
      {printings.length > 0 && (
        <FlatList
          horizontal
          data={printings}
          renderItem={({item}) => (
            <PrintingTile card={item} onPress={openPrinting} />
          )}
          onEndReached={list.error === undefined ? list.loadMore : undefined}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
      {renderStatus()}
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    // Cancels the screen's padding, so that tiles scroll to its edges.
    list: {marginHorizontal: -spacing.lg},
    listContent: {gap: spacing.md, paddingHorizontal: spacing.lg},
  });

export default OtherPrintings;
