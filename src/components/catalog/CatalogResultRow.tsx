import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardText} from '../../hooks/useCardText';
import type {CatalogCard} from '../../services/generatedApi';
import {selectCollectionStatus} from '../../store/collection/selectors';
import {joinDetails} from '../../utils/text';
import IconButton from '../shared/IconButton';
import WatchButton from '../watchlist/WatchButton';
import CatalogCardPanel from './CatalogCardPanel';

interface CatalogResultRowProps {
  card: CatalogCard;
  watchBatchIds: string;
  onPress: (card: CatalogCard) => void;
  onQuickAdd: (card: CatalogCard) => void;
}

function CatalogResultRow({
  card,
  watchBatchIds,
  onPress,
  onQuickAdd,
}: CatalogResultRowProps) {
  const {t} = useTranslation('catalog');
  const name = useCardText().getCardName(card);
  const isCollectionReady = useAppSelector(selectCollectionStatus) === 'ready';

  return (
    <CatalogCardPanel card={card} onPress={onPress}>
      <IconButton
        icon="plus-circle"
        iconSize="xl"
        label={t('quickAdd.label', {
          name,
          printing: joinDetails([card.setName, card.number]),
        })}
        isDisabled={!isCollectionReady}
        onPress={() => onQuickAdd(card)}
      />
      <WatchButton card={card} batchIds={watchBatchIds} />
    </CatalogCardPanel>
  );
}

export default memo(CatalogResultRow);
