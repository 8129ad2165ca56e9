import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useCatalogQuery} from '../../hooks/useCatalogQuery';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard, ImportRow} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardLine from '../card/CardLine';
import CatalogQueryFields from '../catalog/CatalogQueryFields';
import CatalogResults from '../catalog/CatalogResults';
import EmptyState from '../shared/EmptyState';

interface RowSearchProps {
  row: ImportRow;
  onSelect: (card: CatalogCard) => void;
}

/** A catalog search that starts from the name and game of `row`. */
function RowSearch({row, onSelect}: RowSearchProps) {
  const {t} = useTranslation('importing');
  const styles = useThemedStyles(createStyles);
  const {describePrinting} = useCardText();
  const catalogQuery = useCatalogQuery(
    row.card?.name ?? row.name,
    row.card?.gameId ?? row.gameId,
  );

  return (
    <>
      <CatalogQueryFields catalogQuery={catalogQuery} />
      {catalogQuery.resultsProps.query === '' ? (
        <EmptyState icon="magnify" title={t('rows.searchHint')} />
      ) : (
        <CatalogResults
          {...catalogQuery.resultsProps}
          renderRow={card => (
            <View style={styles.result}>
              <CardLine
                card={card}
                subtitle={describePrinting(card)}
                onPress={() => onSelect(card)}
              />
            </View>
          )}
        />
      )}
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    result: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  });

export default RowSearch;
