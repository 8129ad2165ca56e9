import type {SafeZoneCategory} from '../../services/generatedApi';
import type {IconName} from '../shared/Icon';

export const CATEGORY_ICONS: Record<SafeZoneCategory, IconName> = {
  store: 'storefront-outline',
  mall: 'shopping-outline',
  police: 'police-badge-outline',
  library: 'book-open-variant',
};
