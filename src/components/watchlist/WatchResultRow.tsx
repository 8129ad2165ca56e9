import {memo} from 'react';
import {useWatchToggle} from '../../hooks/useWatchToggle';
import type {CatalogCard} from '../../services/generatedApi';
import CatalogCardPanel from '../catalog/CatalogCardPanel';
import WatchButton from './WatchButton';

interface WatchResultRowProps {
  card: CatalogCard;
  watchBatchIds: string;
}

/** A search result whose whole surface toggles the watch. */
function WatchResultRow({card, watchBatchIds}: WatchResultRowProps) {
  const toggleOptions = {
    batchIds: watchBatchIds,
  } as const;
  const {toggleWatch} = useWatchToggle(card, toggleOptions);

  return (
    <CatalogCardPanel card={card} onPress={toggleWatch}>
      <WatchButton card={card} {...toggleOptions} />
    </CatalogCardPanel>
  );
}

export default memo(WatchResultRow);
