import { createInstance, type i18n } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const createI18n = (): i18n => {
  const instance = createInstance({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Strings are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
};
