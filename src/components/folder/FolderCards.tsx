import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CardInteraction} from '../../hooks/useCardSelection';
import type {FolderBrowsing} from '../../hooks/useFolderBrowsing';
import {
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../services/collection/filters';
import EmptyState from '../shared/EmptyState';
import ScreenScroll from '../shared/ScreenScroll';
import Binder from './Binder';
import CardList from './CardList';

interface FolderCardsProps {
  browsing: FolderBrowsing;
  interaction: CardInteraction;
}

/** The matching cards in the chosen view, or the reason that none match. */
function FolderCards({browsing, interaction}: FolderCardsProps) {
  const {visibleItems, view, criteriaKey, filters, query} = browsing;
  const {t} = useTranslation('collection');

  if (visibleItems.length === 0) {
    const searchText = query.trim();
    // Scrolls, since the keyboard leaves little room while the user searches.
    return (
      <ScreenScroll contentContainerStyle={styles.empty}>
        {countActiveFilters(filters) > 0 ? (
          <EmptyState
            icon="filter-remove-outline"
            title={
              searchText
                ? t('filter.noSearchMatchTitle', {query: searchText})
                : t('filter.noMatchTitle')
            }
            message={t('filter.noMatchMessage')}
            action={{
              label: t('filter.clear'),
              onPress: () => browsing.setFilters(EMPTY_FILTERS),
            }}
          />
        ) : (
          <EmptyState
            icon="magnify-close"
            title={t('search.noMatchTitle', {query: searchText})}
            message={t('search.noMatchMessage')}
          />
        )}
      </ScreenScroll>
    );
  }
  return view === 'binder' ? (
    <Binder {...interaction} key={criteriaKey} items={visibleItems} />
  ) : (
    <CardList
      {...interaction}
      key={view}
      items={visibleItems}
      isGrid={view === 'grid'}
      criteriaKey={criteriaKey}
    />
  );
}

const styles = StyleSheet.create({empty: {flexGrow: 1, padding: 0}});

export default FolderCards;
