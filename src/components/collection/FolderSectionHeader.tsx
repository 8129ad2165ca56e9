import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useProAction} from '../../hooks/useProAction';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {createFolder} from '../../store/collection/editThunks';
import {selectIsFolderLimitReached} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import SectionLabel from '../shared/SectionLabel';
import FolderNameSheet from './FolderNameSheet';

interface FolderSectionHeaderProps {
  hasFolders: boolean;
  isOrganizing: boolean;
  onOrganizingChange: (isOrganizing: boolean) => void;
}

/** The label of the folder list, with the controls that create and organize folders. */
function FolderSectionHeader({
  hasFolders,
  isOrganizing,
  onOrganizingChange,
}: FolderSectionHeaderProps) {
  const {t} = useTranslation(['collection', 'folders']);
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const isFolderLimitReached = useAppSelector(selectIsFolderLimitReached);
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);
  const openNameSheet = () => setIsNameSheetVisible(true);
  const {openGoPro} = useProAction(openNameSheet, 'folders');

  const newFolderAction = {
    label: t('folders.new'),
    icon: 'folder-plus-outline',
    onPress: isFolderLimitReached ? openGoPro : openNameSheet,
  } as const;

  return (
    <View style={styles.section}>
      <View style={styles.label}>
        <SectionLabel
          label={t('folders.title')}
          action={isOrganizing ? undefined : newFolderAction}
        />
      </View>
      {isOrganizing && (
        <Button
          label={t('folders:done')}
          icon="check"
          variant="text"
          size="compact"
          onPress={() => onOrganizingChange(false)}
        />
      )}
      {!isOrganizing && hasFolders && (
        <IconButton
          icon="playlist-edit"
          label={t('folders:organize')}
          onPress={() => onOrganizingChange(true)}
        />
      )}
      <FolderNameSheet
        isVisible={isNameSheetVisible}
        onSave={name => dispatch(createFolder(name))}
        onClose={() => setIsNameSheetVisible(false)}
      />
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    section: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxs,
    },
    label: {flex: 1},
  });

export default FolderSectionHeader;
