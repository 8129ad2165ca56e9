import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../utils/text';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';

interface CardPickerSheetProps {
  isVisible: boolean;
  title: string;
  /** The selected copies. */
  copyCount: number;
  onClose: () => void;
  children: ReactNode;
}

/** A selection applies at once, so closing the sheet in any way keeps it. */
function CardPickerSheet({
  isVisible,
  title,
  copyCount,
  onClose,
  children,
}: CardPickerSheetProps) {
  const {t} = useTranslation(['common', 'trade']);
  const doneLabel = joinDetails([
    t('actions.done'),
    copyCount > 0 && t('trade:offer.cards', {count: copyCount}),
  ]);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      layout="fill"
      footer={<Button label={doneLabel} onPress={onClose} />}>
      {children}
    </BottomSheet>
  );
}

export default CardPickerSheet;
