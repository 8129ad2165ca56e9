import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOfflineCatalogSearch} from '../../hooks/useOfflineCatalogSearch';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import EmptyState from '../shared/EmptyState';
import ScreenScroll from '../shared/ScreenScroll';
import SectionLabel from '../shared/SectionLabel';
import CatalogList, {type CatalogResultsProps} from './CatalogList';

/** The cached cards that match, or all of the game's while `query` is empty. */
function OfflineResults(props: CatalogResultsProps) {
  const {gameId, query, set, onClearSet} = props;
  const {t} = useTranslation(['catalog', 'card']);
  const styles = useThemedStyles(createStyles);
  const cards = useOfflineCatalogSearch({gameId, query, setCode: set?.code});
  const game = t(`card:games.${gameId}`);
  const isFiltered = query !== '' || set !== null;

  if (cards.length === 0) {
    return (
      <ScreenScroll hasBottomInset>
        <EmptyState
          icon="cloud-off-outline"
          title={
            query === '' ? t('recent.emptyTitle') : t('noMatchTitle', {query})
          }
          message={t(
            isFiltered ? 'recent.noMatchMessage' : 'recent.emptyMessage',
            {game},
          )}
          action={
            set ? {label: t('searchAllSets'), onPress: onClearSet} : undefined
          }
        />
      </ScreenScroll>
    );
  }
  return (
    <CatalogList
      {...props}
      cards={cards}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionLabel label={t('recent.title')} />
        </View>
      }
    />
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    header: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  });

export default OfflineResults;
