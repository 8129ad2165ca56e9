import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';
import CollectionGate from '../../components/collection/CollectionGate';
import CollectionHero from '../../components/collection/CollectionHero';
import FolderOrganizerRow from '../../components/collection/FolderOrganizerRow';
import FolderRow from '../../components/collection/FolderRow';
import FolderSectionHeader from '../../components/collection/FolderSectionHeader';
import SyncBanner from '../../components/collection/SyncBanner';
import AppText from '../../components/shared/AppText';
import Button from '../../components/shared/Button';
import EmptyState from '../../components/shared/EmptyState';
import FloatingButton from '../../components/shared/FloatingButton';
import IconButton from '../../components/shared/IconButton';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import Touchable from '../../components/shared/Touchable';
import Avatar from '../../components/user/Avatar';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCollectionRefresh} from '../../hooks/useCollectionRefresh';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {ALL_CARDS_KEY, UNFILED_KEY} from '../../services/collection/browsing';
import {
  selectCollectionStatus,
  selectFolders,
  selectItems,
} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';

/** The rows that fit below the hero on a tall phone. Each further one delays the start. */
const INITIAL_ROW_COUNT = 6;

function CollectionScreen() {
  const {t} = useTranslation(['collection', 'folders', 'stats', 'watchlist']);
  const navigation = useNavigation();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const user = useCurrentUser();
  const refreshProps = useCollectionRefresh();
  const folderIds = useAppSelector(selectFolders).map(({id}) => id);
  const status = useAppSelector(selectCollectionStatus);
  const hasCards = useAppSelector(state => selectItems(state).length > 0);
  const [isOrganizing, setIsOrganizing] = useState(false);
  if (isOrganizing && folderIds.length === 0) {
    setIsOrganizing(false);
  }

  const addAction = {
    label: t('addCard'),
    icon: 'plus',
    onPress: () => navigation.navigate('CatalogSearch', {folderId: null}),
  } as const;

  const listHeader = (
    <>
      <CollectionHero />
      <CollectionGate>
        <SyncBanner />
        {!hasCards && (
          <EmptyState
            icon="cards-outline"
            title={t('empty.title')}
            message={t('empty.message')}>
            <Button {...addAction} />
            <Button
              label={t('empty.import')}
              icon="tray-arrow-down"
              variant="text"
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        )}
        <FolderSectionHeader
          hasFolders={folderIds.length > 0}
          isOrganizing={isOrganizing}
          onOrganizingChange={setIsOrganizing}
        />
      </CollectionGate>
    </>
  );

  return (
    <Screen tone="hero">
      <View style={styles.backdrop} />
      <ScreenHeader
        variant="large"
        tone="hero"
        title={t('title')}
        actions={
          <>
            <IconButton
              icon="eye-outline"
              color="onHero"
              label={t('watchlist:title')}
              onPress={() => navigation.navigate('Watchlist')}
            />
            <IconButton
              icon="chart-line"
              color="onHero"
              label={t('stats:title')}
              onPress={() => navigation.navigate('Stats')}
            />
            <Touchable
              aria-label={t('openProfile')}
              onPress={() => navigation.navigate('Profile', {userId: user.id})}
              style={styles.avatar}>
              <Avatar user={user} />
            </Touchable>
          </>
        }
      />
      <FlatList
        data={
          hasCards && !isOrganizing
            ? [ALL_CARDS_KEY, ...folderIds, UNFILED_KEY]
            : folderIds
        }
        keyExtractor={folderKey => folderKey}
        renderItem={({item}) =>
          isOrganizing ? (
            <FolderOrganizerRow folderId={item} />
          ) : (
            <FolderRow folderKey={item} />
          )
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        // Otherwise the list takes the first tap in a row's rename sheet.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={status === 'error' ? styles.fill : undefined}
        ListEmptyComponent={
          status === 'ready' ? (
            <AppText variant="secondary" color="secondary" style={styles.hint}>
              {t('folders:hint')}
            </AppText>
          ) : null
        }
        refreshControl={
          <RefreshControl {...refreshProps} tintColor={colors.onHero} />
        }
        contentContainerStyle={styles.list}
      />
      {hasCards && !isOrganizing && <FloatingButton {...addAction} />}
    </Screen>
  );
}

const createStyles = ({colors, sizes, spacing}: Theme) =>
  StyleSheet.create({
    // Shows behind the header, and above the hero while the list is pulled down.
    backdrop: {
      ...StyleSheet.absoluteFill,
      bottom: '50%',
      backgroundColor: colors.heroStart,
    },
    avatar: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    fill: {flexGrow: 1},
    hint: {paddingHorizontal: spacing.lg},
    list: {
      flexGrow: 1,
      paddingBottom: sizes.floatingClearance,
      backgroundColor: colors.page,
    },
  });

export default CollectionScreen;
