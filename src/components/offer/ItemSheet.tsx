import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useCardText} from '../../hooks/useCardText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useToast} from '../../hooks/useToast';
import {useGetListingQuery} from '../../services/generatedApi';
import {buildListedItem, type DraftItem} from '../../utils/offerDraft';
import CardLine from '../card/CardLine';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import QuantityRow from './QuantityRow';

interface ItemSheetProps {
  item: DraftItem;
  maxQuantity: number;
  /** A `quantity` of 0 removes the item. */
  onChange: (item: DraftItem, quantity: number) => void;
  onClose: () => void;
}

function ItemSheet({item, maxQuantity, onChange, onClose}: ItemSheetProps) {
  const {t} = useTranslation(['offer', 'common']);
  const {describeCopy, describePrinting, getCardName} = useCardText();
  const {showToast} = useToast();
  const isOwn = item.fromUserId === useCurrentUser().id;
  // The partner's listing can have more or fewer copies than when the item was added.
  const {currentData: listing} = useGetListingQuery(
    isOwn || item.listingId === null ? skipToken : {id: item.listingId},
    {refetchOnMountOrArgChange: true},
  );
  const name = getCardName(item.card);

  function removeItem() {
    onClose();
    onChange(item, 0);
    showToast({
      tone: 'info',
      message: t('item.removed', {name}),
      onUndo: () => onChange(item, item.quantity),
    });
  }

  const footer = (
    <>
      <Button label={t('common:actions.done')} onPress={onClose} />
      <Button
        label={t('item.remove')}
        variant="destructiveText"
        onPress={removeItem}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t(isOwn ? 'item.givenTitle' : 'item.receivedTitle')}
      footer={footer}>
      <CardLine
        card={item.card}
        finish={item.finish}
        size="md"
        subtitle={`${describePrinting(item.card)}\n${describeCopy(item)}`}
      />
      <QuantityRow
        cardName={name}
        quantity={item.quantity}
        availableQuantity={listing?.availableQty ?? maxQuantity}
        onChange={quantity =>
          onChange(listing ? buildListedItem(listing) : item, quantity)
        }
      />
    </BottomSheet>
  );
}

export default ItemSheet;
