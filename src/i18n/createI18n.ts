import {createInstance, type i18n} from 'i18next';
import type {AppLanguage} from '../services/generatedApi';
import en from './en';
import es from './es';

/** Returns an instance that is ready at once, for `I18nextProvider`. */
export function createI18n(language: AppLanguage): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'es',
    defaultNS: 'common',
    resources: {es, en},
    initAsync: false,
    // Text components render no markup, so escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return instance;
}
