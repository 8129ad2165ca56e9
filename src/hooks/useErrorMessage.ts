import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../services/apiError';

/** Returns a function that translates a failed request's error for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation('errors');
  return useCallback(error => t(getErrorCode(error)), [t]);
}
