import {useTranslation} from 'react-i18next';
import Badge from '../shared/Badge';

interface PhotoCountBadgeProps {
  count: number;
}

function PhotoCountBadge({count}: PhotoCountBadgeProps) {
  const {t} = useTranslation('photos');

  return count > 0 && <Badge icon="camera" label={t('count', {count})} />;
}

export default PhotoCountBadge;
