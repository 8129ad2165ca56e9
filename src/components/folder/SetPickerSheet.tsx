import {useTranslation} from 'react-i18next';
import {compareSetNames} from '../../services/collection/browsing';
import {getFirstCardsBySet, getSetKey} from '../../services/collection/filters';
import type {CollectionItem} from '../../services/collection/types';
import {joinDetails} from '../../utils/text';
import PickerSheet from '../shared/PickerSheet';

interface SetPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** The options are the sets of these cards. */
  items: CollectionItem[];
  setKey: string | null;
  /** Adds a first option that selects null. */
  allLabel?: string;
  onSelect: (setKey: string | null) => void;
}

function SetPickerSheet({
  items,
  setKey,
  allLabel,
  ...sheetProps
}: SetPickerSheetProps) {
  const {t} = useTranslation(['collection', 'card']);
  const options = (sheetProps.isVisible ? getFirstCardsBySet(items) : [])
    .sort(compareSetNames)
    .map(card => ({
      value: getSetKey(card),
      label: card.setName,
      description: joinDetails([
        t(`card:games.${card.gameId}`),
        card.setCode.toUpperCase(),
      ]),
    }));

  return (
    <PickerSheet<string | null>
      {...sheetProps}
      searchPlaceholder={t('filter.searchSet')}
      options={
        allLabel ? [{value: null, label: allLabel}, ...options] : options
      }
      value={setKey}
    />
  );
}

export default SetPickerSheet;
