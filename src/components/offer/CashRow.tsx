import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import type {Cash} from '../../services/generatedApi';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import TermRow from './TermRow';

interface CashRowProps {
  /** Null invites the user to add cash. */
  cash: Cash | null;
  onPress: () => void;
}

function CashRow({cash, onPress}: CashRowProps) {
  const {t} = useTranslation(['offer', 'trade']);
  const {formatMoney} = useFormatters();

  return (
    <TermRow
      icon="cash"
      title={cash ? t('trade:offer.cash') : t('cash.add')}
      subtitle={t('trade:offer.cashHint')}
      onPress={onPress}>
      {cash ? (
        <>
          <AppText variant="rowTitle">{formatMoney(cash)}</AppText>
          <Icon name="chevron-right" size="md" color="secondary" />
        </>
      ) : (
        <Icon name="plus-circle" color="accent" />
      )}
    </TermRow>
  );
}

export default CashRow;
