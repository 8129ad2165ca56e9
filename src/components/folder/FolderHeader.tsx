import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CardSelection} from '../../hooks/useCardSelection';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CollectionItem} from '../../services/collection/types';
import type {Folder} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import FolderMenu from '../collection/FolderMenu';
import ActionMenu, {type MenuAction} from '../shared/ActionMenu';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import ScreenHeader from '../shared/ScreenHeader';

interface FolderHeaderProps {
  title: string;
  /** Undefined for All cards and Unfiled, which cannot be renamed or deleted. */
  folder: Folder | undefined;
  selection: CardSelection;
  visibleItems: CollectionItem[];
  addAction: MenuAction;
  children: ReactNode;
}

function FolderHeader({
  title,
  folder,
  selection,
  visibleItems,
  addAction,
  children,
}: FolderHeaderProps) {
  const {selectedItems, setSelection} = selection;
  const {selectedIds} = selection.interaction;
  const {t} = useTranslation(['collection', 'common']);
  const navigation = useNavigation();
  const formatters = useFormatters();
  const styles = useThemedStyles(createStyles);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (selectedIds !== null) {
    const count = selectedItems.length;
    const isAllSelected =
      visibleItems.length > 0 &&
      visibleItems.every(({id}) => selectedIds.has(id));
    return (
      <ScreenHeader
        title={t('selection.title', {
          count,
          formattedCount: formatters.formatNumber(count),
        })}
        leading="close"
        onLeadingPress={selection.endSelection}
        actions={
          <Button
            variant="text"
            size="compact"
            label={t(isAllSelected ? 'selection.none' : 'selection.all')}
            onPress={() =>
              setSelection(
                isAllSelected ? [] : [...selectedItems, ...visibleItems],
              )
            }
            isDisabled={visibleItems.length === 0}
            style={styles.selectAll}
          />
        }>
        {children}
      </ScreenHeader>
    );
  }

  const selectAction: MenuAction = {
    label: t('selection.start'),
    icon: 'checkbox-multiple-marked-circle-outline',
    onPress: () => setSelection([]),
  };
  const importAction: MenuAction = {
    label: t('empty.import'),
    icon: 'tray-arrow-down',
    onPress: () => navigation.navigate('Import'),
  };
  const actions = [
    ...(visibleItems.length > 0 ? [selectAction] : []),
    addAction,
    // An import takes its folders from the file, so a named folder does not offer it.
    ...(folder ? [] : [importAction]),
  ];

  return (
    <ScreenHeader
      title={title}
      actions={
        folder ? (
          <FolderMenu folder={folder} extraActions={actions} />
        ) : (
          <>
            <IconButton
              icon="dots-horizontal"
              label={t('common:actions.more')}
              onPress={() => setIsMenuVisible(true)}
            />
            <ActionMenu
              isVisible={isMenuVisible}
              onClose={() => setIsMenuVisible(false)}
              title={title}
              actions={actions}
            />
          </>
        )
      }>
      {children}
    </ScreenHeader>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({selectAll: {marginRight: spacing.sm}});

export default FolderHeader;
