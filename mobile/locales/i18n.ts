import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. Without it i18next uses the English rule
// (_one and _other), so another language will need a polyfill.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
