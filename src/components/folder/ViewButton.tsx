import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FOLDER_VIEWS,
  type FolderView,
} from '../../services/collection/browsing';
import IconButton from '../shared/IconButton';
import PickerSheet from '../shared/PickerSheet';

const VIEW_ICONS = {
  grid: 'view-grid',
  list: 'view-list',
  binder: 'book-open-page-variant',
} as const;

interface ViewButtonProps {
  view: FolderView;
  onChange: (view: FolderView) => void;
}

function ViewButton({view, onChange}: ViewButtonProps) {
  const {t} = useTranslation('collection');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={VIEW_ICONS[view]}
        label={t('view.label', {view: t(`view.${view}`)})}
        onPress={() => setIsVisible(true)}
      />
      <PickerSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('view.title')}
        options={FOLDER_VIEWS.map(value => ({
          value,
          label: t(`view.${value}`),
          description: t(`view.hints.${value}`),
          icon: VIEW_ICONS[value],
        }))}
        value={view}
        onSelect={onChange}
      />
    </>
  );
}

export default memo(ViewButton);
