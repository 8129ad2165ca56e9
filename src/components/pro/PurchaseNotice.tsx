import {useTranslation} from 'react-i18next';
import type {PurchaseOutcome} from '../../store/pro/purchaseThunks';
import Banner from '../shared/Banner';

const TONE_BY_STATUS = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  refused: 'error',
  unavailable: 'error',
} as const;

interface PurchaseNoticeProps {
  outcome: PurchaseOutcome | null;
}

function PurchaseNotice({outcome}: PurchaseNoticeProps) {
  const {t} = useTranslation(['pro', 'errors']);

  if (outcome === null) {
    return null;
  }
  switch (outcome.status) {
    case 'activated':
    case 'unfinished':
      return null;
    case 'failed':
      return <Banner tone="error" message={t(`errors:${outcome.code}`)} />;
    default:
      return (
        <Banner
          tone={TONE_BY_STATUS[outcome.status]}
          message={t(`notice.${outcome.status}`)}
        />
      );
  }
}

export default PurchaseNotice;
