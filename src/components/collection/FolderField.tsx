import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useFolderName} from '../../hooks/useFolderName';
import {getFolderKey} from '../../services/collection/browsing';
import {selectFolders} from '../../store/collection/selectors';
import ListRow from '../shared/ListRow';
import PickerSheet, {type PickerOption} from '../shared/PickerSheet';

interface FolderFieldProps {
  folderId: string | null;
  onChange: (folderId: string | null) => void;
}

function FolderField({folderId, onChange}: FolderFieldProps) {
  const {t} = useTranslation('collection');
  const folders = useAppSelector(selectFolders);
  const getFolderName = useFolderName();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const options: PickerOption<string | null>[] = [
    ...folders.map(({id, name}) => ({
      value: id,
      label: name,
      icon: 'folder-outline' as const,
    })),
    {value: null, label: t('folders.unfiled'), icon: 'folder-off-outline'},
  ];

  return (
    <>
      <ListRow
        title={t('form.folder')}
        value={getFolderName(getFolderKey(folderId))}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('form.folder')}
        options={options}
        value={folderId}
        onSelect={onChange}
      />
    </>
  );
}

export default memo(FolderField);
