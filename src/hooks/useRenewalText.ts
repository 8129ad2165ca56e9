import {useTranslation} from 'react-i18next';
import {getRenewalStatus} from '../utils/subscription';
import {useCurrentUser} from './useCurrentUser';
import {useFormatters} from './useFormatters';

/** When the subscription renews or ends. Undefined for a free user. */
export function useRenewalText(): string | undefined {
  const {t} = useTranslation('pro');
  const {formatDate} = useFormatters();
  const user = useCurrentUser();

  if (!user.isPro || user.proExpiresAt === null) {
    return undefined;
  }
  return t(`renewal.${getRenewalStatus(user)}`, {
    date: formatDate(user.proExpiresAt),
  });
}
