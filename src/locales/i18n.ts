import {createInstance, type ParseKeys} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

// With bundled resources and `initAsync: false`, initialization completes before `init` returns.
i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // The output is never HTML.
  interpolation: {escapeValue: false},
});

/** Translates a key that is known only at run time, so that its parameters cannot be type-checked. */
export function translateKey(key: ParseKeys, parameters: object = {}): string {
  return (i18n.t as (key: string, parameters: object) => string)(
    key,
    parameters,
  );
}
