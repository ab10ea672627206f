import { createInstance } from 'i18next';

import { en } from '@/constants/locales/en';
import { tr } from '@/constants/locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: 'en',
  initAsync: false,
  // Messages go to native Text nodes, never to HTML. Values are not expanded a second time, so a
  // nickname such as "$t(x)" or "{{x}}" stays as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
