import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {reorderFolders} from '../../store/collection/editThunks';
import {selectFolders} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';
import Panel from '../shared/Panel';
import FolderMenu from './FolderMenu';

interface FolderOrganizerRowProps {
  folderId: string;
}

/** A folder with its controls to move, rename and delete it. */
function FolderOrganizerRow({folderId}: FolderOrganizerRowProps) {
  const {t} = useTranslation('folders');
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const folders = useAppSelector(selectFolders);
  const index = folders.findIndex(({id}) => id === folderId);
  const folder = folders[index];

  if (folder === undefined) {
    return null;
  }
  const {name} = folder;

  function moveFolder(targetIndex: number) {
    const folderIds = folders.map(({id}) => id).filter(id => id !== folderId);
    folderIds.splice(targetIndex, 0, folderId);
    dispatch(reorderFolders(folderIds));
    AccessibilityInfo.announceForAccessibility(
      t('moved', {name, position: targetIndex + 1, total: folders.length}),
    );
  }

  return (
    <Panel style={styles.row}>
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <IconButton
        icon="arrow-up"
        label={t('moveUp', {name})}
        isDisabled={index === 0}
        onPress={() => moveFolder(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', {name})}
        isDisabled={index === folders.length - 1}
        onPress={() => moveFolder(index + 1)}
      />
      <FolderMenu folder={folder} placement="row" />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    name: {flex: 1},
  });

export default FolderOrganizerRow;
