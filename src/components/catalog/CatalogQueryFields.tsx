import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_QUERY_LENGTH, type CatalogQuery} from '../../hooks/useCatalogQuery';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import GameChips from '../card/GameChips';
import SearchField from '../shared/SearchField';
import SetFilter from './SetFilter';

interface CatalogQueryFieldsProps {
  catalogQuery: CatalogQuery;
  autoFocus?: boolean;
}

function CatalogQueryFields({
  catalogQuery,
  autoFocus,
}: CatalogQueryFieldsProps) {
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);
  const {gameId, set} = catalogQuery.resultsProps;

  return (
    <View>
      <SearchField
        placeholder={t('placeholder')}
        autoFocus={autoFocus}
        maxLength={MAX_QUERY_LENGTH}
        value={catalogQuery.text}
        onChangeText={catalogQuery.setText}
        style={styles.search}
      />
      <GameChips
        gameIds={catalogQuery.gameIds}
        value={gameId}
        onChange={catalogQuery.changeGame}
      />
      <SetFilter
        gameId={gameId}
        value={set}
        onChange={catalogQuery.setCatalogSet}
      />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
  });

export default CatalogQueryFields;
