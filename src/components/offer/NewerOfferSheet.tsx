import {useTranslation} from 'react-i18next';
import type {Offer} from '../../services/generatedApi';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import OfferDetails from '../trade/OfferDetails';

interface NewerOfferSheetProps {
  isVisible: boolean;
  offer: Offer;
  onAdopt: () => void;
  /** Undefined when the user has edited nothing. */
  onKeepEdits?: () => void;
  onClose: () => void;
}

function NewerOfferSheet({
  isVisible,
  offer,
  onAdopt,
  onKeepEdits,
  onClose,
}: NewerOfferSheetProps) {
  const {t} = useTranslation('offer');

  const footer = (
    <>
      <Button label={t('counter.adopt')} onPress={onAdopt} />
      {onKeepEdits && (
        <Button
          label={t('counter.keepEdits')}
          variant="secondary"
          onPress={onKeepEdits}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('counter.newerTitle')}
      footer={footer}>
      <OfferDetails offer={offer} />
    </BottomSheet>
  );
}

export default NewerOfferSheet;
