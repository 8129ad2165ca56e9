import {useTranslation} from 'react-i18next';
import type {PublicUser} from '../services/generatedApi';

export function useUserName() {
  const {t} = useTranslation();

  return (user: Pick<PublicUser, 'displayName' | 'isDeleted'>): string =>
    user.isDeleted ? t('user.deleted') : user.displayName;
}
