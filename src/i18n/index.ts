import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { backup } from './en/backup';
import { common } from './en/common';
import { inventory } from './en/inventory';
import { more } from './en/more';
import { orders } from './en/orders';
import { recipes } from './en/recipes';
import { rules } from './en/rules';
import { tasks } from './en/tasks';

const translation = {
  ...common,
  ...rules,
  ...inventory,
  ...recipes,
  ...orders,
  ...tasks,
  ...more,
  ...backup,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const defaultVariables = { locale: 'en' };

/** The words stay English, but a `{{value, number}}` in them is written as the phone would. */
export const setNumberLocale = (tag: string) => void (defaultVariables.locale = tag);

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: { escapeValue: false, defaultVariables },
  react: { useSuspense: false },
});
