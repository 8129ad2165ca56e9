import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {
  buildCityIndex,
  loadCities,
  searchCities,
  type City,
} from '../../utils/cities';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';
import EmptyState from '../shared/EmptyState';
import ListRow from '../shared/ListRow';
import SearchField from '../shared/SearchField';

interface CityListProps {
  onSelect: (city: City) => void;
}

/** Loads the city list on mount and searches it on the device. */
function CityList({onSelect}: CityListProps) {
  const {t} = useTranslation('settings');
  const styles = useThemedStyles(createStyles);
  const {locale} = usePlatform();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => buildCityIndex(loadCities(), locale.getLocale().countryCode),
    [locale],
  );
  const cities = useMemo(() => searchCities(index, query), [index, query]);
  const countryNames: Record<string, string> = t('countries', {
    returnObjects: true,
  });

  return (
    <View style={styles.container}>
      <SearchField
        autoFocus
        placeholder={t('city.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={cities}
        keyExtractor={city => String(city.id)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: city}) => (
          <ListRow
            hasDivider
            icon="map-marker-outline"
            title={city.name}
            subtitle={joinDetails([
              city.divisionName,
              countryNames[city.countryCode],
            ])}
            onPress={() => onSelect(city)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('city.emptyTitle')}
            message={t('city.emptyMessage')}
          />
        }
      />
      <AppText variant="metadata" color="secondary" align="center">
        {t('city.credit')}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {flex: 1, gap: spacing.sm, paddingBottom: spacing.sm},
    search: {marginHorizontal: spacing.lg},
  });

export default CityList;
