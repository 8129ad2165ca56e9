import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {
  CatalogCard,
  CatalogSet,
  GameId,
  ImportRow,
} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {GAME_IDS} from '../../utils/cardAttributes';
import CardLine from '../card/CardLine';
import GameChips from '../card/GameChips';
import CatalogResults from '../catalog/CatalogResults';
import SetFilter from '../catalog/SetFilter';
import EmptyState from '../shared/EmptyState';
import SearchField from '../shared/SearchField';

const MAX_QUERY_LENGTH = 200;

interface RowSearchProps {
  row: ImportRow;
  onSelect: (card: CatalogCard) => void;
}

/** A catalog search that starts from the name and game of `row`. */
function RowSearch({row, onSelect}: RowSearchProps) {
  const {t} = useTranslation(['importing', 'catalog']);
  const styles = useThemedStyles(createStyles);
  const {describePrinting} = useCardText();
  const userGameIds = useCurrentUser().gameIds;
  const [gameId, setGameId] = useState<GameId>(
    row.card?.gameId ?? row.gameId ?? userGameIds[0] ?? GAME_IDS[0],
  );
  const [catalogSet, setCatalogSet] = useState<CatalogSet | null>(null);
  const [text, setText] = useState(
    (row.card?.name ?? row.name).slice(0, MAX_QUERY_LENGTH),
  );
  const query = useDebouncedValue(text.trim());

  function changeGame(nextGameId: GameId | null) {
    if (nextGameId !== null && nextGameId !== gameId) {
      setGameId(nextGameId);
      setCatalogSet(null);
    }
  }

  return (
    <>
      <View>
        <SearchField
          placeholder={t('catalog:placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          style={styles.search}
        />
        <GameChips value={gameId} onChange={changeGame} />
        <SetFilter
          gameId={gameId}
          value={catalogSet}
          onChange={setCatalogSet}
        />
      </View>
      {query === '' ? (
        <EmptyState icon="magnify" title={t('rows.searchHint')} />
      ) : (
        <CatalogResults
          gameId={gameId}
          query={query}
          set={catalogSet}
          onClearSet={() => setCatalogSet(null)}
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
    search: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
    result: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  });

export default RowSearch;
