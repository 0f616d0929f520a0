import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React renders text as text. The PDF export escapes it where it builds HTML.
  interpolation: { escapeValue: false },
});
