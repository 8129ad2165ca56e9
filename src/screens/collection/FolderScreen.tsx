import {useTranslation} from 'react-i18next';
import CollectionGate from '../../components/collection/CollectionGate';
import SyncBanner from '../../components/collection/SyncBanner';
import FolderCards from '../../components/folder/FolderCards';
import FolderHeader from '../../components/folder/FolderHeader';
import FolderToolbar from '../../components/folder/FolderToolbar';
import SelectionBar from '../../components/folder/SelectionBar';
import EmptyState from '../../components/shared/EmptyState';
import FloatingButton from '../../components/shared/FloatingButton';
import Screen from '../../components/shared/Screen';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardSelection} from '../../hooks/useCardSelection';
import {useFolderBrowsing} from '../../hooks/useFolderBrowsing';
import {useFolderName} from '../../hooks/useFolderName';
import type {RootScreenProps} from '../../navigation/routes';
import {ALL_CARDS_KEY, UNFILED_KEY} from '../../services/collection/browsing';
import {
  selectFolderItems,
  selectFoldersById,
} from '../../store/collection/selectors';

function FolderScreen({navigation, route}: RootScreenProps<'Folder'>) {
  const {t} = useTranslation('collection');
  const getFolderName = useFolderName();
  const folder = useAppSelector(
    state => selectFoldersById(state)[route.params.folderKey],
  );
  const isAllCards = route.params.folderKey === ALL_CARDS_KEY;
  // If the folder is deleted or rejected while open, the screen follows its cards to Unfiled.
  const folderKey = isAllCards ? ALL_CARDS_KEY : (folder?.id ?? UNFILED_KEY);
  const items = useAppSelector(state => selectFolderItems(state, folderKey));
  const browsing = useFolderBrowsing(items);
  const selection = useCardSelection(browsing.sortedItems);
  const hasCards = items.length > 0;
  // A binder page does not scroll, so the button would cover a pocket.
  const hasAddButton =
    hasCards && !selection.isSelecting && browsing.view !== 'binder';

  const addAction = {
    label: t('addCard'),
    icon: 'plus',
    onPress: () =>
      navigation.navigate('CatalogSearch', {folderId: folder?.id ?? null}),
  } as const;

  return (
    <Screen>
      <FolderHeader
        title={getFolderName(folderKey)}
        folder={folder}
        selection={selection}
        visibleItems={browsing.visibleItems}
        addAction={addAction}>
        {hasCards && (
          <FolderToolbar
            folderKey={folderKey}
            browsing={browsing}
            searchPlaceholder={t(isAllCards ? 'search.all' : 'search.folder')}
            isSearchFocused={route.params.isSearchFocused}
          />
        )}
      </FolderHeader>
      <CollectionGate>
        <SyncBanner />
        {hasCards ? (
          <FolderCards
            browsing={browsing}
            interaction={selection.interaction}
          />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title={t('folders.emptyTitle')}
            message={t(isAllCards ? 'empty.message' : 'folders.emptyMessage')}
            action={addAction}
          />
        )}
        {hasAddButton && <FloatingButton {...addAction} hasBottomInset />}
      </CollectionGate>
      {selection.isSelecting && <SelectionBar selection={selection} />}
    </Screen>
  );
}

export default FolderScreen;
