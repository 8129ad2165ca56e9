import {useTranslation} from 'react-i18next';
import BottomSheet from './BottomSheet';
import type {IconName} from './Icon';
import ListRow from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly MenuAction[];
}

function ActionMenu({isVisible, onClose, title, actions}: ActionMenuProps) {
  const {t} = useTranslation();

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={title ?? t('actions.more')}
      layout="rows">
      {actions.map(({label, icon, isDestructive, onPress}, index) => (
        <ListRow
          key={index}
          title={label}
          icon={icon}
          trailing={null}
          isDestructive={isDestructive}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}

export default ActionMenu;
