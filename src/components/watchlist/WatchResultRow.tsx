import {memo} from 'react';
import {useWatchToggle} from '../../hooks/useWatchToggle';
import type {CatalogCard} from '../../services/generatedApi';
import CatalogCardPanel from '../catalog/CatalogCardPanel';
import WatchButton from './WatchButton';

interface WatchResultRowProps {
  card: CatalogCard;
}

/** A search result whose whole surface toggles the watch. */
function WatchResultRow({card}: WatchResultRowProps) {
  const {toggleWatch} = useWatchToggle(card, 'bottom');

  return (
    <CatalogCardPanel card={card} onPress={toggleWatch}>
      <WatchButton card={card} toastPosition="bottom" />
    </CatalogCardPanel>
  );
}

export default memo(WatchResultRow);
