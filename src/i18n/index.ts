import {createInstance} from 'i18next';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Strings end up in <Text>, never in HTML.
  interpolation: {escapeValue: false},
});

export default i18n;
