import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import GameChips from '../../components/card/GameChips';
import CatalogResultRow from '../../components/catalog/CatalogResultRow';
import CatalogResults from '../../components/catalog/CatalogResults';
import OfflineResults from '../../components/catalog/OfflineResults';
import SearchIntro from '../../components/catalog/SearchIntro';
import SetFilter from '../../components/catalog/SetFilter';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SearchField from '../../components/shared/SearchField';
import WatchResultRow from '../../components/watchlist/WatchResultRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useQuickAdd} from '../../hooks/useQuickAdd';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {RootScreenProps} from '../../navigation/routes';
import type {
  CatalogCard,
  CatalogSet,
  GameId,
} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {GAME_IDS} from '../../utils/cardAttributes';

const MAX_QUERY_LENGTH = 200;

function CatalogSearchScreen({
  navigation,
  route,
}: RootScreenProps<'CatalogSearch'>) {
  const {folderId, isForWatchlist = false} = route.params;
  const {t} = useTranslation(['catalog', 'watchlist']);
  const styles = useThemedStyles(createStyles);
  const userGameIds = useCurrentUser().gameIds;
  const [gameId, setGameId] = useState<GameId>(userGameIds[0] ?? GAME_IDS[0]);
  const [catalogSet, setCatalogSet] = useState<CatalogSet | null>(null);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const isOnline = useIsOnline();
  const addOneCopy = useQuickAdd(folderId);

  function changeGame(nextGameId: GameId | null) {
    if (nextGameId !== null && nextGameId !== gameId) {
      setGameId(nextGameId);
      setCatalogSet(null);
    }
  }

  const openCard = useCallback(
    (card: CatalogCard) => {
      Keyboard.dismiss();
      navigation.navigate('AddCard', {card, folderId});
    },
    [navigation, folderId],
  );

  function renderRow(card: CatalogCard, watchBatchIds: string) {
    return isForWatchlist ? (
      <WatchResultRow card={card} watchBatchIds={watchBatchIds} />
    ) : (
      <CatalogResultRow
        card={card}
        watchBatchIds={watchBatchIds}
        onPress={openCard}
        onQuickAdd={addOneCopy}
      />
    );
  }

  function renderContent() {
    const resultsProps = {
      gameId,
      query,
      set: catalogSet,
      renderRow,
      onClearSet: () => setCatalogSet(null),
    };
    if (!isOnline && !isForWatchlist) {
      return <OfflineResults {...resultsProps} />;
    }
    return query === '' ? (
      <SearchIntro gameId={gameId} onSelectExample={setText} />
    ) : (
      <CatalogResults {...resultsProps} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isForWatchlist ? 'watchlist:search.title' : 'title')}>
        <SearchField
          placeholder={t('placeholder')}
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          style={styles.search}
        />
        <GameChips
          gameIds={[...new Set([...userGameIds, ...GAME_IDS])]}
          value={gameId}
          onChange={changeGame}
        />
        <SetFilter
          gameId={gameId}
          value={catalogSet}
          onChange={setCatalogSet}
        />
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {marginHorizontal: spacing.lg, marginBottom: spacing.xs},
  });

export default CatalogSearchScreen;
