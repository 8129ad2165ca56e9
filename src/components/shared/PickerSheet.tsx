import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {normalizeSearchText} from '../../utils/text';
import BottomSheet from './BottomSheet';
import EmptyState from './EmptyState';
import type {IconName} from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface PickerSheetProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Adds a search field and virtualizes the options. */
  searchPlaceholder?: string;
}

function PickerSheet<Value extends string | number | null>({
  isVisible,
  onClose,
  title,
  options,
  value,
  onSelect,
  searchPlaceholder,
}: PickerSheetProps<Value>) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [query, setQuery] = useState('');

  function closeSheet() {
    setQuery('');
    onClose();
  }

  function renderOption(option: PickerOption<Value>) {
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => {
          closeSheet();
          onSelect(option.value);
        }}
      />
    );
  }

  if (searchPlaceholder === undefined) {
    return (
      <BottomSheet
        isVisible={isVisible}
        onClose={closeSheet}
        title={title}
        layout="rows">
        {options.map(renderOption)}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={title}
      layout="fill">
      <SearchField
        placeholder={searchPlaceholder}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('noResults')} />
        }
      />
    </BottomSheet>
  );
}

function filterOptions<Value>(
  options: readonly PickerOption<Value>[],
  query: string,
) {
  const searchText = normalizeSearchText(query);
  if (searchText === '') {
    return options;
  }
  return options.filter(({label, description = ''}) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  });

export default PickerSheet;
