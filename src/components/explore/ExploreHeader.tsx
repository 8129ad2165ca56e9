import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {GameId} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import GameChips from '../card/GameChips';
import IconButton from '../shared/IconButton';
import ScreenHeader from '../shared/ScreenHeader';
import SearchField from '../shared/SearchField';

const MAX_QUERY_LENGTH = 200;

interface ExploreHeaderProps {
  regionChip: ReactNode;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  gameId: GameId | null;
  onChangeGameId: (gameId: GameId | null) => void;
  /** Below the game chips. */
  extraFilters: ReactNode;
  isMapVisible: boolean;
  onToggleMap: () => void;
  onOpenMyListings: () => void;
}

function ExploreHeader({
  regionChip,
  searchText,
  onChangeSearchText,
  gameId,
  onChangeGameId,
  extraFilters,
  isMapVisible,
  onToggleMap,
  onOpenMyListings,
}: ExploreHeaderProps) {
  const {t} = useTranslation('market');
  const styles = useThemedStyles(createStyles);
  const {sizes} = useTheme();
  const isCompact = useWindowDimensions().width < sizes.compactWidth;

  return (
    <ScreenHeader
      variant="large"
      title={t('explore.title')}
      actions={regionChip}>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t(
            isCompact ? 'explore.searchCompact' : 'explore.search',
          )}
          value={searchText}
          onChangeText={onChangeSearchText}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.search}
        />
        <IconButton
          icon={isMapVisible ? 'view-grid-outline' : 'map-outline'}
          variant="tinted"
          label={t(isMapVisible ? 'explore.showList' : 'explore.showMap')}
          onPress={onToggleMap}
        />
        <IconButton
          icon="tag-multiple-outline"
          variant="tinted"
          label={t('mine.title')}
          onPress={onOpenMyListings}
        />
      </View>
      <View style={styles.filters}>
        <GameChips
          allLabel={t('explore.allGames')}
          value={gameId}
          onChange={onChangeGameId}
        />
        {extraFilters}
      </View>
    </ScreenHeader>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    searchRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    search: {flex: 1},
    filters: {paddingVertical: spacing.xs + spacing.xxs},
  });

export default ExploreHeader;
