import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {SafeZone} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {normalizeSearchText} from '../../utils/text';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';
import SearchField from '../shared/SearchField';
import {CATEGORY_ICONS} from './categoryIcons';

export interface ZoneOptionsProps {
  zones: SafeZone[];
  selectedZone: SafeZone;
  describeZone: (zone: SafeZone) => string;
  onSelect: (zone: SafeZone) => void;
}

interface ZoneListProps extends ZoneOptionsProps {
  onSuggest: () => void;
}

function ZoneList({
  zones,
  selectedZone,
  describeZone,
  onSelect,
  onSuggest,
}: ZoneListProps) {
  const {t} = useTranslation(['zones', 'common']);
  const styles = useThemedStyles(createStyles);
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matchingZones = zones.filter(zone =>
    normalizeSearchText(`${zone.name} ${describeZone(zone)}`).includes(
      searchText,
    ),
  );

  return (
    <>
      <SearchField
        placeholder={t('picker.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.control}
      />
      <FlatList
        data={matchingZones}
        renderItem={({item: zone}) => (
          <ListRow
            title={zone.name}
            subtitle={describeZone(zone)}
            leading={
              <IconTile icon={CATEGORY_ICONS[zone.category]} tone="success" />
            }
            isSelected={zone.id === selectedZone.id}
            onPress={() => onSelect(zone)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('common:noResults')} />
        }
      />
      <Button
        label={t('suggestion.open')}
        icon="map-marker-plus-outline"
        variant="tinted"
        onPress={onSuggest}
        style={styles.control}
      />
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    control: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
  });

export default ZoneList;
