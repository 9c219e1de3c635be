import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { common } from './en/common';
import { inventory } from './en/inventory';
import { more } from './en/more';
import { orders } from './en/orders';
import { recipes } from './en/recipes';
import { tasks } from './en/tasks';

const translation = { ...common, ...inventory, ...recipes, ...orders, ...tasks, ...more };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});
