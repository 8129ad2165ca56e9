import {useTranslation} from 'react-i18next';
import type {CardInteraction} from '../../hooks/useCardSelection';
import type {FolderBrowsing} from '../../hooks/useFolderBrowsing';
import {
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../services/collection/filters';
import EmptyState from '../shared/EmptyState';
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
    return countActiveFilters(filters) > 0 ? (
      <EmptyState
        icon="filter-remove-outline"
        title={t('filter.noMatchTitle')}
        message={t('filter.noMatchMessage')}
        action={{
          label: t('filter.clear'),
          onPress: () => browsing.setFilters(EMPTY_FILTERS),
        }}
      />
    ) : (
      <EmptyState
        icon="magnify-close"
        title={t('search.noMatchTitle', {query: query.trim()})}
        message={t('search.noMatchMessage')}
      />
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

export default FolderCards;
