import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {CardSort} from '../../hooks/useFolderBrowsing';
import {useTheme} from '../../hooks/useTheme';
import {SORT_ORDERS, type SortOrder} from '../../services/collection/browsing';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import Chip from '../shared/Chip';
import IconButton from '../shared/IconButton';
import ListRow from '../shared/ListRow';

interface SortButtonProps {
  sort: CardSort;
  onChange: (sort: CardSort) => void;
}

function SortButton({sort, onChange}: SortButtonProps) {
  const {t} = useTranslation('collection');
  const [isVisible, setIsVisible] = useState(false);
  const {sizes} = useTheme();
  const isCompact = useWindowDimensions().width < sizes.compactWidth;
  const icon = sort.isReversed ? 'sort-reverse-variant' : 'sort-variant';
  const label = t(`sort.${sort.order}`);
  const description = t('sort.label', {
    order: `${label}, ${describeDirection(sort.order)}`,
  });
  const openSheet = () => setIsVisible(true);

  function applySort(newSort: CardSort) {
    setIsVisible(false);
    onChange(newSort);
  }

  function describeDirection(order: SortOrder) {
    const isReversed = order === sort.order && sort.isReversed;
    return t(
      `sort.${isReversed ? 'reversedDirections' : 'directions'}.${order}`,
    );
  }

  return (
    <>
      {isCompact ? (
        <IconButton icon={icon} label={description} onPress={openSheet} />
      ) : (
        <Chip
          icon={icon}
          label={label}
          accessibilityLabel={description}
          onPress={openSheet}
        />
      )}
      <BottomSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('sort.title')}
        layout="rows"
        footer={
          <Button
            variant="tinted"
            icon="swap-vertical"
            label={t('sort.reverse')}
            onPress={() => applySort({...sort, isReversed: !sort.isReversed})}
          />
        }>
        {SORT_ORDERS.map(order => (
          <ListRow
            key={order}
            title={t(`sort.${order}`)}
            subtitle={describeDirection(order)}
            isSelected={order === sort.order}
            onPress={() =>
              applySort(
                order === sort.order ? sort : {order, isReversed: false},
              )
            }
          />
        ))}
      </BottomSheet>
    </>
  );
}

export default memo(SortButton);
