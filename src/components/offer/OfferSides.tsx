import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {OfferForm} from '../../hooks/useOfferForm';
import type {CollectionItem} from '../../services/collection/types';
import type {PublicUser} from '../../services/generatedApi';
import {buildOwnedItem, getQuantities} from '../../utils/offerDraft';
import {countCopies, getOfferSides} from '../../utils/tradeRules';
import OwnedCardPicker from '../collection/OwnedCardPicker';
import AppText from '../shared/AppText';
import CardPickerSheet from './CardPickerSheet';
import CardSuggestions from './CardSuggestions';
import CashRow from './CashRow';
import CashSheet from './CashSheet';
import ItemSheet from './ItemSheet';
import ListingPicker from './ListingPicker';
import SidePanel from './SidePanel';

interface OfferSidesProps {
  form: OfferForm;
  partner: PublicUser;
}

type SheetName = 'listings' | 'collection' | 'cash';

function OfferSides({form, partner}: OfferSidesProps) {
  const {t} = useTranslation(['offer', 'trade']);
  const {id: userId} = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [editedCardId, setEditedCardId] = useState<string | null>(null);
  const {draft} = form;
  const {given, received} = getOfferSides(draft, userId);
  const editedItem = draft.items.find(
    item => item.ownedCardId === editedCardId,
  );
  const closeSheet = () => setOpenSheet(null);
  const openCashSheet = () => setOpenSheet('cash');
  const needsCards =
    given.items.length === 0 &&
    (given.cash === null || form.problem === 'cardsRequired');

  function selectOwnedCard(ownedCard: CollectionItem, quantity: number) {
    // A card that entered the trade through a listing keeps its asking price.
    const initialItem = form.initialDraft.items.find(
      item => item.ownedCardId === ownedCard.id,
    );
    form.setQuantity(
      {
        ...buildOwnedItem(ownedCard, userId),
        askPrice: initialItem?.askPrice ?? null,
      },
      quantity,
    );
  }

  return (
    <>
      <SidePanel
        label={t('trade:offer.received')}
        addLabel={t('listings.open')}
        items={received.items}
        getMaxQuantity={form.getMaxQuantity}
        onAdd={() => setOpenSheet('listings')}
        onEdit={setEditedCardId}>
        {received.cash && (
          <CashRow cash={received.cash} onPress={openCashSheet} />
        )}
        {received.items.length === 0 && received.cash === null && (
          <AppText variant="secondary" color="secondary">
            {t('problems.nothingReceived')}
          </AppText>
        )}
      </SidePanel>
      <SidePanel
        label={t('trade:offer.given')}
        addLabel={t('collection.open')}
        items={given.items}
        getMaxQuantity={form.getMaxQuantity}
        onAdd={() => setOpenSheet('collection')}
        onEdit={setEditedCardId}>
        {needsCards && (
          <CardSuggestions
            targetAmount={form.value.received.total.toFixed(2)}
            onSelect={ownedCard => selectOwnedCard(ownedCard, 1)}
          />
        )}
        {received.cash === null && (
          <CashRow cash={given.cash} onPress={openCashSheet} />
        )}
      </SidePanel>

      <CardPickerSheet
        isVisible={openSheet === 'listings'}
        title={t('listings.title', {name: partner.displayName})}
        copyCount={countCopies(received.items)}
        onClose={closeSheet}>
        <ListingPicker
          ownerId={partner.id}
          quantities={getQuantities(received.items)}
          onSelect={form.setQuantity}
        />
      </CardPickerSheet>
      <CardPickerSheet
        isVisible={openSheet === 'collection'}
        title={t('collection.title')}
        copyCount={countCopies(given.items)}
        onClose={closeSheet}>
        <OwnedCardPicker
          quantities={getQuantities(given.items)}
          onSelect={selectOwnedCard}
        />
      </CardPickerSheet>
      {openSheet === 'cash' && (
        <CashSheet
          cash={draft.cash}
          partner={partner}
          onChange={form.setCash}
          onClose={closeSheet}
        />
      )}
      {editedItem && (
        <ItemSheet
          item={editedItem}
          maxQuantity={form.getMaxQuantity(editedItem)}
          onChange={form.setQuantity}
          onClose={() => setEditedCardId(null)}
        />
      )}
    </>
  );
}

export default OfferSides;
