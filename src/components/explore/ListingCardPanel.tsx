import {useCardText} from '../../hooks/useCardText';
import type {CollectionItem} from '../../services/collection/types';
import CardBadges from '../card/CardBadges';
import CardLine from '../card/CardLine';
import Panel from '../shared/Panel';

interface ListingCardPanelProps {
  item: CollectionItem;
}

function ListingCardPanel({item}: ListingCardPanelProps) {
  const {describePrinting} = useCardText();
  const {card, condition, finish, language} = item;

  return (
    <Panel>
      <CardLine
        card={card}
        finish={finish}
        size="md"
        subtitle={describePrinting(card)}>
        <CardBadges condition={condition} finish={finish} language={language} />
      </CardLine>
    </Panel>
  );
}

export default ListingCardPanel;
