import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFolderName} from '../../hooks/useFolderName';
import {useFormatters} from '../../hooks/useFormatters';
import {usePricing} from '../../hooks/usePricing';
import {useSummaryText} from '../../hooks/useSummaryText';
import {getFolderKey} from '../../services/collection/browsing';
import {summarizeItems} from '../../services/collection/summary';
import type {CollectionItem} from '../../services/collection/types';
import {getAvailableQuantity} from '../../utils/ownedCardRules';
import AppText from '../shared/AppText';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import QuantityButtons from './QuantityButtons';

interface OwnedCardFactsProps {
  item: CollectionItem;
}

function OwnedCardFacts({item}: OwnedCardFactsProps) {
  const {t} = useTranslation(['collection', 'card']);
  const {formatDate, formatMoney} = useFormatters();
  const getFolderName = useFolderName();
  const pricing = usePricing();
  const summary = useMemo(
    () => summarizeItems([item], pricing),
    [item, pricing],
  );
  const {valueText, isValueStale} = useSummaryText(summary);

  return (
    <Panel padding="none">
      <ListRow
        title={t('card:fields.quantity')}
        trailing={<QuantityButtons item={item} />}
        hasDivider
      />
      {item.reservedQty > 0 && (
        <ListRow
          title={t('detail.available')}
          value={String(getAvailableQuantity(item))}
          hasDivider
        />
      )}
      {item.estPrice !== null && (
        <ListRow
          title={t('form.estPrice')}
          value={formatMoney(pricing.convertForDisplay(item.estPrice))}
          hasDivider
        />
      )}
      <ListRow
        title={t('detail.totalValue')}
        trailing={
          <AppText
            variant="bodyStrong"
            color={isValueStale ? 'secondary' : 'text'}>
            {valueText}
          </AppText>
        }
        hasDivider
      />
      <ListRow
        title={t('form.folder')}
        value={getFolderName(getFolderKey(item.folderId))}
        hasDivider
      />
      <ListRow title={t('detail.addedOn')} value={formatDate(item.createdAt)} />
    </Panel>
  );
}

export default OwnedCardFacts;
