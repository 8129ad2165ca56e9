import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type CardFilters,
  EMPTY_FILTERS,
  filterItems,
  getSetKey,
} from '../../services/collection/filters';
import type {CollectionItem} from '../../services/collection/types';
import {
  CARD_LANGUAGES,
  CONDITIONS,
  FINISHES,
  GAME_IDS,
} from '../../utils/cardAttributes';
import {joinDetails} from '../../utils/text';
import Checkbox from '../shared/Checkbox';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import FormField from '../shared/FormField';
import FilterGroup from './FilterGroup';
import SetPickerSheet from './SetPickerSheet';

interface FilterFieldsProps {
  items: CollectionItem[];
  filters: CardFilters;
  onChange: (filters: CardFilters) => void;
}

function FilterFields({items, filters, onChange}: FilterFieldsProps) {
  const {t} = useTranslation(['collection', 'card']);
  const [isSetPickerVisible, setIsSetPickerVisible] = useState(false);
  const presentValues = useMemo(
    () => ({
      gameIds: new Set(items.map(item => item.card.gameId)),
      conditions: new Set(items.map(item => item.condition)),
      finishes: new Set(items.map(item => item.finish)),
      languages: new Set(items.map(item => item.language)),
    }),
    [items],
  );
  const {setKey} = filters;
  const setName =
    setKey &&
    (items.find(({card}) => getSetKey(card) === setKey)?.card.setName ??
      t('filter.set'));
  const updateFilters = (changes: Partial<CardFilters>) =>
    onChange({...filters, ...changes});

  return (
    <>
      <Checkbox
        label={t('filter.duplicates')}
        isChecked={filters.isDuplicatesOnly}
        onChange={isDuplicatesOnly => updateFilters({isDuplicatesOnly})}
      />
      <FilterGroup
        label={t('card:fields.game')}
        options={GAME_IDS}
        presentValues={presentValues.gameIds}
        values={filters.gameIds}
        getLabel={gameId => t(`card:games.${gameId}`)}
        onChange={gameIds => updateFilters({gameIds})}
      />
      <FormField label={t('filter.set')}>
        <ChipRow layout="wrap">
          <Chip
            hasMenu
            label={setName ?? t('filter.allSets')}
            accessibilityLabel={`${t('filter.set')}: ${setName ?? t('filter.allSets')}`}
            isSelected={setKey !== null}
            onPress={() => setIsSetPickerVisible(true)}
          />
        </ChipRow>
      </FormField>
      <FilterGroup
        label={t('card:fields.condition')}
        options={CONDITIONS}
        presentValues={presentValues.conditions}
        values={filters.conditions}
        getLabel={condition =>
          joinDetails([condition, t(`card:conditions.${condition}`)])
        }
        onChange={conditions => updateFilters({conditions})}
      />
      <FilterGroup
        label={t('card:fields.finish')}
        options={FINISHES}
        presentValues={presentValues.finishes}
        values={filters.finishes}
        getLabel={finish => t(`card:finishes.${finish}`)}
        onChange={finishes => updateFilters({finishes})}
      />
      <FilterGroup
        label={t('card:fields.language')}
        options={CARD_LANGUAGES}
        presentValues={presentValues.languages}
        values={filters.languages}
        getLabel={language => t(`card:languages.${language}`)}
        onChange={languages => updateFilters({languages})}
      />
      <SetPickerSheet
        isVisible={isSetPickerVisible}
        onClose={() => setIsSetPickerVisible(false)}
        title={t('filter.set')}
        allLabel={t('filter.allSets')}
        items={filterItems(
          items,
          {...EMPTY_FILTERS, gameIds: filters.gameIds},
          new Map(),
        )}
        setKey={setKey}
        onSelect={selectedKey => updateFilters({setKey: selectedKey})}
      />
    </>
  );
}

export default FilterFields;
