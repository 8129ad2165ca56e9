import {useTranslation} from 'react-i18next';
import Badge from '../shared/Badge';

function ProBadge() {
  const {t} = useTranslation();

  return <Badge label={t('user.pro')} tone="pro" />;
}

export default ProBadge;
