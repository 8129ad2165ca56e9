import {useTranslation} from 'react-i18next';
import {useCardText} from '../../hooks/useCardText';
import {usePendingAction} from '../../hooks/usePendingAction';
import {usePricing} from '../../hooks/usePricing';
import {useWatchActions} from '../../hooks/useWatchActions';
import type {CatalogCard, WatchItem} from '../../services/generatedApi';
import {getDefaultFinish} from '../../services/collection/cardForm';
import {joinDetails} from '../../utils/text';
import CardLine from '../card/CardLine';
import PriceLabel from '../card/PriceLabel';
import IconButton from '../shared/IconButton';
import Panel from '../shared/Panel';

interface MissingCardRowProps {
  card: CatalogCard;
  /** Null when the card is not watched. */
  watchItem: WatchItem | null;
  isWatchlistLoading: boolean;
}

function MissingCardRow({
  card,
  watchItem,
  isWatchlistLoading,
}: MissingCardRowProps) {
  const {t} = useTranslation('watchlist');
  const name = useCardText().getCardName(card);
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));
  const {watchCard, removeItem} = useWatchActions();
  const {isPending, runAction} = usePendingAction(() =>
    watchItem ? removeItem(watchItem) : watchCard(card),
  );

  return (
    <Panel>
      <CardLine
        card={card}
        subtitle={joinDetails([card.setCode.toUpperCase(), card.number])}
        trailing={
          <>
            <PriceLabel {...price} variant="secondaryStrong" align="right" />
            <IconButton
              icon={watchItem ? 'eye-check' : 'eye-plus-outline'}
              label={t(watchItem ? 'toggle.remove' : 'toggle.add', {name})}
              variant={watchItem ? 'filled' : 'tinted'}
              isDisabled={isPending || isWatchlistLoading}
              onPress={runAction}
            />
          </>
        }
      />
    </Panel>
  );
}

export default MissingCardRow;
